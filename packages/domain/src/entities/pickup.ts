import { MINUTE_MS } from '../time';
import type { TenantEntity } from './base';

export const MAX_PIN_TRIES = 5;
export const OVERRIDE_REQUEST_LIFETIME_MS = 15 * MINUTE_MS;

export type TokenEndReason = 'used' | 'replaced' | 'revoked';

export interface PickupCode extends TenantEntity {
  eventId: string;
  collectorId: string;
  collectorUserId: string | null;
  collectorName: string;
  /** Attendances on the current token, released ones included. Empty once the code is revoked. */
  attendanceIds: string[];
  /** Attendances that a change of contacts took off the current token. A refusal names them. */
  revokedAttendanceIds: string[];
  qrToken: string;
  pinHash: string;
  /** Hashes of the current token and of earlier ones, for `array-contains` lookup. */
  tokenHashes: string[];
  /** Why each earlier token ended, by token hash. */
  tokenEndReasons: Record<string, TokenEndReason>;
  failedTries: number;
  /** The number of participants released with the current token. */
  releaseCount: number;
  lockedAt: number | null;
  issuedAt: number;
  expiresAt: number;
  usedAt: number | null;
}

export function getPickupCodeId(eventId: string, collectorId: string): string {
  return `${eventId}_${collectorId}`;
}

/** `released` means that the participant left in another way while the request was pending. */
export type OverrideRequestStatus =
  'pending' | 'approved' | 'declined' | 'cancelled' | 'expired' | 'released';

export interface OverrideRequest extends TenantEntity {
  eventId: string;
  participantId: string;
  participantName: string;
  collectorName: string;
  reason: string;
  requestedBy: string;
  requestedByName: string;
  requestedAt: number;
  expiresAt: number;
  /** Follows `expiresAt` by schedule and may lag. Decisions use `getOverrideRequestStatus`. */
  status: OverrideRequestStatus;
  closedAt: number | null;
  closedByName: string | null;
}

export function getOverrideRequestStatus(
  { status, expiresAt }: OverrideRequest,
  now: number,
): OverrideRequestStatus {
  return status === 'pending' && expiresAt <= now ? 'expired' : status;
}

/** Index of a participant's one pending request, so that a release finds it by id. `id` is the participant's id. */
export interface PendingOverride extends TenantEntity {
  requestId: string;
  expiresAt: number;
}

/** Index of the restrictions that have an end date, for the job that restores access. */
export interface RestrictionExpiry extends TenantEntity {
  /** The next instant at which a restriction of the participant ends. `id` is the participant's id. */
  expiresAt: number;
}

export interface PickupCollections {
  pickupCodes: PickupCode;
  overrideRequests: OverrideRequest;
  pendingOverrides: PendingOverride;
  restrictionExpiries: RestrictionExpiry;
}
