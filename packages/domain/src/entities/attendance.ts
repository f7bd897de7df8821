import type { RosterEntity, TenantEntity } from './base';
import type { OrgEvent } from './event';
import type { Participant } from './participant';

export type AttendanceStatus = 'checked_in' | 'checked_out' | 'no_show';
export const CHECK_IN_METHODS = ['station', 'geofence', 'manual'] as const;
export type CheckInMethod = (typeof CHECK_IN_METHODS)[number];
export type ReleaseMethod = 'qr' | 'pin' | 'override';

/** One stay of a participant at an event. Every field is null on a `no_show`. */
export interface Visit {
  checkedInAt: number | null;
  /** The latest of the check-ins that were merged into this visit. Null while they all share `checkedInAt`. */
  lastCheckedInAt: number | null;
  checkedInBy: string | null;
  checkedInByName: string | null;
  checkInMethod: CheckInMethod | null;
  /** Server time at which the check-in was stored. */
  syncedAt: number | null;
  /** Whose request opened the visit. Unlike `checkedInBy`, an earlier duplicate does not change it. */
  syncedBy: string | null;
  /** Who confirmed the arrival, or also checked the participant in. */
  confirmedBy: string | null;
  checkedOutAt: number | null;
  /** A guardian's `userId`, else the id of the collector's record. Null for an override. */
  releasedTo: string | null;
  releasedToName: string | null;
  releasedBy: string | null;
  releasedByName: string | null;
  releaseMethod: ReleaseMethod | null;
  overrideReason: string | null;
}

export interface StationCheckIn {
  checkedInAt: number;
  checkedInBy: string;
  checkedInByName: string;
}

export const EMPTY_VISIT: Visit = {
  checkedInAt: null,
  lastCheckedInAt: null,
  checkedInBy: null,
  checkedInByName: null,
  checkInMethod: null,
  syncedAt: null,
  syncedBy: null,
  confirmedBy: null,
  checkedOutAt: null,
  releasedTo: null,
  releasedToName: null,
  releasedBy: null,
  releasedByName: null,
  releaseMethod: null,
  overrideReason: null,
};

/** The top-level Visit fields describe the latest visit. */
export interface Attendance extends RosterEntity, Visit {
  eventId: string;
  participantId: string;
  status: AttendanceStatus;
  /** The participant's groups at the time of the event. */
  groupIds: string[];
  earlierVisits: Visit[];
  /** Copies of the event's fields, updated when the event is edited. */
  eventName: string;
  eventStartsAt: number;
  eventEndsAt: number;
}

/**
 * Index of the events at which a participant is checked in now, so that
 * transactions find open attendances by id. `id` is the participant's id.
 */
export interface Presence extends TenantEntity {
  eventIds: string[];
}

export function getAttendanceId(eventId: string, participantId: string): string {
  return `${eventId}_${participantId}`;
}

export function parseAttendanceId(attendanceId: string): {
  eventId: string;
  participantId: string;
} {
  const [eventId = '', participantId = ''] = attendanceId.split('_');
  return { eventId, participantId };
}

export function getAttendanceEvent(attendance: Attendance): Pick<OrgEvent, 'id' | 'name'> {
  return { id: attendance.eventId, name: attendance.eventName };
}

export function getLatestVisit(attendance: Visit): Visit {
  const fieldNames = Object.keys(EMPTY_VISIT) as (keyof Visit)[];
  return {
    ...EMPTY_VISIT,
    ...Object.fromEntries(fieldNames.map(name => [name, attendance[name]])),
  };
}

/** Builds a `no_show` attendance, with `fields` applied over it. */
export function buildAttendance(
  event: OrgEvent,
  participant: Pick<Participant, 'id' | 'groupIds'>,
  fields: Partial<Attendance> = {},
): Attendance {
  return {
    id: getAttendanceId(event.id, participant.id),
    orgId: event.orgId,
    eventId: event.id,
    participantId: participant.id,
    status: 'no_show',
    groupIds: participant.groupIds,
    earlierVisits: [],
    eventName: event.name,
    eventStartsAt: event.startsAt,
    eventEndsAt: event.endsAt,
    deletedAt: null,
    ...EMPTY_VISIT,
    ...fields,
  };
}
