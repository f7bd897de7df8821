import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { useMemo } from 'react';
import { useLocalAttendances } from './useLocalAttendances';

/** The attendance of each participant who is checked in, by participant id. Empty for a user who is not staff. */
export function useOpenVisits(): ReadonlyMap<string, Attendance> {
  const { attendances } = useLocalAttendances();
  return useMemo(
    () =>
      new Map(
        attendances
          .filter(({ status }) => status === 'checked_in')
          .map(attendance => [attendance.participantId, attendance]),
      ),
    [attendances],
  );
}
