import type { AttendanceStatus } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { ATTENDANCE_WINDOW_MS } from '@kinlatch/domain/entities/roster';
import { useMemo } from 'react';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useNow } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import type { Attendee } from './AttendeeRow';

const STATUS_ORDER: readonly AttendanceStatus[] = ['checked_in', 'checked_out', 'no_show'];

/** An event's attendances by status, then name. The roster holds those of recent events, and the server the rest. */
export function useAttendees(event: OrgEvent): QueryState<Attendee[]> {
  const roster = useRoster();
  const localAttendances = useLocalAttendances().attendances;
  const isInRoster = event.endsAt >= useNow() - ATTENDANCE_WINDOW_MS;
  const history = useActionQuery('getEventAttendances', isInRoster ? null : { eventId: event.id });
  const attendances = isInRoster ? localAttendances : history.data;
  const participants = roster.data?.participants;

  const data = useMemo(() => {
    if (!attendances || !participants) {
      return undefined;
    }
    const byParticipantId = new Map(
      attendances
        .filter(({ eventId }) => eventId === event.id)
        .map(attendance => [attendance.participantId, attendance]),
    );
    const attendees = participants.flatMap(participant => {
      const attendance = byParticipantId.get(participant.id);
      return attendance ? [{ id: attendance.id, attendance, participant }] : [];
    });
    return STATUS_ORDER.flatMap(status =>
      attendees.filter(({ attendance }) => attendance.status === status),
    );
  }, [attendances, participants, event.id]);

  return { ...combineQueryStates({ roster, history }), data };
}
