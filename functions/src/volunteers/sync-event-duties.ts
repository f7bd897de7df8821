import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { type Duty, getDutyEventFields } from '@kinlatch/domain/entities/volunteers';
import { getRemindAt, isDutyPending, reopenDuty } from '@kinlatch/domain/rules/duties';
import { getBackgroundCheckStatus, getDutyDates } from '@kinlatch/domain/rules/duty-assignment';
import type { OrgContext } from '../actions/context';
import { type AssigneeNotice, notifyAssignees, notifyCoordinators } from './duty-notifications';
import { loadDutiesByEvent } from './load-duties-by-event';
import { writeDuty } from './write-duty';

interface EventChange {
  before: OrgEvent;
  after: OrgEvent;
}

interface DutyUpdate {
  before: Duty;
  after: Duty;
  /** Null when the duty has no assignee to tell. */
  notice: AssigneeNotice | null;
}

const SYNCED_FIELDS = ['name', 'startsAt', 'endsAt', 'locationName', 'cancelledAt'] as const;

async function getDutyUpdate(
  { store, organisation, now }: OrgContext,
  before: Duty,
  event: OrgEvent,
): Promise<DutyUpdate> {
  const duty = { ...before, ...getDutyEventFields(event) };
  if (event.cancelledAt !== null && duty.status !== 'done') {
    const after: Duty = { ...duty, status: 'cancelled', remindAt: null };
    return { before, after, notice: isDutyPending(duty) ? 'cancelled' : null };
  }
  if (duty.userId === null || !isDutyPending(duty)) {
    return { before, after: duty, notice: null };
  }

  const previousDates = getDutyDates(before, organisation.timezone);
  const { fromDate, toDate } = getDutyDates(duty, organisation.timezone);
  const check = toDate > previousDates.toDate && (await store.get('backgroundChecks', duty.userId));
  if (check && getBackgroundCheckStatus(check.expiresOn, toDate) === 'expired') {
    return { before, after: reopenDuty(duty), notice: 'removed' };
  }
  const after: Duty = {
    ...duty,
    // A confirmation does not carry over to another day.
    status: fromDate === previousDates.fromDate ? duty.status : 'assigned',
    remindAt:
      event.startsAt === before.eventStartsAt ? duty.remindAt : getRemindAt(event.startsAt, now),
  };
  return { before, after, notice: 'changed' };
}

/** Applies edits and cancellations of events to their duties. Each assignee is told once for each kind of change. */
export async function syncEventDuties(
  context: OrgContext,
  changes: readonly EventChange[],
): Promise<void> {
  const events = changes
    .filter(({ before, after }) => SYNCED_FIELDS.some(field => before[field] !== after[field]))
    .map(({ after }) => after);
  const dutiesByEventId = await loadDutiesByEvent(context, events);
  const updates = await Promise.all(
    events.flatMap(event =>
      (dutiesByEventId.get(event.id) ?? []).map(duty => getDutyUpdate(context, duty, event)),
    ),
  );
  updates.forEach(({ before, after }) => writeDuty(context, before, after));

  const listDuties = (notice: AssigneeNotice, version: 'before' | 'after'): Duty[] =>
    updates.filter(update => update.notice === notice).map(update => update[version]);
  notifyAssignees(context, 'cancelled', listDuties('cancelled', 'after'));
  notifyAssignees(context, 'changed', listDuties('changed', 'after'));
  notifyAssignees(context, 'removed', listDuties('removed', 'before'));
  await notifyCoordinators(context, 'reopened', listDuties('removed', 'after'));
}
