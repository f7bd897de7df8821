import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 5, bottom: 5 }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.25}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.field - 4,
  },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
