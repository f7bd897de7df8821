import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@kinlatch/domain/actions';
import { createZonedEventSchema } from '@kinlatch/domain/contracts/events';
import { buildEvent, DEFAULT_RADIUS_M, type OrgEvent } from '@kinlatch/domain/entities/event';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { getEventStatus } from '@kinlatch/domain/rules/event-schedule';
import {
  countDaysBetween,
  listRepeatDates,
  moveTimesToDate,
  type RepeatRule,
} from '@kinlatch/domain/rules/event-series';
import { addDays, getCalendarDate } from '@kinlatch/domain/time';
import type { ActionContext, OrgContext } from '../actions/context';
import { parseInput } from '../actions/parse-input';
import { RefusalError } from '../actions/refusal-error';
import { applyEventChanges, type EventChange } from './apply-event-changes';
import { auditEvent } from './audit-event';
import { listEventsInScope, listSeriesEvents } from './series';

type Input = ParsedInput<'saveEvent'>;

/** The fields that `saveEvent` sets on every occurrence that it covers. */
type EventFields = Pick<OrgEvent, Exclude<keyof Input, 'id' | 'repeat' | 'scope'> | 'seriesId'>;

/** Only the job stores `closed`, after it has marked the absences and raised the overdue alerts. */
function applyStoredStatus({ organisation, now }: OrgContext, event: OrgEvent): OrgEvent {
  const status = getEventStatus(event, organisation.settings, now);
  return { ...event, status: status === 'closed' && event.status !== 'closed' ? 'open' : status };
}

/** Gives each of `events` the new fields and wall-clock times, and moves it by as many days as `edited` moves. */
function buildChanges(
  context: OrgContext,
  edited: OrgEvent,
  events: readonly OrgEvent[],
  fields: EventFields,
): EventChange[] {
  const { timezone } = context.organisation;
  const dayOffset = countDaysBetween(
    getCalendarDate(edited.startsAt, timezone),
    getCalendarDate(fields.startsAt, timezone),
  );
  return events.map(before => {
    const date = addDays(getCalendarDate(before.startsAt, timezone), dayOffset);
    const times = before.id === edited.id ? {} : moveTimesToDate(fields, date, timezone);
    return { before, after: applyStoredStatus(context, { ...before, ...fields, ...times }) };
  });
}

/** Builds an occurrence for each date of `repeat` on which none of `existingEvents` starts. */
function buildRepeats(
  context: OrgContext,
  fields: EventFields,
  repeat: RepeatRule,
  existingEvents: readonly OrgEvent[],
): OrgEvent[] {
  const { timezone, orgId } = context.organisation;
  const usedDates = new Set(
    existingEvents.map(({ startsAt }) => getCalendarDate(startsAt, timezone)),
  );
  return listRepeatDates(getCalendarDate(fields.startsAt, timezone), repeat)
    .filter(date => !usedDates.has(date))
    .map(date =>
      buildEvent({
        id: randomUUID(),
        orgId,
        ...fields,
        ...moveTimesToDate(fields, date, timezone),
      }),
    );
}

export async function saveEvent(context: ActionContext, input: Input): Promise<void> {
  const { store, orgId, organisation } = context;
  const { id, repeat, scope, ...details } = parseInput(
    createZonedEventSchema(organisation.timezone),
    input,
  );
  const before = await store.get('events', id);
  if (before && before.cancelledAt !== null) {
    throw new RefusalError(
      'event_not_editable',
      `event ${id} was cancelled at ${before.cancelledAt}`,
    );
  }
  const addedGroupIds = details.groupIds.filter(groupId => !before?.groupIds.includes(groupId));
  await Promise.all(addedGroupIds.map(groupId => store.getOrRefuse('groups', groupId)));

  const fields: EventFields = {
    ...details,
    groupIds: removeDuplicates(details.groupIds),
    radiusM: details.radiusM ?? DEFAULT_RADIUS_M,
    seriesId: before?.seriesId ?? (repeat && randomUUID()),
  };
  const series = before ? await listSeriesEvents(store, before) : [];
  const changes = before
    ? buildChanges(context, before, listEventsInScope(series, before, scope), fields)
    : [];
  await applyEventChanges(context, changes);

  const updatedSeries = await store.getMany(
    'events',
    series.map(event => event.id),
  );
  const newEvents = [
    ...(before ? [] : [buildEvent({ id, orgId, ...fields })]),
    ...(repeat ? buildRepeats(context, fields, repeat, updatedSeries) : []),
  ];
  newEvents.forEach(event => store.set('events', applyStoredStatus(context, event)));

  const eventCount = changes.length + newEvents.length;
  const after = await store.getOrRefuse('events', id);
  auditEvent(context, { before, after }, eventCount > 1 ? { eventCount } : {});
}
