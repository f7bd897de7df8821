import type { TenantEntity } from './base';
import type { OrgEvent } from './event';

export interface Team extends TenantEntity {
  name: string;
  /** Always one of `memberUserIds`. */
  leadUserId: string | null;
  memberUserIds: string[];
}

/** `open` has no assignee. `cancelled` follows the cancellation of the event. */
export type DutyStatus = 'open' | 'assigned' | 'confirmed' | 'done' | 'cancelled';

/** Copies of the event's fields, updated when the event is edited. */
export interface DutyEventFields {
  eventId: string;
  eventName: string;
  eventStartsAt: number;
  eventEndsAt: number;
}

export interface Duty extends TenantEntity, DutyEventFields {
  title: string;
  teamId: string | null;
  userId: string | null;
  status: DutyStatus;
  /** Orders the duties of one event. */
  sortIndex: number;
  /** The decline that reopened the duty. Cleared by the next assignment. */
  decline: { userId: string; note: string | null } | null;
  /** Everyone who declined this duty, so that none of them is suggested for it again. */
  declinedUserIds: string[];
  /** When the assignee's reminder is due. Null once it is sent, and when none is needed. */
  remindAt: number | null;
}

/** Both dates are inclusive, in the organisation's time zone. */
export interface UnavailablePeriod {
  id: string;
  fromDate: string;
  toDate: string;
  note: string | null;
}

/** `id` is the member's `userId`. */
export interface Availability extends TenantEntity {
  unavailablePeriods: UnavailablePeriod[];
}

/** `id` is the member's `userId`. */
export interface BackgroundCheck extends TenantEntity {
  /** The last valid date, in the organisation's time zone. */
  expiresOn: string;
}

export interface VolunteerCollections {
  teams: Team;
  duties: Duty;
  availabilities: Availability;
  backgroundChecks: BackgroundCheck;
}

export function getDutyEventFields(event: OrgEvent): DutyEventFields {
  return {
    eventId: event.id,
    eventName: event.name,
    eventStartsAt: event.startsAt,
    eventEndsAt: event.endsAt,
  };
}

/** Builds an open duty of `event`, with `fields` applied over it. */
export function buildDuty(
  event: OrgEvent,
  fields: Pick<Duty, 'id' | 'title'> & Partial<Duty>,
): Duty {
  return {
    orgId: event.orgId,
    ...getDutyEventFields(event),
    teamId: null,
    userId: null,
    status: 'open',
    sortIndex: 0,
    decline: null,
    declinedUserIds: [],
    remindAt: null,
    ...fields,
  };
}
