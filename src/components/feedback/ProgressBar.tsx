import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { RADII } from '../../themes/tokens';

interface ProgressBarProps {
  /** The bar's meaning in words. */
  label: string;
  total: number;
  segments: { value: number; color: ColorName }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const remainder = total - segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flexGrow: value, backgroundColor: colors[color] }} />
        ))}
      {remainder > 0 && <View style={{ flexGrow: remainder }} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.field,
  },
}));
