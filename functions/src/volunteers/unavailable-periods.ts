import type { ParsedInput } from '@kinlatch/domain/actions';
import { MAX_UNAVAILABLE_PERIODS } from '@kinlatch/domain/contracts/volunteers';
import type { UnavailablePeriod } from '@kinlatch/domain/entities/volunteers';
import { sortByKey } from '@kinlatch/domain/lists';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { getMembershipAuditSubject, getStaffMembership } from '../members/get-membership';

/** Replaces period `id` of `userId` by `period`, or removes it for null. Periods that have passed are dropped. */
async function replacePeriod(
  context: ActionContext,
  { id, userId }: { id: string; userId: string },
  period: UnavailablePeriod | null,
): Promise<void> {
  const { store, orgId, today } = context;
  if (userId !== context.userId && context.membership.role !== 'admin') {
    throw new RefusalError(
      'forbidden',
      `user ${context.userId} may not change the availability of user ${userId}`,
    );
  }
  const [membership, availability] = await Promise.all([
    getStaffMembership(context, userId),
    store.get('availabilities', userId),
  ]);
  const storedPeriods = availability?.unavailablePeriods ?? [];
  const otherPeriods = storedPeriods.filter(stored => stored.id !== id && stored.toDate >= today);
  const periods = period ? [...otherPeriods, period] : otherPeriods;
  if (periods.length > MAX_UNAVAILABLE_PERIODS) {
    throw new RefusalError(
      'too_many_periods',
      `a member may have ${MAX_UNAVAILABLE_PERIODS} unavailable periods, received ${periods.length}`,
    );
  }
  store.set('availabilities', {
    id: userId,
    orgId,
    unavailablePeriods: sortByKey(periods, ({ fromDate }) => fromDate),
  });
  recordAudit(context, {
    ...getMembershipAuditSubject(membership),
    before: storedPeriods.find(stored => stored.id === id),
    after: period,
  });
}

export async function saveUnavailablePeriod(
  context: ActionContext,
  { userId, ...period }: ParsedInput<'saveUnavailablePeriod'>,
): Promise<void> {
  if (period.toDate < context.today) {
    throw new RefusalError(
      'invalid_input',
      `toDate must not precede ${context.today}, received ${period.toDate}`,
    );
  }
  await replacePeriod(context, { id: period.id, userId }, period);
}

export async function removeUnavailablePeriod(
  context: ActionContext,
  input: ParsedInput<'removeUnavailablePeriod'>,
): Promise<void> {
  await replacePeriod(context, input, null);
}
