import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/media/Icon';
import { Text, type TextProps } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';

/** The sample is a picture, so its text does not scale. */
const LABEL_PROPS: TextProps = { variant: 'caption', weight: 'semibold', maxFontSizeMultiplier: 1 };

/** A miniature of the app in the enclosing theme. */
export function BrandSample({ name, logo }: { name: string; logo: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap={8} isFlexible style={styles.sample}>
      <Row gap={8}>
        {logo}
        <Text {...LABEL_PROPS} weight="bold" numberOfLines={2} style={styles.label}>
          {name}
        </Text>
      </Row>
      <Row gap={8} style={styles.pass}>
        <Icon icon={QrCode} color="onPrimary" size={28} />
        <Text {...LABEL_PROPS} color="onPrimary" style={styles.label}>
          {t('settings.branding.previewPass')}
        </Text>
      </Row>
      <Row gap={4} justify="center" style={styles.button}>
        <Icon icon={Check} color="primary" size={14} strokeWidth={2.5} />
        <Text {...LABEL_PROPS} color="primary">
          {t('settings.branding.previewButton')}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sample: {
    padding: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
  pass: { padding: 10, borderRadius: RADII.field, backgroundColor: colors.primary },
  button: { paddingVertical: 8, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
}));
