import { type Attendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Group, Participant } from '@kinlatch/domain/entities/participant';
import { isPresent } from '@kinlatch/domain/lists';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import { useMemo } from 'react';
import { useGroups } from '../../hooks/useGroups';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useRoster } from '../../hooks/useRoster';

/** The roster as seen from one event, with this phone's queue applied. */
export interface EventRoster {
  event: OrgEvent;
  groups: Group[];
  attendances: Attendance[];
  getEntry: (participant: Participant) => RosterEntry;
  /** Omits ids that the roster lacks. */
  listEntries: (participantIds: readonly string[]) => RosterEntry[];
}

export function useEventRoster(event: OrgEvent): EventRoster {
  const { participantsById, contactsById } = useRoster().data ?? {};
  const { attendances, attendancesById } = useLocalAttendances();
  const { data: groups } = useGroups();
  return useMemo(() => {
    const getEntry = (participant: Participant): RosterEntry => ({
      id: participant.id,
      participant,
      contacts: contactsById?.[participant.id],
      attendance: attendancesById[getAttendanceId(event.id, participant.id)],
    });
    return {
      event,
      groups: groups ?? [],
      attendances,
      getEntry,
      listEntries: ids =>
        ids
          .map(id => participantsById?.[id])
          .filter(isPresent)
          .map(getEntry),
    };
  }, [event, groups, participantsById, contactsById, attendances, attendancesById]);
}
