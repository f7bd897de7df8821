import { DAY_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';

const GRACE_PERIOD_MS = 7 * DAY_MS;

const FORMER_STAFF_ALERT_LIMIT: RateLimit = {
  name: 'formerStaffAlerts',
  windows: [{ maxCount: 300, durationMs: GRACE_PERIOD_MS }],
};

/** True while the caller's phone may still hold work that it queued before it learned of their demotion or suspension. */
export function isRecentFormerStaff({ membership: { staffEndedAt }, now }: ActionContext): boolean {
  return staffEndedAt !== null && now - staffEndedAt <= GRACE_PERIOD_MS;
}

/** Bounds the alerts that one former staff member can cause. */
export function countFormerStaffAlert(context: ActionContext): Promise<void> {
  return consumeRateLimit(context, FORMER_STAFF_ALERT_LIMIT, context.membership.id);
}
