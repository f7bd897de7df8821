import type { TenantEntity } from './base';

/** The participants of one session who had the same groups at the time. */
export interface Cohort {
  groupIds: string[];
  presentIds: string[];
  absentIds: string[];
  latePickups: PickupRecord[];
  overrides: PickupRecord[];
}

export interface PickupRecord {
  participantId: string;
  /** Null while the participant is still checked in. */
  releasedAt: number | null;
  collectorName: string | null;
  overrideReason: string | null;
}

/** The report cache of one closed event. `id` is the event's id. */
export interface EventSummary extends TenantEntity {
  /** The summary is stale when this differs from the event's `endsAt`. */
  eventEndsAt: number;
  /** `Cohort[]`. One string decodes much faster than Firestore arrays and makes one index entry. */
  cohortsJson: string;
}

export interface ReportCollections {
  eventSummaries: EventSummary;
}

export interface ReportSession {
  eventId: string;
  eventName: string;
  startsAt: number;
  checkInCount: number;
}

export interface ReportTotals {
  checkInCount: number;
  uniqueParticipantCount: number;
  sessionCount: number;
  /** Check-ins per session, rounded to one decimal. 0 without sessions. */
  averageAttendance: number;
  /** In order of `startsAt`. */
  sessions: ReportSession[];
}

export const INSIGHT_KINDS = ['absentees', 'firstVisits', 'latePickups', 'overrides'] as const;
export type InsightKind = (typeof INSIGHT_KINDS)[number];

export interface InsightRecord {
  participantId: string;
  /** For an absentee, the last session attended, or null if none is in the range or the period before it. */
  session: { name: string; startsAt: number; endsAt: number } | null;
  pickup: PickupRecord | null;
}

export interface InsightItem extends InsightRecord {
  id: string;
  participantName: string;
  photoId: string | null;
}

export interface Insight {
  totalCount: number;
  /** Latest first. Can be fewer than `totalCount`. */
  items: InsightItem[];
}

/** A series, or an event without one, that has sessions in the range. */
export interface EventFilterOption {
  filterName: 'seriesId' | 'eventId';
  id: string;
  name: string;
  sessionCount: number;
  lastStartsAt: number;
}

export interface Report extends ReportTotals {
  /** Change of the average from the period of equal length before the range. Null if that period had no check-in. */
  changePercent: number | null;
  insights: Record<InsightKind, Insight>;
  eventOptions: EventFilterOption[];
}
