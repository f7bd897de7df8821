import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { sortByKey, upsertById } from '@kinlatch/domain/lists';
import { useMemo } from 'react';
import { useLocalAttendances } from '../../../hooks/useLocalAttendances';
import { type PagedQueryState, usePagedCollection } from '../../../hooks/usePagedCollection';
import { useSession } from '../../../hooks/useSession';

export interface AttendanceHistory {
  /** Newest first. Before `query` has data, staff get the recent attendances that the phone holds. */
  attendances: Attendance[];
  query: PagedQueryState<Attendance>;
}

export function useAttendanceHistory(participantId: string): AttendanceHistory {
  const { isStaff } = useSession();
  const localAttendances = useLocalAttendances().attendances;
  const query = usePagedCollection(
    'attendances',
    {
      // A tombstone in a page would shorten it, and paging would stop early.
      where: [
        ['participantId', '==', participantId],
        ['deletedAt', '==', null],
      ],
      orderBy: [['eventStartsAt', 'desc']],
    },
    { storageName: isStaff ? undefined : `attendanceHistory/${participantId}` },
  );

  const attendances = useMemo(() => {
    const merged = localAttendances
      .filter(attendance => attendance.participantId === participantId)
      .reduce((list, attendance) => upsertById(list, attendance), query.data ?? []);
    return sortByKey(merged, ({ eventStartsAt }) => -eventStartsAt);
  }, [localAttendances, participantId, query.data]);

  return { attendances, query };
}
