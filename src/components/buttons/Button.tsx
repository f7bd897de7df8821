import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { RADII, SIZES } from '../../themes/tokens';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'field', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerTinted: { background: 'dangerTint', foreground: 'danger' },
  /** For a coloured or dark screen. */
  overlay: { background: 'overlay', foreground: 'white' },
  plain: { background: 'transparent', foreground: 'primary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shares a wrapping Row equally with its siblings. */
  isFlexible?: boolean;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      hitSlop={isCompact ? 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondary' : 'heading'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    minWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    maxWidth: '100%',
  },
  compact: {
    minHeight: SIZES.compactButton,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  flexible: { flexGrow: 1, minWidth: '45%' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
