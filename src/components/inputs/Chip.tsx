import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

const VERTICAL_HIT_SLOP = 6;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected = false,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways through the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    minWidth: 48,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  rowContent: { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: VERTICAL_HIT_SLOP },
}));
