import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { DatedDutyRow } from './DatedDutyRow';
import { usePastDuties } from './duty-queries';

export function PastDutyList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const query = usePastDuties(userId);
  return (
    <QueryView query={query}>
      {duties => (
        <VirtualList
          items={duties}
          getSectionTitle={({ eventStartsAt }) => formatInstant(eventStartsAt, 'monthYear')}
          renderItem={duty => <DatedDutyRow duty={duty} />}
          onEndReached={query.loadMore}
          empty={
            <EmptyState
              illustration="clipboard"
              title={t('volunteers.history.emptyTitle')}
              message={t('volunteers.history.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
