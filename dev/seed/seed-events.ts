import { randomUUID } from 'node:crypto';
import { type Attendance, buildAttendance } from '@kinlatch/domain/entities/attendance';
import { buildEvent, type OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { addDays, getInstant, MINUTE_MS } from '@kinlatch/domain/time';
import {
  listDocuments,
  type Tenant,
  type TestMember,
  writeDocuments,
} from '../factories/organisations';
import { createEvent } from '../factories/roster';
import { DEMO_VENUE } from '../settings';
import { getHashFraction } from './pick-by-hash';

const HALF_HOUR_MS = 30 * MINUTE_MS;

/** The dates from `firstOffset` to `lastOffset` days after `today` that fall on `weekdays` (0 is Sunday), without `today`. */
export function listDatesAround(
  today: string,
  firstOffset: number,
  lastOffset: number,
  weekdays: number[],
): string[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    addDays(today, firstOffset + index),
  ).filter(date => date !== today && weekdays.includes(new Date(date).getUTCDay()));
}

interface SeriesSeed extends Pick<OrgEvent, 'name' | 'locationName'> {
  dates: string[];
  times: [start: string, end: string];
  timezone: string;
  groupIds?: string[];
}

export async function seedSeries(
  org: Tenant,
  { dates, times: [start, end], timezone, ...fields }: SeriesSeed,
): Promise<OrgEvent[]> {
  const seriesId = randomUUID();
  const events = dates.map(date => {
    const endsAt = getInstant(date, end, timezone);
    const status = endsAt < org.dependencies.clock.now() ? 'closed' : 'scheduled';
    return buildEvent({
      id: randomUUID(),
      orgId: org.orgId,
      seriesId,
      status,
      startsAt: getInstant(date, start, timezone),
      endsAt,
      ...DEMO_VENUE,
      ...fields,
    });
  });
  await writeDocuments(org, 'events', events);
  return events;
}

/** An event that starts at the next half hour, so that its check-in is open at any time of day. */
export function seedOpenEvent(
  org: Tenant,
  durationMs: number,
  fields: Partial<OrgEvent>,
): Promise<OrgEvent> {
  const startsAt = Math.ceil(org.dependencies.clock.now() / HALF_HOUR_MS) * HALF_HOUR_MS;
  return createEvent(org, {
    startsAt,
    endsAt: startsAt + durationMs,
    status: 'open',
    ...DEMO_VENUE,
    ...fields,
  });
}

/** Checks participants in through the real action, a few at a time since check-in opened. */
export async function seedArrivals(
  org: Tenant,
  staff: TestMember,
  event: OrgEvent,
  participants: Participant[],
): Promise<void> {
  const opensAt = event.startsAt - HALF_HOUR_MS;
  const chunks = splitIntoChunks(participants, 4);
  for (const [index, chunk] of chunks.entries()) {
    const deviceCheckedInAt =
      opensAt +
      Math.floor(((org.dependencies.clock.now() - opensAt) * (index + 0.5)) / chunks.length);
    await staff.call('checkInParticipants', {
      eventId: event.id,
      participantIds: chunk.map(({ id }) => id),
      deviceCheckedInAt,
    });
  }
}

interface HistorySeed {
  staff: TestMember;
  events: OrgEvent[];
  participants: Participant[];
  /** `sessionsAgo` is 0 for the latest closed event. */
  hasAttended: (participant: Participant, sessionsAgo: number) => boolean;
}

export async function seedHistory(
  org: Tenant,
  { staff, events, participants, hasAttended }: HistorySeed,
): Promise<void> {
  const guardiansById = new Map(
    (await listDocuments(org, 'participantContacts')).map(({ id, guardians }) => [
      id,
      guardians[0],
    ]),
  );

  function buildVisit(event: OrgEvent, participant: Participant): Partial<Attendance> {
    const offsetMs =
      Math.floor(getHashFraction(`${participant.lastName} ${event.startsAt}`) * 16) * MINUTE_MS;
    const checkedInAt = event.startsAt - 12 * MINUTE_MS + offsetMs;
    const guardian = guardiansById.get(participant.id);
    return {
      status: 'checked_out',
      checkedInAt,
      syncedAt: checkedInAt,
      checkInMethod: 'station',
      checkedInBy: staff.userId,
      checkedInByName: staff.displayName,
      checkedOutAt: event.endsAt + offsetMs,
      releaseMethod: 'qr',
      releasedTo: guardian?.userId ?? guardian?.id ?? null,
      releasedToName: guardian?.name ?? null,
      releasedBy: staff.userId,
      releasedByName: staff.displayName,
    };
  }

  const closedEvents = events.filter(({ status }) => status === 'closed').reverse();
  const attendances = closedEvents.flatMap((event, sessionsAgo) =>
    participants.map(participant =>
      buildAttendance(
        event,
        participant,
        hasAttended(participant, sessionsAgo) ? buildVisit(event, participant) : {},
      ),
    ),
  );
  await writeDocuments(org, 'attendances', attendances);
}
