import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../i18n/use-translation';
import { QueryView } from '../../shared/QueryView';
import { HistorySummary } from './HistorySummary';
import type { AttendanceHistory } from './useAttendanceHistory';

interface HistoryOverviewProps {
  history: AttendanceHistory;
  firstName: string;
}

/** What the History tab shows above its list: the summary, or the state of the query. */
export function HistoryOverview({
  history: { attendances, query },
  firstName,
}: HistoryOverviewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline && query.data === undefined && attendances.length > 0) {
    return (
      <Text variant="secondary" color="muted">
        {t('participants.history.offline')}
      </Text>
    );
  }
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {() =>
        attendances.length > 0 ? (
          <HistorySummary attendances={attendances} />
        ) : (
          <EmptyState
            illustration="calendar"
            title={t('participants.history.emptyTitle')}
            message={t('participants.history.emptyMessage', { name: firstName })}
          />
        )
      }
    </QueryView>
  );
}
