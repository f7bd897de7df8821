import { z } from 'zod';
import { ADMIN_ROLES, ALL_ROLES, type Membership } from '../entities/membership';
import { emailSchema, idSchema, makeOptional, nameSchema } from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type MemberReasonCode =
  | 'already_member'
  | 'invitation_pending'
  | 'invitation_withdrawn'
  | 'invitation_locked'
  | 'phone_suffix_required'
  | 'phone_suffix_invalid'
  | 'last_administrator';

export const phoneSuffixSchema = z
  .string('members.validation.phoneSuffix')
  .regex(/^\d{4}$/, 'members.validation.phoneSuffix');

const roleSchema = z.enum(ALL_ROLES, 'common.validation.required');

export const memberContracts = {
  inviteMember: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ displayName: nameSchema, email: emailSchema, role: roleSchema }),
    output: declareOutput<{ userId: string }>(),
  },
  resendInvitation: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ userId: idSchema }),
    output: declareOutput(),
  },
  withdrawInvitation: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ userId: idSchema }),
    output: declareOutput(),
  },
  acceptInvitation: {
    kind: 'mutation',
    roles: 'signed_in',
    input: z.object({ phoneSuffix: makeOptional(phoneSuffixSchema) }),
    output: declareOutput(),
  },
  declineInvitation: {
    kind: 'mutation',
    roles: 'signed_in',
    input: z.object({}),
    output: declareOutput(),
  },
  updateMembership: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      userId: idSchema,
      role: makeOptional(roleSchema),
      status: makeOptional(z.enum(['active', 'suspended'])),
    }),
    output: declareOutput(),
  },
  getMembers: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: z.object({}),
    output: declareOutput<Membership[]>(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
