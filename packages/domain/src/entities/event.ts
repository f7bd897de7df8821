import type { TenantEntity } from './base';

export type EventStatus = 'scheduled' | 'open' | 'closed' | 'cancelled';

/** One occurrence of an event. The name avoids the global `Event` type. */
export interface OrgEvent extends TenantEntity {
  name: string;
  startsAt: number;
  endsAt: number;
  locationName: string | null;
  lat: number | null;
  lng: number | null;
  radiusM: number;
  /** Empty when every participant is expected. */
  groupIds: string[];
  seriesId: string | null;
  /** Follows by schedule and may lag. Decisions use `getEventStatus`. */
  status: EventStatus;
  cancelledAt: number | null;
  /** Set when a change affected more attendances than one transaction holds. A job updates the rest. */
  hasStaleAttendances: boolean;
  /** Set when a cancellation has more recipients than one transaction holds. A job notifies the rest. */
  hasUnsentCancellations: boolean;
}

export type EventTimes = Pick<OrgEvent, 'startsAt' | 'endsAt'>;

export const DEFAULT_RADIUS_M = 150;
export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 500;
export const MAX_EVENT_DURATION_DAYS = 7;
export const MAX_EVENT_GROUPS = 30;

type RequiredEventFields = Pick<OrgEvent, 'id' | 'orgId' | 'name' | 'startsAt' | 'endsAt'>;

export function buildEvent(fields: RequiredEventFields & Partial<OrgEvent>): OrgEvent {
  return {
    locationName: null,
    lat: null,
    lng: null,
    radiusM: DEFAULT_RADIUS_M,
    groupIds: [],
    seriesId: null,
    status: 'scheduled',
    cancelledAt: null,
    hasStaleAttendances: false,
    hasUnsentCancellations: false,
    ...fields,
  };
}
