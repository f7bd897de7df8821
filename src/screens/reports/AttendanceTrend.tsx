import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/feedback/Badge';
import { Row, Stack } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useActionQuery } from '../../hooks/useActionQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { SessionChart } from './SessionChart';
import { useReportFormatters } from './useReportFormatters';

const MAX_BAR_HEIGHT = 64;

/** Home's section on recent attendance. It renders nothing until there is history. */
export const AttendanceTrend = memo(function AttendanceTrend(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAdmin } = useSession();
  const { formatAverage } = useReportFormatters();
  const trend = useActionQuery('getAttendanceTrend', {}, { storageName: 'attendanceTrend' }).data;
  if (!trend?.checkInCount) {
    return null;
  }
  const [eventName, ...otherNames] = new Set(trend.sessions.map(session => session.eventName));
  const reportsLink = { label: t('reports.trend.open'), onPress: () => navigate('Reports') };

  return (
    <>
      <SectionHeader title={t('reports.trend.title')} action={isAdmin ? reportsLink : undefined} />
      <Card>
        <Stack gap={0}>
          <Row gap={8} justify="space-between" isWrapping>
            <Text variant="display">{formatAverage(trend.averageAttendance)}</Text>
            {eventName !== undefined && otherNames.length === 0 && <Badge label={eventName} />}
          </Row>
          <Text variant="secondary" color="muted">
            {t('reports.trend.average', { count: trend.sessionCount })}
          </Text>
        </Stack>
        <SessionChart sessions={trend.sessions} maxBarHeight={MAX_BAR_HEIGHT} />
      </Card>
    </>
  );
});
