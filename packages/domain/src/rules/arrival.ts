import type { Attendance } from '../entities/attendance';
import type { OrgEvent } from '../entities/event';
import type { FamilyChild } from '../entities/family';
import type { OrganisationSettings } from '../entities/organisation';
import type { Participant } from '../entities/participant';
import { getCheckInOpensAt, isExpectedAtEvent } from './event-schedule';

const EARTH_RADIUS_M = 6_371_000;

interface Coordinates {
  lat: number;
  lng: number;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function hasGeofence(event: OrgEvent): event is OrgEvent & Coordinates {
  return event.lat !== null && event.lng !== null;
}

/** A fix whose `accuracyM` exceeds the radius proves nothing, so it leaves `wasInside` unchanged. */
export function isInsideGeofence(
  event: OrgEvent,
  position: Coordinates & { accuracyM: number },
  wasInside: boolean,
): boolean {
  if (position.accuracyM > event.radiusM) {
    return wasInside;
  }
  return hasGeofence(event) && getDistanceM(event, position) <= event.radiusM;
}

/** With a `userId`, forms the one id that the geofence, the job and the phone's schedule share. */
export function getArrivalIdPrefix(eventId: string): string {
  return `arrival_${eventId}`;
}

/** When a parent is reminded if the geofence has not reminded them by then. */
export function getArrivalReminderAt(
  event: OrgEvent,
  settings: OrganisationSettings,
  usesGeofence: boolean,
): number {
  return usesGeofence && hasGeofence(event) ? event.startsAt : getCheckInOpensAt(event, settings);
}

/** The participants who are expected at `event` and have no visit among its `attendances`. */
export function listAwaitedParticipants(
  participants: readonly Participant[],
  attendances: readonly Attendance[],
  event: OrgEvent,
): Participant[] {
  const arrivedIds = new Set(
    attendances.filter(({ status }) => status !== 'no_show').map(item => item.participantId),
  );
  return participants.filter(
    participant => isExpectedAtEvent(participant, event) && !arrivedIds.has(participant.id),
  );
}

/** The user's own children who are expected at `event`. */
export function listExpectedChildren(
  children: readonly FamilyChild[],
  event: OrgEvent,
): FamilyChild[] {
  return children.filter(child => child.isGuardian && isExpectedAtEvent(child, event));
}

/** The expected children who have not been checked in to `event`. */
export function listAwaitedChildren(
  children: readonly FamilyChild[],
  event: OrgEvent,
): FamilyChild[] {
  return listExpectedChildren(children, event).filter(({ visits }) =>
    visits.every(({ eventId }) => eventId !== event.id),
  );
}
