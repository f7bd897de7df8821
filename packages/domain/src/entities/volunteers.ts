import type { TenantEntity } from './base';

export interface Team extends TenantEntity {
  name: string;
  leadUserId: string | null;
  memberUserIds: string[];
}

export type DutyStatus = 'open' | 'assigned' | 'confirmed' | 'done';

export interface Duty extends TenantEntity {
  eventId: string;
  title: string;
  teamId: string | null;
  userId: string | null;
  status: DutyStatus;
  /** Copies of the event's fields, updated when the event is edited. */
  eventName: string;
  eventStartsAt: number;
  eventEndsAt: number;
}

export interface VolunteerCollections {
  teams: Team;
  duties: Duty;
}
