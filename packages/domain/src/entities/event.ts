import type { TenantEntity } from './base';

export type EventStatus = 'scheduled' | 'open' | 'closed' | 'cancelled';

/** The specification's Event. The name avoids the global `Event` type. */
export interface OrgEvent extends TenantEntity {
  name: string;
  startsAt: number;
  endsAt: number;
  locationName: string | null;
  lat: number | null;
  lng: number | null;
  radiusM: number;
  groupIds: string[];
  seriesId: string | null;
  /** Follows by schedule and may lag. Decisions use `getEventStatus`. */
  status: EventStatus;
  cancelledAt: number | null;
}

export const DEFAULT_RADIUS_M = 150;
export const MAX_EVENT_DURATION_DAYS = 7;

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
    ...fields,
  };
}
