import { type Attendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { getCheckInOpensAt } from '@kinlatch/domain/rules/event-schedule';
import { useMemo } from 'react';
import { useTodayEvents } from '../../hooks/useCurrentEvents';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useNow } from '../../hooks/useNow';
import { useOpenVisits } from '../../hooks/useOpenVisits';
import { useRosterSearch } from '../../hooks/useRosterSearch';
import { useSession } from '../../hooks/useSession';

const MAX_ABSENT_MATCHES = 5;

export interface PickupCandidate {
  /** The attendance's id. */
  id: string;
  participant: Participant;
  eventName: string;
  /** Null when the server has no check-in, which may still be queued on another phone. */
  attendance: Attendance | null;
}

/**
 * The checked-in participants who match `searchText`, or those of `groupId` while it is blank.
 * An administrator's search also finds absent participants, for an override ahead of their check-in.
 */
export function usePickupCandidates(searchText: string, groupId: string | null): PickupCandidate[] {
  const { isAdmin, organisation } = useSession();
  const matches = useRosterSearch(searchText);
  const { attendancesById } = useLocalAttendances();
  const openAttendances = useOpenVisits();
  const { data: events } = useTodayEvents();
  const now = useNow();
  const isSearching = searchText.trim() !== '';

  return useMemo(() => {
    const present = matches.flatMap(participant => {
      const attendance = openAttendances.get(participant.id);
      const isListed = isSearching || groupId === null || attendance?.groupIds.includes(groupId);
      return attendance && isListed
        ? [{ id: attendance.id, participant, eventName: attendance.eventName, attendance }]
        : [];
    });
    if (!isAdmin || !isSearching) {
      return present;
    }

    const openedEvents = (events ?? []).filter(
      event => getCheckInOpensAt(event, organisation.settings) <= now,
    );
    const absent = matches
      .filter(({ id, archived }) => !archived && !openAttendances.has(id))
      .slice(0, MAX_ABSENT_MATCHES)
      .flatMap(participant =>
        openedEvents.map(event => ({
          id: getAttendanceId(event.id, participant.id),
          participant,
          eventName: event.name,
          attendance: null,
        })),
      )
      .filter(({ id }) => attendancesById[id]?.status !== 'checked_out');
    return [...present, ...absent];
  }, [
    openAttendances,
    attendancesById,
    matches,
    isSearching,
    groupId,
    isAdmin,
    events,
    organisation,
    now,
  ]);
}
