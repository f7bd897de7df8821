import { z } from 'zod';
import { countryCodeSchema, nameSchema, timezoneSchema } from '../schemas/fields';
import { type ContractTable, declareOutput } from './contract';

export type OrganisationReasonCode = 'organisation_limit_reached';

export const organisationContracts = {
  createOrganisation: {
    kind: 'mutation',
    roles: 'signed_in',
    input: z.object({
      name: nameSchema,
      timezone: timezoneSchema,
      countryCode: countryCodeSchema,
      displayName: nameSchema,
    }),
    output: declareOutput<{ orgId: string }>(),
  },
  getServerTime: {
    kind: 'query',
    roles: 'signed_in',
    input: z.object({}),
    output: declareOutput<{ serverTime: number }>(),
  },
} satisfies ContractTable;
