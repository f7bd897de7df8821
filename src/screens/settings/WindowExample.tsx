import { getCheckInOpensAt, getCodeExpiresAt } from '@kinlatch/domain/rules/event-schedule';
import { getCalendarDate, getInstant } from '@kinlatch/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Row } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';

/** Shows what the check-in window and the code expiry mean for a morning event. */
export function WindowExample(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatTimeRange, formatRelativeDay } = useFormatters();
  const { timezone, settings } = useSession().organisation;
  const today = useToday();
  const startsAt = getInstant(today, '09:30', timezone);
  const endsAt = getInstant(today, '11:30', timezone);
  const opensAt = getCheckInOpensAt({ startsAt }, settings);
  const expiresAt = getCodeExpiresAt(opensAt, { endsAt }, settings);
  const expiryDay = getCalendarDate(expiresAt, timezone) !== today && formatRelativeDay(expiresAt);
  const phases = [
    { name: 'opens', color: 'warningMark', value: startsAt - opensAt, time: formatTime(opensAt) },
    {
      name: 'event',
      color: 'successMark',
      value: endsAt - startsAt,
      time: formatTimeRange(startsAt, endsAt),
    },
    {
      name: 'expires',
      color: 'infoMark',
      value: expiresAt - endsAt,
      time: joinDetails(expiryDay, formatTime(expiresAt)),
    },
  ] as const;
  const title = t('settings.organisation.example.title');

  return (
    <Card gap={10}>
      <Text weight="semibold" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <ProgressBar label={title} total={expiresAt - opensAt} segments={[...phases]} />
      {phases.map(({ name, color, time }) => (
        <Row key={name} gap={8}>
          <View style={[styles.mark, { backgroundColor: colors[color] }]} />
          <Row gap={0} justify="space-between" isFlexible isWrapping style={styles.phase}>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
              {t(`settings.organisation.example.${name}`)}
            </Text>
            <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1.5}>
              {time}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { width: 10, height: 10, borderRadius: RADII.pill },
  phase: { columnGap: 8 },
});
