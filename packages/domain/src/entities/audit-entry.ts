import type { TenantEntity } from './base';

export const AUDIT_ENTITY_TYPES = [
  'participant',
  'guardian',
  'emergencyContact',
  'pickupContact',
  'restriction',
  'medicalNotes',
  'attendance',
  'pickupCode',
  'overrideRequest',
  'alert',
  'event',
  'group',
  'membership',
  'team',
  'duty',
  'notification',
  'report',
  'organisation',
] as const;
export type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

/** The `actorUserId` of entries written by scheduled jobs. */
export const SYSTEM_USER_ID = 'system';

export interface AuditEntry extends TenantEntity {
  actorUserId: string;
  actorName: string;
  /** The name of the action or job that made the change. */
  action: string;
  entityType: AuditEntityType;
  entityId: string;
  entityName: string;
  /** The participants whom the entry describes, so that retention can remove their details. */
  participantIds: string[];
  before: object | null;
  after: object | null;
  at: number;
  deviceId: string;
}
