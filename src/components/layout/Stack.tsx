import type { ReactElement } from 'react';
import { type FlexAlignType, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../themes/tokens';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = SPACING.gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Stack align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
