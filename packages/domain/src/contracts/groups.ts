import { z } from 'zod';
import { ADMIN_ROLES } from '../entities/membership';
import { idSchema, makeOptional, nameSchema } from '../schemas/fields';
import { type ContractTable, declareOutput } from './contract';

export type GroupReasonCode = 'duplicate_group_name' | 'group_in_use';

const ageSchema = makeOptional(z.int('groups.validation.age').min(0).max(25));

const saveGroupSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    ageMin: ageSchema,
    ageMax: ageSchema,
    capacity: makeOptional(z.int('groups.validation.capacity').min(1).max(10_000)),
  })
  .refine(({ ageMin, ageMax }) => ageMin === null || ageMax === null || ageMin <= ageMax, {
    path: ['ageMax'],
    error: 'groups.validation.ageOrder',
  });

export const groupContracts = {
  saveGroup: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: saveGroupSchema,
    output: declareOutput(),
  },
  deleteGroup: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ groupId: idSchema }),
    output: declareOutput<{ isDeleted: boolean }>(),
  },
} satisfies ContractTable;
