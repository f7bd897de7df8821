import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../../components/layout/Stack';
import { Card } from '../../../components/lists/Card';
import { Text } from '../../../components/text/Text';
import { useTranslation } from '../../../i18n/use-translation';
import { createThemedStyles } from '../../../themes/theme';

const RECENT_SESSION_COUNT = 12;

/** `attendances` is newest first. The bars run from oldest to newest, and a missed session is a short one. */
export function HistorySummary({ attendances }: { attendances: Attendance[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recent = attendances.slice(0, RECENT_SESSION_COUNT).reverse();
  const attendedCount = recent.filter(({ status }) => status !== 'no_show').length;

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Stack gap={0} accessible style={styles.figure}>
          <Text variant="display">
            {t('participants.history.attendedCount', { attendedCount, total: recent.length })}
          </Text>
          <Text variant="secondary" color="muted">
            {t('participants.history.attendedLabel')}
          </Text>
        </Stack>
        <Row aria-hidden gap={4} align="flex-end">
          {recent.map(({ id, status }) => (
            <View key={id} style={[styles.bar, status === 'no_show' && styles.missed]} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { maxWidth: '100%' },
  bar: { width: 9, height: 40, borderRadius: 5, backgroundColor: colors.primary },
  missed: { height: 9, backgroundColor: colors.outline },
}));
