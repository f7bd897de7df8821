import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import type { EventFilterOption, Report } from '@kinlatch/domain/entities/reports';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StatRow } from '../../components/feedback/StatRow';
import { ChipRow } from '../../components/inputs/Chip';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/lists/Card';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useGroups } from '../../hooks/useGroups';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { AttendanceCard } from './AttendanceCard';
import { DateRangeChip, type RangeSelection, resolveRange } from './DateRangeChip';
import { EventFilterChip } from './EventFilterChip';
import { ExportButton } from './ExportButton';
import { FilterChip } from './FilterChip';
import { InsightSections } from './InsightSections';
import { ReportSkeleton } from './ReportSkeleton';
import { useReportFormatters } from './useReportFormatters';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useReportFormatters();
  const today = useToday();
  const groups = useGroups().data ?? [];
  const [range, setRange] = useState<RangeSelection>('last8Weeks');
  const [eventOption, setEventOption] = useState<EventFilterOption | null>(null);
  const [groupId, setGroupId] = useState<string | null>(null);
  const filter: ReportFilter = {
    ...resolveRange(range, today),
    eventId: eventOption?.filterName === 'eventId' ? eventOption.id : null,
    seriesId: eventOption?.filterName === 'seriesId' ? eventOption.id : null,
    groupId,
  };
  const reportQuery = useActionQuery('getReport', filter);
  const hasCheckIns = Boolean(reportQuery.data?.checkInCount);

  function renderReport(report: Report): ReactElement {
    if (report.sessionCount === 0) {
      return (
        <EmptyState
          illustration="chart"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
          action={{
            label: t('reports.empty.action'),
            variant: 'tinted',
            onPress: () => navigation.navigate('Events'),
          }}
        />
      );
    }
    const stats = [
      { label: t('reports.checkIns'), value: formatCount(report.checkInCount) },
      { label: t('reports.participants'), value: formatCount(report.uniqueParticipantCount) },
      { label: t('reports.sessions'), value: formatCount(report.sessionCount) },
    ];
    return (
      <>
        <OfflineBanner message={t('reports.offline')} />
        <AttendanceCard report={report} />
        <Card>
          <StatRow stats={stats} />
        </Card>
        <InsightSections insights={report.insights} filter={filter} />
      </>
    );
  }

  return (
    <Screen title={t('reports.title')} footer={hasCheckIns && <ExportButton filter={filter} />}>
      <ChipRow>
        <DateRangeChip selection={range} onChange={setRange} />
        <EventFilterChip
          options={reportQuery.data?.eventOptions ?? []}
          selected={eventOption}
          onChange={setEventOption}
        />
        <FilterChip
          title={t('reports.filters.group')}
          options={[
            { value: null, label: t('reports.filters.allGroups') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={groupId}
          onChange={setGroupId}
        />
      </ChipRow>
      <QueryView query={reportQuery} skeleton={<ReportSkeleton />}>
        {renderReport}
      </QueryView>
    </Screen>
  );
}
