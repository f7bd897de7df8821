import { z } from 'zod';
import { ADMIN_ROLES, ALL_ROLES } from '../entities/membership';
import { createTextSchema, idSchema, makeOptional, nameSchema } from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type NotificationReasonCode = 'no_recipients';

export const MAX_ANNOUNCEMENT_LENGTH = 1000;

export const AUDIENCE_KINDS = ['everyone', 'group', 'team'] as const;
export type AudienceKind = (typeof AUDIENCE_KINDS)[number];

/** `id` is the group's or the team's. */
const audienceSchema = z
  .object({ kind: z.enum(AUDIENCE_KINDS), id: makeOptional(idSchema) })
  .refine(({ kind, id }) => (kind === 'everyone') === (id === null), {
    path: ['id'],
    error: 'inbox.validation.audience',
  });
export type Audience = z.output<typeof audienceSchema>;

export const notificationContracts = {
  // Declared as a query because the PushGateway owns the record: it needs no transaction, receipt or audit entry.
  registerDevice: {
    kind: 'query',
    roles: ALL_ROLES,
    input: z.object({}),
    output: declareOutput(),
  },
  countAnnouncementRecipients: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: z.object({ audience: audienceSchema }),
    output: declareOutput<{ recipientCount: number }>(),
  },
  sendAnnouncement: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      audience: audienceSchema,
      title: nameSchema,
      body: createTextSchema(MAX_ANNOUNCEMENT_LENGTH).min(1, 'common.validation.required'),
      isUrgent: makeOptional(z.boolean()),
    }),
    output: declareOutput<{ recipientCount: number }>(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
