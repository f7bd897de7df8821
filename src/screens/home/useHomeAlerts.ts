import { type AlertKind, getAlertId, type OrgAlert } from '@kinlatch/domain/entities/alert';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { getPickupDelay, listDelayedPickups } from '@kinlatch/domain/rules/dashboard';
import { useMemo } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { useCollection } from '../../hooks/useFirestore';
import { useNow } from '../../hooks/useNow';
import { type AlertRoute, getAlertRoute } from './alert-route';
import type { DashboardProps } from './dashboard-props';

export type HomeAlertKind = AlertKind | 'late_pickup';

export interface HomeAlert extends Pick<OrgAlert, 'id' | 'participantName' | 'eventName'> {
  kind: HomeAlertKind;
  photoId: string | null;
  /** Set for a late or overdue pickup. */
  eventEndsAt: number | null;
  route: AlertRoute;
}

function toPickupAlert(attendance: Attendance, participant: Participant, now: number): HomeAlert {
  const id = getAlertId('overdue_pickup', attendance.id);
  return {
    id,
    kind: getPickupDelay(attendance, now) === 'late' ? 'late_pickup' : 'overdue_pickup',
    participantName: getFullName(participant),
    photoId: participant.photoId,
    eventName: attendance.eventName,
    eventEndsAt: attendance.eventEndsAt,
    route: getAlertRoute({ id, kind: 'overdue_pickup', subjectId: attendance.id }),
  };
}

/**
 * The server's open alerts, with the late and overdue pickups that this phone derives from the
 * roster. The derived ones need neither a connection nor the job to have run.
 */
export function useHomeAlerts({
  participantsById,
  attendances,
  attendancesById,
}: DashboardProps): QueryState<HomeAlert[]> & { data: HomeAlert[] } {
  const now = useNow();
  const query = useCollection(
    'alerts',
    { where: [['status', '==', 'open']] },
    { storageName: 'openAlerts' },
  );

  const data = useMemo(() => {
    const alertsById = new Map<string, HomeAlert>();
    const delayedAttendances = listDelayedPickups(attendances, now);
    for (const alert of query.data ?? []) {
      const attendance = attendancesById[alert.subjectId];
      if (alert.kind !== 'overdue_pickup') {
        const photoId = participantsById[alert.participantId]?.photoId ?? null;
        alertsById.set(alert.id, {
          ...alert,
          photoId,
          eventEndsAt: null,
          route: getAlertRoute(alert),
        });
      } else if (attendance?.status === 'checked_in') {
        delayedAttendances.push(attendance);
      }
    }
    for (const attendance of delayedAttendances) {
      const participant = participantsById[attendance.participantId];
      if (participant) {
        const alert = toPickupAlert(attendance, participant, now);
        alertsById.set(alert.id, alert);
      }
    }
    return sortByKey([...alertsById.values()], ({ participantName }) => participantName);
  }, [query.data, attendances, attendancesById, participantsById, now]);

  return { ...query, data };
}
