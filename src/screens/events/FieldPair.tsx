import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../components/layout/Stack';

const MIN_FIELD_WIDTH = 160;

/** Two fields side by side, or stacked on a narrow screen and at a large text size. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, child => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
