import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { type Tone, TONE_COLORS } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';

export interface StatusCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The state of a pickup that can change while it is on screen. Each new title is announced. */
export function StatusCard({ tone, icon, title, message }: StatusCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <Stack gap={6} align="center" style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.disc}>
        <Icon icon={icon} color={foreground} size={30} />
      </View>
      <Text role="heading" variant="title" color={foreground} align="center">
        {title}
      </Text>
      <Text variant="secondary" color={foreground} align="center" maxFontSizeMultiplier={1.6}>
        {message}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.gutter, borderRadius: RADII.card },
  disc: { padding: 15, marginBottom: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
