import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { SPACING } from '../../themes/tokens';

/** A label and its value, which moves under the label when the row is narrow. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap={4}
      justify="space-between"
      isWrapping
      style={styles.row}
    >
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5} style={styles.text}>
        {label}
      </Text>
      <Text weight="medium" maxFontSizeMultiplier={1.5} style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card, paddingVertical: 13 },
  text: { maxWidth: '100%' },
});
