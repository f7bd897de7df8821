import { groupByKey } from '@kinlatch/domain/lists';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorBanner } from '../shared/ErrorBanner';
import { AlertBanner } from './AlertBanner';
import type { DashboardProps } from './dashboard-props';
import { type HomeAlertKind, useHomeAlerts } from './useHomeAlerts';

/** Most urgent first: someone is waiting at the door for an override request. */
const KIND_ORDER: readonly HomeAlertKind[] = [
  'override_request',
  'overdue_pickup',
  'locked_code',
  'sync_conflict',
  'late_pickup',
];

export function HomeAlerts(dashboard: DashboardProps): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, retry } = useHomeAlerts(dashboard);
  const alertsByKind = groupByKey(data, ({ kind }) => kind);
  return (
    <>
      <ErrorBanner error={isOnline ? error : undefined} onRetry={retry} />
      {KIND_ORDER.map(kind => {
        const alerts = alertsByKind.get(kind);
        return alerts && <AlertBanner key={kind} kind={kind} alerts={alerts} />;
      })}
    </>
  );
}
