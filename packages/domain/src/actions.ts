import { z } from 'zod';
import { attendanceContracts } from './contracts/attendance';
import { eventContracts } from './contracts/events';
import { familyContracts } from './contracts/family';
import { groupContracts } from './contracts/groups';
import { importContracts } from './contracts/imports';
import { memberContracts } from './contracts/members';
import { notificationContracts } from './contracts/notifications';
import { organisationContracts } from './contracts/organisations';
import { participantContracts } from './contracts/participants';
import { pickupContracts } from './contracts/pickup';
import { reportContracts } from './contracts/reports';
import { volunteerContracts } from './contracts/volunteers';
import { compositeIdSchema, createTextSchema, idSchema, makeOptional } from './schemas/fields';

export const contracts = {
  ...attendanceContracts,
  ...eventContracts,
  ...familyContracts,
  ...groupContracts,
  ...importContracts,
  ...memberContracts,
  ...notificationContracts,
  ...organisationContracts,
  ...participantContracts,
  ...pickupContracts,
  ...reportContracts,
  ...volunteerContracts,
};

export type Contracts = typeof contracts;
export type ActionName = keyof Contracts;

/** What a client sends. */
export type ActionInput<Name extends ActionName> = z.input<Contracts[Name]['input']>;
/** What a handler receives: validated, trimmed and with defaults. */
export type ParsedInput<Name extends ActionName> = z.output<Contracts[Name]['input']>;
export type ActionOutput<Name extends ActionName> = Required<Contracts[Name]['output']>['value'];

export const ACTION_NAMES = Object.keys(contracts) as ActionName[];

export const actionRequestSchema = z.object({
  action: z.enum(ACTION_NAMES),
  orgId: makeOptional(idSchema),
  requestId: compositeIdSchema,
  deviceId: createTextSchema(128).min(1),
  input: z.unknown().optional(),
});

export type ActionRequest = z.output<typeof actionRequestSchema>;
