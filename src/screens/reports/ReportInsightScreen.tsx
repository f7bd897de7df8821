import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { Text } from '../../components/text/Text';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryView } from '../shared/QueryView';
import { InsightRow } from './InsightRow';
import { useReportFormatters } from './useReportFormatters';

export function ReportInsightScreen({ route }: ScreenProps<'ReportInsight'>): ReactElement {
  const { kind, filter } = route.params;
  const { t } = useTranslation();
  const { formatRange, formatCount } = useReportFormatters();
  const insightQuery = useActionQuery('getReportInsight', { ...filter, kind });
  return (
    <Screen title={t(`reports.insights.${kind}`)} subtitle={formatRange(filter)} layout="fixed">
      <QueryView query={insightQuery}>
        {({ items, totalCount }) => (
          <VirtualList
            items={items}
            renderItem={item => <InsightRow kind={kind} item={item} />}
            footer={
              totalCount > items.length && (
                <Text variant="secondary" color="muted" align="center">
                  {t('reports.insights.truncated', {
                    shown: formatCount(items.length),
                    total: formatCount(totalCount),
                  })}
                </Text>
              )
            }
            empty={
              <EmptyState
                illustration="children"
                title={t('reports.insights.nothingToReport')}
                message={t('reports.insights.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
