import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { RADII, SIZES } from '../../themes/tokens';
import { Icon } from '../media/Icon';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  /** Shows the unread dot. `label` must say so too. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  color,
  hasDot,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={2}
      style={[
        styles.button,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={color ?? foreground} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.compactButton,
    height: SIZES.compactButton,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerMark,
  },
}));
