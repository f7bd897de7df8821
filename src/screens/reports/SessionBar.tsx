import type { ReportSession } from '@kinlatch/domain/entities/reports';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';

const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 8;
export const CHART_TEXT_SCALE = 1.15;

interface SessionBarProps {
  session: ReportSession;
  slotWidth: number;
  heightPerCheckIn: number;
  isLatest: boolean;
  showsDate: boolean;
}

export const SessionBar = memo(function SessionBar({
  session: { eventId, eventName, startsAt, checkInCount },
  slotWidth,
  heightPerCheckIn,
  isLatest,
  showsDate,
}: SessionBarProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatInstant } = useFormatters();
  const { colors } = useTheme();
  const width = Math.min(Math.round(slotWidth * 0.7), MAX_BAR_WIDTH);
  const height = Math.max(Math.round(checkInCount * heightPerCheckIn), MIN_BAR_HEIGHT);
  const label = [
    eventName,
    formatInstant(startsAt, 'dateWithYear'),
    t('reports.checkInCount', { count: checkInCount }),
  ].join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => navigate('EventDetail', { eventId })}
      style={[styles.slot, { width: slotWidth }]}
    >
      <Text
        variant="caption"
        color={isLatest ? 'text' : 'muted'}
        maxFontSizeMultiplier={CHART_TEXT_SCALE}
      >
        {checkInCount}
      </Text>
      <Svg width={width} height={height} aria-hidden>
        <Rect
          width={width}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isLatest ? colors.primary : colors.primarySoft}
        />
      </Svg>
      {showsDate && (
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatInstant(startsAt, 'shortDate')}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
});
