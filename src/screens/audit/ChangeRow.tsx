import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';

const SIDES = ['before', 'after'] as const;

interface ChangeRowProps {
  label: string;
  before: string;
  after: string;
}

export function ChangeRow({ label, ...values }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideTexts = SIDES.map(side => `${t(`audit.detail.${side}`)}: ${values[side]}`);
  return (
    <Stack
      accessible
      role="group"
      aria-label={[label, ...sideTexts].join('. ')}
      gap={8}
      style={styles.row}
    >
      <Text weight="semibold" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Row gap={8} align="stretch" isWrapping>
        {SIDES.map(side => (
          <View key={side} style={[styles.side, styles[side]]}>
            <Text
              variant="caption"
              color={side === 'after' ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.5}
            >
              {t(`audit.detail.${side}`)}
            </Text>
            <Text maxFontSizeMultiplier={1.5}>{values[side]}</Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.card, paddingTop: SPACING.gap, paddingBottom: SPACING.card },
  side: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  before: { backgroundColor: colors.field },
  after: { backgroundColor: colors.primaryTint },
}));
