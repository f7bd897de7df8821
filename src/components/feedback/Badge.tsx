import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONE_COLORS } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { Row } from '../layout/Stack';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 14, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
