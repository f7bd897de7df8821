import type { QrPayload } from '@kinlatch/domain/rules/qr-payload';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text } from '../../components/text/Text';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { PayloadQrCode } from './PayloadQrCode';

interface QrCardProps {
  payload: QrPayload;
  caption: string;
  headline: string;
  hint: string;
  onPress: () => void;
}

/** The card in the brand colour that leads My children. */
export function QrCard({ payload, caption, headline, hint, onPress }: QrCardProps): ReactElement {
  const styles = useStyles();
  const isPin = payload.kind === 'pickup';
  return (
    <Touchable label={[caption, headline, hint].join(', ')} onPress={onPress} style={styles.card}>
      <PayloadQrCode payload={payload} size={86} />
      <Stack gap={0} isFlexible>
        <Text variant="secondary" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
        <Text
          variant={isPin ? 'display' : 'heading'}
          weight="bold"
          color="onPrimary"
          maxFontSizeMultiplier={isPin ? 1 : 1.3}
          style={isPin && styles.pin}
        >
          {headline}
        </Text>
        <Text variant="secondary" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {hint}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} color="onPrimary" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.card,
    paddingRight: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  pin: { letterSpacing: 2 },
}));
