import type { MembershipStatus } from '../entities/membership';
import type { UserNotification } from '../entities/notification';
import type { UserPreferences } from '../entities/user';
import { HOUR_MS, MINUTE_MS } from '../time';

type NotificationType = Pick<UserNotification, 'kind' | 'refType'>;

/** The preference that switches each kind off. `alert` has none. */
export const PREFERENCE_BY_KIND = {
  arrival: 'notifyArrival',
  duty: 'notifyDuty',
  pickup: 'notifyPickup',
  general: 'notifyGeneral',
} as const;

/** The wait after each failed attempt. The first exceeds the longest possible send, so attempts never overlap. */
export const DELIVERY_RETRY_DELAYS_MS = [
  2 * MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
  HOUR_MS,
  4 * HOUR_MS,
  12 * HOUR_MS,
];

/** When the attempt after attempt number `attemptCount` is due, or null when that was the last. */
export function getNextDeliveryAt(attemptCount: number, now: number): number | null {
  const delayMs = DELIVERY_RETRY_DELAYS_MS[attemptCount - 1];
  return delayMs === undefined ? null : now + delayMs;
}

/** Invitations and emailed passes are written for people who have not joined. They name no child and stay out of the inbox. */
export function isForInvitee({ refType }: Pick<UserNotification, 'refType'>): boolean {
  return refType === 'invitation' || refType === 'pickupCode';
}

/** Whether a notification may interrupt its recipient, by email or on the phone. The inbox keeps it either way. */
export function isDeliverable(
  notification: NotificationType,
  status: MembershipStatus,
  preferences: UserPreferences,
): boolean {
  if (isForInvitee(notification)) {
    return status === 'invited';
  }
  const { kind } = notification;
  return status === 'active' && (kind === 'alert' || preferences[PREFERENCE_BY_KIND[kind]]);
}
