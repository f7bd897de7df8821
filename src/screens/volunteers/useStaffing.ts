import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { buildVolunteerSchedules } from '@kinlatch/domain/rules/duty-assignment';
import type { Staffing } from '@kinlatch/domain/rules/duty-suggestions';
import { DAY_MS } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useCollection, useDocument } from '../../hooks/useFirestore';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import { useTeams } from './useTeams';

/** The duty query's bounds move in steps of this size, so that nearby events share one listener. */
const WINDOW_STEP_MS = 90 * DAY_MS;

/** What an administrator needs to assign duties, with every duty within 90 days of `instant`. Null skips it. */
export function useStaffing(instant: number | null): QueryState<Staffing> {
  const { timezone } = useSession().organisation;
  const stepIndex = instant === null ? null : Math.floor(instant / WINDOW_STEP_MS);
  const query = combineQueryStates({
    memberships: useStaffMembers(),
    teams: useTeams(),
    availabilities: useCollection('availabilities', {}),
    backgroundChecks: useCollection('backgroundChecks', {}),
    duties: useCollection(
      'duties',
      stepIndex === null
        ? null
        : {
            where: [
              ['eventEndsAt', '>=', (stepIndex - 1) * WINDOW_STEP_MS],
              ['eventEndsAt', '<', (stepIndex + 2) * WINDOW_STEP_MS],
            ],
          },
    ),
  });
  const { memberships, teams, availabilities, backgroundChecks, duties } = query.data ?? {};
  const data = useMemo(() => {
    if (!memberships || !teams || !availabilities || !backgroundChecks || !duties) {
      return undefined;
    }
    const records = { memberships, availabilities, backgroundChecks, duties };
    return { schedules: buildVolunteerSchedules(records), teams, duties, timezone };
  }, [memberships, teams, availabilities, backgroundChecks, duties, timezone]);
  return { ...query, data };
}

export interface EventStaffing {
  event: OrgEvent;
  staffing: Staffing;
}

/** `data` is null when the event does not exist. */
export function useEventStaffing(eventId: string): QueryState<EventStaffing | null> {
  const eventQuery = useDocument('events', eventId);
  const staffingQuery = useStaffing(eventQuery.data?.startsAt ?? null);
  const { data: event } = eventQuery;
  const { data: staffing } = staffingQuery;
  return {
    ...combineQueryStates({ eventQuery, staffingQuery }),
    data: event && staffing && { event, staffing },
  };
}
