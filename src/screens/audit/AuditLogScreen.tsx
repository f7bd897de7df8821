import { type AuditFilter, buildAuditQuery } from '@kinlatch/domain/rules/audit-log';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ChipRow } from '../../components/inputs/Chip';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { usePagedCollection } from '../../hooks/usePagedCollection';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { DateRangeChip, type RangeSelection, resolveRange } from '../reports/DateRangeChip';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { AuditFilterChips } from './AuditFilterChips';
import { AuditRow } from './AuditRow';

const NO_FILTER: AuditFilter = { actorUserId: null, action: null, entityType: null };

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { timezone } = useSession().organisation;
  const today = useToday();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<RangeSelection | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const spec = buildAuditQuery(filter, range && resolveRange(range, today), timezone);
  const entriesQuery = usePagedCollection('auditEntries', spec);

  function clearFilters(): void {
    setRange(null);
    setFilter(NO_FILTER);
  }

  const emptyState = spec.where?.length ? (
    <EmptyState
      illustration="search"
      title={t('audit.noMatches.title')}
      message={t('audit.noMatches.message')}
      action={{ label: t('audit.noMatches.clear'), variant: 'tinted', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      illustration="clipboard"
      title={t('audit.empty.title')}
      message={t('audit.empty.message')}
    />
  );

  return (
    <Screen title={t('audit.title')} layout="fixed">
      <ChipRow>
        <DateRangeChip selection={range} onChange={setRange} onClear={() => setRange(null)} />
        <AuditFilterChips filter={filter} onChange={setFilter} />
      </ChipRow>
      <QueryView query={entriesQuery}>
        {entries => (
          <>
            <OfflineBanner message={t('audit.offline')} />
            <VirtualList
              items={entries}
              getSectionTitle={({ at }) => formatRelativeDay(at)}
              renderItem={entry => <AuditRow entry={entry} />}
              onEndReached={entriesQuery.loadMore}
              footer={entriesQuery.hasMore && isOnline && <ListSkeleton rowCount={1} />}
              empty={emptyState}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
