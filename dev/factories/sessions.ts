import { type Attendance, buildAttendance } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { DAY_MS } from '@kinlatch/domain/time';
import { type Tenant, writeDocuments } from './organisations';
import { createEvent } from './roster';

type Attendee = Pick<Participant, 'id' | 'groupIds'>;

/** An attendance that was checked in at the event's start and released by QR at its end. */
export function buildCompletedAttendance(
  event: OrgEvent,
  participant: Attendee,
  fields: Partial<Attendance> = {},
): Attendance {
  return buildAttendance(event, participant, {
    status: 'checked_out',
    checkedInAt: event.startsAt,
    syncedAt: event.startsAt,
    checkedInByName: 'Sam Whitlock',
    checkInMethod: 'station',
    checkedOutAt: event.endsAt,
    releasedToName: 'Ana Rivera',
    releasedByName: 'Grace Mensah',
    releaseMethod: 'qr',
    ...fields,
  });
}

interface SessionFields extends Partial<OrgEvent> {
  daysAgo?: number;
  present?: readonly Attendee[];
  absent?: readonly Attendee[];
  /** Applied over the attendance of everyone present. */
  visit?: Partial<Attendance>;
}

/** A closed event with its attendances. */
export async function createSession(
  org: Tenant,
  { daysAgo = 7, present = [], absent = [], visit, ...fields }: SessionFields = {},
): Promise<OrgEvent> {
  const startsAt = org.dependencies.clock.now() - daysAgo * DAY_MS;
  const event = await createEvent(org, { startsAt, status: 'closed', ...fields });
  await writeDocuments(org, 'attendances', [
    ...present.map(participant => buildCompletedAttendance(event, participant, visit)),
    ...absent.map(participant => buildAttendance(event, participant)),
  ]);
  return event;
}
