import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Group } from '@kinlatch/domain/entities/participant';
import { ATTENDANCE_WINDOW_MS } from '@kinlatch/domain/entities/roster';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { useMemo } from 'react';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useDocument } from '../../hooks/useFirestore';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useNow } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import { useStationGroups } from './useStationGroups';

export interface Room {
  event: OrgEvent;
  groups: Group[];
  /** One for each participant on the roster, by name. */
  entries: RosterEntry[];
}

/** An event with its attendance. A current event is available offline, and an older one is read from the server. */
export function useRoom(eventId: string): QueryState<Room | null> {
  const now = useNow();
  const currentEvent = useCurrentEvents().data?.find(({ id }) => id === eventId);
  const eventQuery = useDocument('events', currentEvent ? null : eventId);
  const event = currentEvent ?? eventQuery.data;
  const isPast = event ? event.endsAt < now - ATTENDANCE_WINDOW_MS : false;
  const historyQuery = useActionQuery('getEventAttendances', isPast ? { eventId } : null);
  const rosterQuery = useRoster();
  const groupsQuery = useStationGroups();
  const { attendancesById: localAttendances } = useLocalAttendances();
  const { data: history } = historyQuery;
  const { data: roster } = rosterQuery;
  const { data: groups } = groupsQuery;

  const data = useMemo(() => {
    if (!event || !roster || !groups || (isPast && !history)) {
      return event === null ? null : undefined;
    }
    const attendancesById = history
      ? Object.fromEntries(history.map(attendance => [attendance.id, attendance]))
      : localAttendances;
    const entries = roster.participants.map(participant => ({
      id: participant.id,
      participant,
      contacts: roster.contactsById[participant.id],
      attendance: attendancesById[getAttendanceId(event.id, participant.id)],
    }));
    return { event, groups, entries };
  }, [event, roster, groups, isPast, history, localAttendances]);

  return { ...combineQueryStates({ eventQuery, historyQuery, rosterQuery, groupsQuery }), data };
}
