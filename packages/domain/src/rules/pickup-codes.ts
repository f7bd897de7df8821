import type { PickupCode } from '../entities/pickup';

export type CodeStatus = 'used' | 'locked' | 'expired' | 'active';

export function getCodeStatus(
  { usedAt, lockedAt, expiresAt }: Pick<PickupCode, 'usedAt' | 'lockedAt' | 'expiresAt'>,
  now: number,
): CodeStatus {
  if (usedAt !== null) {
    return 'used';
  }
  if (lockedAt !== null) {
    return 'locked';
  }
  return now >= expiresAt ? 'expired' : 'active';
}
