import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { type Tone, TONE_COLORS } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { RADII } from '../../themes/tokens';

interface DateTileProps {
  instant: number;
  /** The line above the day of the month. */
  caption?: 'weekday' | 'month';
  tone?: Tone;
  isLarge?: boolean;
}

/** A calendar day for the start of a row. Decorative: the row's text also gives the date. */
export function DateTile({
  instant,
  caption = 'month',
  tone = 'primary',
  isLarge,
}: DateTileProps): ReactElement {
  const { colors } = useTheme();
  const { formatInstant } = useFormatters();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1}>
        {formatInstant(instant, caption).toUpperCase()}
      </Text>
      <Text
        variant={isLarge ? 'display' : 'heading'}
        weight="bold"
        color={foreground}
        maxFontSizeMultiplier={1}
      >
        {formatInstant(instant, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  large: { width: 72, height: 76, borderRadius: RADII.card },
});
