import type { TenantEntity } from './base';

export type TokenEndReason = 'used' | 'replaced' | 'revoked';

export interface PickupCode extends TenantEntity {
  eventId: string;
  collectorId: string;
  collectorUserId: string | null;
  collectorName: string;
  /** Attendances on the current token, released ones included. Empty once the code is revoked. */
  attendanceIds: string[];
  qrToken: string;
  pinHash: string;
  /** Hashes of the current token and of earlier ones, for `array-contains` lookup. */
  tokenHashes: string[];
  /** Why each earlier token ended, by token hash. */
  tokenEndReasons: Record<string, TokenEndReason>;
  failedTries: number;
  lockedAt: number | null;
  issuedAt: number;
  expiresAt: number;
  usedAt: number | null;
}

export function getPickupCodeId(eventId: string, collectorId: string): string {
  return `${eventId}_${collectorId}`;
}

export interface PickupCollections {
  pickupCodes: PickupCode;
}
