import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { EVENT_CLOSE_DELAY_MS } from '@kinlatch/domain/rules/event-schedule';
import { getInstant } from '@kinlatch/domain/time';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import { eventJobs } from '../../functions/src/events/jobs';
import { backend, checkIn, createFamilyFixture } from './backend';

/** Parses `YYYY-MM-DD HH:mm` in the test organisation's time zone. */
export function parseLocalTime(text) {
  const [date, time] = text.split(' ');
  return getInstant(date, time, 'America/Chicago');
}

/** Calls `saveEvent` as the administrator and returns the stored event. By default it is next Sunday's. */
export async function saveTestEvent(org, fields = {}) {
  const input = {
    id: randomUUID(),
    name: 'Sunday School',
    startsAt: parseLocalTime('2027-01-17 09:00'),
    endsAt: parseLocalTime('2027-01-17 10:30'),
    groupIds: [],
    ...fields,
  };
  await org.admin.call('saveEvent', input);
  return readDocument(org, 'events', input.id);
}

export async function createCheckedInFixture(participantFields = {}) {
  const fixture = await createFamilyFixture(participantFields);
  await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
  return fixture;
}

export function listEvents(org) {
  return listDocuments(org, 'events', { orderBy: [['startsAt', 'asc']] });
}

export function readAttendance({ org, event, participant }) {
  return readDocument(org, 'attendances', getAttendanceId(event.id, participant.id));
}

export function runEventJob(name, now = backend.clock.now()) {
  backend.clock.setTime(now);
  return eventJobs[name].run(backend, now);
}

export function closeEvent(event) {
  return runEventJob('updateEventStatuses', event.endsAt + EVENT_CLOSE_DELAY_MS);
}
