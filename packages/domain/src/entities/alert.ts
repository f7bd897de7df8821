import type { ReasonCode } from '../reason-codes';
import type { TenantEntity } from './base';

export type AlertKind = 'overdue_pickup' | 'locked_code' | 'override_request' | 'sync_conflict';

export type AlertResolution =
  'released' | 'regenerated' | 'approved' | 'declined' | 'expired' | 'synced' | 'dismissed';

export interface OrgAlert extends TenantEntity {
  kind: AlertKind;
  /** The override request's id for `override_request`, else the attendance's id. */
  subjectId: string;
  eventId: string;
  eventName: string;
  participantId: string;
  participantName: string;
  /** The cause of a `sync_conflict`. */
  reasonCode: ReasonCode | null;
  createdAt: number;
  status: 'open' | 'resolved';
  resolution: AlertResolution | null;
  resolvedAt: number | null;
  resolvedBy: string | null;
}

export function getAlertId(kind: AlertKind, subjectId: string): string {
  return `${kind}_${subjectId}`;
}
