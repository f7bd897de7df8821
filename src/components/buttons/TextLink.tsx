import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { SIZES } from '../../themes/tokens';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export interface LinkAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** An inline text action. Negative margins give it a full touch target without moving its neighbours. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
}: LinkAction & { color?: ColorName }): ReactElement {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant="secondary" weight="semibold" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    padding: 12,
    margin: -12,
    justifyContent: 'center',
  },
});
