import type { VerificationReasonCode } from '@kinlatch/domain/contracts/pickup-verification';
import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TicketX from 'lucide-react-native/icons/ticket-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import type { ScreenProps } from '../../types/navigation';
import { RefusalActions } from './RefusalActions';
import { useIsShortWindow } from './useIsShortWindow';
import { useRefusalText } from './useRefusalText';

const REFUSAL_ICONS: Record<VerificationReasonCode, LucideIcon> = {
  not_authorised: ShieldX,
  code_used: TicketX,
  code_locked: LockKeyhole,
  code_expired: TimerOff,
  already_released: UserCheck,
};

export function PickupRefusedScreen({ route }: ScreenProps<'PickupRefused'>): ReactElement {
  const { refusal } = route.params;
  const styles = useStyles();
  const { haptics } = useServices();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const isShortWindow = useIsShortWindow();
  const { title, message } = useRefusalText(refusal);
  useAnnouncement(`${title}. ${message}`);
  useEffect(() => haptics.playFeedback('error'), [haptics]);

  return (
    <Screen background="refusal" headerColor="white" backIcon="close" layout="fixed">
      <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.fill}>
        <Stack align="center" style={[styles.fill, styles.explanation]}>
          <View style={!isShortWindow && styles.disc}>
            <Icon
              icon={REFUSAL_ICONS[refusal.reasonCode]}
              color="white"
              size={isShortWindow ? 56 : 68}
            />
          </View>
          <Text
            role="heading"
            variant="display"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={!isShortWindow && styles.title}
          >
            {title}
          </Text>
          <Text
            variant="heading"
            weight="regular"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {message}
          </Text>
        </Stack>
        <Stack style={[styles.panel, { paddingBottom }]}>
          <RefusalActions refusal={refusal} />
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { marginHorizontal: -SPACING.gutter },
  fill: { flexGrow: 1 },
  explanation: { paddingHorizontal: 28, paddingBottom: SPACING.gutter },
  disc: {
    width: 128,
    height: 128,
    marginTop: SPACING.card,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
  title: { fontSize: 34, lineHeight: 40 },
  panel: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
