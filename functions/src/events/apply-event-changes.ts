import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getCodeExpiresAt } from '@kinlatch/domain/rules/event-schedule';
import type { OrgContext } from '../actions/context';
import { queryByEventIds } from '../store/query-by-event-ids';
import { syncEventDuties } from '../volunteers/sync-event-duties';
import { PAGE_SIZE } from '../store/read-pages';
import { affectsAttendances, refreshAttendance } from './refresh-attendances';

export interface EventChange {
  before: OrgEvent;
  after: OrgEvent;
}

async function updateCodeExpiry(
  { store, organisation }: OrgContext,
  changes: EventChange[],
): Promise<void> {
  const eventIds = changes
    .filter(({ before, after }) => before.endsAt !== after.endsAt)
    .map(({ after }) => after.id);
  for (const code of await queryByEventIds(store, 'pickupCodes', eventIds)) {
    const event = await store.getOrRefuse('events', code.eventId);
    const expiresAt = getCodeExpiresAt(code.issuedAt, event, organisation.settings);
    store.set('pickupCodes', { ...code, expiresAt });
  }
}

/** Refreshes the attendances in this transaction if they fit in one page, and otherwise leaves them to the job. */
async function updateAttendances(context: OrgContext, changes: EventChange[]): Promise<void> {
  const { store } = context;
  const events = changes
    .filter(({ before, after }) => affectsAttendances(before, after))
    .map(({ after }) => after);
  const eventIds = events.map(({ id }) => id);
  const attendances = await queryByEventIds(store, 'attendances', eventIds, PAGE_SIZE + 1);
  if (attendances.length > PAGE_SIZE) {
    events.forEach(event => store.set('events', { ...event, hasStaleAttendances: true }));
  } else {
    await Promise.all(attendances.map(attendance => refreshAttendance(context, attendance)));
  }
}

/** Stores edited or cancelled events, and updates everything that holds a copy of their fields. */
export async function applyEventChanges(
  context: OrgContext,
  changes: EventChange[],
): Promise<void> {
  for (const { after } of changes) {
    context.store.set('events', after);
    context.store.delete('eventSummaries', after.id);
  }
  await Promise.all([
    updateAttendances(context, changes),
    updateCodeExpiry(context, changes),
    syncEventDuties(context, changes),
  ]);
}
