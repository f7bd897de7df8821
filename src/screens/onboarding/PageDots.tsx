import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';

export function PageDots({ index, pageCount }: { index: number; pageCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('onboarding.position', { position: index + 1, total: pageCount })}
      gap={6}
      justify="center"
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.current]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginBottom: 14 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.border },
  current: { width: 24, backgroundColor: colors.primary },
}));
