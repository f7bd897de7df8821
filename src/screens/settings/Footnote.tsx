import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/text/Text';

/** An explanation under a group of settings. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="muted" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 4 } });
