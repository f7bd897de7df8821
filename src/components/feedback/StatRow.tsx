import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

export interface Stat {
  label: string;
  value: number | string;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row gap={8} align="flex-start" isWrapping>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="display" color={color} style={styles.value}>
            {value}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  // Keeps two long figures from reading as one.
  value: { paddingRight: 8 },
});
