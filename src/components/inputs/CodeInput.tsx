import type { ReactElement, Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { FONTS, RADII } from '../../themes/tokens';

export type CodeInputRef = OtpInputRef;

interface CodeInputProps {
  label: string;
  onFilled: (code: string) => void;
  /** Lets the system offer an emailed code. A pickup PIN must never be autofilled. */
  allowsAutofill: boolean;
  ref?: Ref<CodeInputRef>;
}

/** Six-cell entry for the sign-in code and the pickup PIN. */
export function CodeInput({ label, onFilled, allowsAutofill, ref }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={6}
      type="numeric"
      focusColor={colors.primary}
      hideStick
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': label,
        autoComplete: allowsAutofill ? 'one-time-code' : 'off',
        textContentType: allowsAutofill ? 'oneTimeCode' : 'none',
      }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: 8 },
  cell: {
    flex: 1,
    width: 'auto',
    height: 60,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focusedCell: { backgroundColor: colors.surface },
  digit: { fontFamily: FONTS.bold, fontSize: 26, color: colors.text },
}));
