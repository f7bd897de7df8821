import type { OrgAlert } from '@kinlatch/domain/entities/alert';
import type { RootRoutes } from '../../types/navigation';

type AlertRouteName = 'PickupAlert' | 'OverrideReview' | 'SyncConflict';

export type AlertRoute = {
  [Name in AlertRouteName]: { name: Name; params: RootRoutes[Name] };
}[AlertRouteName];

/** The screen on which staff resolve `alert`. */
export function getAlertRoute(alert: Pick<OrgAlert, 'id' | 'kind' | 'subjectId'>): AlertRoute {
  switch (alert.kind) {
    case 'overdue_pickup':
    case 'locked_code':
      return { name: 'PickupAlert', params: { attendanceId: alert.subjectId } };
    case 'override_request':
      return { name: 'OverrideReview', params: { requestId: alert.subjectId } };
    case 'sync_conflict':
      return { name: 'SyncConflict', params: { alertId: alert.id } };
  }
}
