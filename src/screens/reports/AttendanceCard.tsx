import type { Report } from '@kinlatch/domain/entities/reports';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextLink } from '../../components/buttons/TextLink';
import { Badge, type BadgeProps } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { SessionChart } from './SessionChart';
import { SessionListSheet } from './SessionListSheet';
import { useReportFormatters } from './useReportFormatters';

const MAX_BAR_HEIGHT = 120;

function getChangeBadge(t: Translate, changePercent: number): BadgeProps {
  const percent = Math.abs(changePercent);
  if (percent === 0) {
    return { label: t('reports.change.level') };
  }
  return changePercent > 0
    ? { tone: 'success', icon: TrendingUp, label: t('reports.change.up', { percent }) }
    : { tone: 'warning', icon: TrendingDown, label: t('reports.change.down', { percent }) };
}

export function AttendanceCard({ report }: { report: Report }): ReactElement {
  const { averageAttendance, changePercent, sessions } = report;
  const { t } = useTranslation();
  const { formatAverage } = useReportFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const averageText = formatAverage(averageAttendance);
  return (
    <Card>
      <Stack gap={0}>
        <Row gap={8} justify="space-between" isWrapping>
          <Text variant="display" aria-label={`${t('reports.average')}: ${averageText}`}>
            {averageText}
          </Text>
          {changePercent !== null && <Badge {...getChangeBadge(t, changePercent)} />}
        </Row>
        <Row align="flex-start" justify="space-between">
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5} style={styles.label}>
            {t('reports.average')}
          </Text>
          {changePercent !== null && (
            <Text
              variant="caption"
              color="muted"
              align="right"
              maxFontSizeMultiplier={1.2}
              style={styles.comparison}
            >
              {t('reports.change.caption')}
            </Text>
          )}
        </Row>
      </Stack>
      <SessionChart key={sessions.length} sessions={sessions} maxBarHeight={MAX_BAR_HEIGHT} />
      <Row gap={8} justify="space-between" isWrapping>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {t('reports.chart.hint')}
        </Text>
        <TextLink label={t('reports.chart.showList')} onPress={() => setIsListOpen(true)} />
      </Row>
      {isListOpen && <SessionListSheet sessions={sessions} onClose={() => setIsListOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  comparison: { flex: 1, minWidth: '38%' },
});
