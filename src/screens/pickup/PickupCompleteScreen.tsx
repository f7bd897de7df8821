import { getFullName } from '@kinlatch/domain/entities/participant';
import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Button } from '../../components/buttons/Button';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import type { ScreenProps } from '../../types/navigation';
import { PersonAvatar } from '../shared/PersonAvatar';
import { usePickupExit } from './usePickupExit';

const RETURN_DELAY_MS = 2500;

export function PickupCompleteScreen({ route }: ScreenProps<'PickupComplete'>): ReactElement {
  const { outcome, collectorName, participants } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatList } = useFormatters();
  const { returnsToScanner, exitPickup } = usePickupExit();
  const markScale = useSharedValue(0.4);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: markScale.get() }] }));
  const title = t('pickup.complete.title', {
    names: formatList(participants.map(({ firstName }) => firstName)),
    count: participants.length,
  });
  const subtitle = t('pickup.complete.releasedTo', { collectorName });
  useAnnouncement(`${title}. ${subtitle}`);

  useEffect(() => {
    haptics.playFeedback('success');
    markScale.set(withSpring(1, { duration: 300, dampingRatio: 0.6 }));
  }, [haptics, markScale]);

  useFocusEffect(
    useCallback(() => {
      if (!returnsToScanner || outcome !== 'released') {
        return undefined;
      }
      const timer = setTimeout(exitPickup, RETURN_DELAY_MS);
      return () => clearTimeout(timer);
    }, [returnsToScanner, outcome, exitPickup]),
  );

  return (
    <Screen
      background="successTint"
      header={<View />}
      footer={
        <Button
          icon={returnsToScanner ? ScanLine : undefined}
          label={t(returnsToScanner ? 'pickup.complete.next' : 'common.done')}
          onPress={exitPickup}
        />
      }
    >
      <Stack gap={20} align="center" justify="center" style={styles.content}>
        <Stack gap={0} align="center">
          <Row gap={8} justify="center" isWrapping>
            {participants.map((participant, index) => (
              <View key={index} style={styles.frame}>
                <PersonAvatar
                  name={getFullName(participant)}
                  photoId={participant.photoId}
                  size={participants.length > 2 ? 76 : 120}
                />
              </View>
            ))}
          </Row>
          <Animated.View style={[styles.mark, markStyle]}>
            <Icon icon={Check} color="successTint" size={34} strokeWidth={3} />
          </Animated.View>
        </Stack>
        <Stack gap={6}>
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text variant="heading" color="success" align="center" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        </Stack>
        <Text variant="secondary" color="muted" align="center" style={styles.note}>
          {t(`pickup.complete.${outcome}`)}
        </Text>
      </Stack>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  frame: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
  mark: {
    width: 72,
    height: 72,
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 5,
    borderColor: colors.successTint,
    backgroundColor: colors.success,
  },
  note: { maxWidth: 300 },
}));
