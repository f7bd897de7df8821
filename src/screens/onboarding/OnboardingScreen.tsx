import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { CheckInScene } from '../../components/illustrations/CheckInScene';
import { Logo } from '../../components/illustrations/Logo';
import { PickupScene } from '../../components/illustrations/PickupScene';
import { TeamScene } from '../../components/illustrations/TeamScene';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { HAS_SEEN_ONBOARDING_KEY } from '../../services/storage/device-keys';
import { SIZES, SPACING } from '../../themes/tokens';
import type { ScreenProps } from '../../types/navigation';
import { CardPager } from './CardPager';
import { PageDots } from './PageDots';

/** The safe areas, header, text and footer together. The scene takes what is left. */
const RESERVED_HEIGHT = 440;
const MIN_SCENE_SIZE = 160;
const MAX_SCENE_SIZE = 440;

const CARDS = [
  { name: 'checkIn', Scene: CheckInScene },
  { name: 'pickup', Scene: PickupScene },
  { name: 'team', Scene: TeamScene },
] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const [, setHasSeenOnboarding] = useStoredValue(HAS_SEEN_ONBOARDING_KEY);
  const [index, setIndex] = useState(0);
  const isLastCard = index === CARDS.length - 1;
  const pageWidth = Math.min(width, SIZES.maxContentWidth);
  const sceneSize = Math.min(
    Math.max(height - RESERVED_HEIGHT * fontScale, MIN_SCENE_SIZE),
    pageWidth - 2 * SPACING.gutter,
    MAX_SCENE_SIZE,
  );
  const titles = CARDS.map(({ name }) => t(`onboarding.cards.${name}.title`));
  useAnnouncement(titles[index]);

  function finishOnboarding(): void {
    setHasSeenOnboarding(true);
    navigation.replace('SignIn');
  }

  return (
    <Screen
      background="surface"
      header={
        <Row style={styles.header}>
          <Logo size={36} />
          <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.appName}>
            {t('onboarding.appName')}
          </Text>
          {!isLastCard && <TextLink label={t('onboarding.skip')} onPress={finishOnboarding} />}
        </Row>
      }
      footer={
        <>
          <PageDots index={index} pageCount={CARDS.length} />
          <Button
            label={t(isLastCard ? 'onboarding.start' : 'onboarding.next')}
            onPress={isLastCard ? finishOnboarding : () => setIndex(index + 1)}
          />
        </>
      }
    >
      <CardPager index={index} onIndexChange={setIndex} pageWidth={pageWidth}>
        {CARDS.map(({ name, Scene }, cardIndex) => (
          <Stack key={name} gap={sceneSize / 10} align="center">
            <Scene size={sceneSize} />
            <Stack gap={10} style={styles.text}>
              <Text role="heading" variant="display" align="center">
                {titles[cardIndex]}
              </Text>
              <Text color="muted" align="center">
                {t(`onboarding.cards.${name}.message`)}
              </Text>
            </Stack>
          </Stack>
        ))}
      </CardPager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.compactButton },
  appName: { flex: 1 },
  text: { width: '100%', maxWidth: 330 },
});
