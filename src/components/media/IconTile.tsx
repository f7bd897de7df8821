import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc, for the start of a row. */
export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
