import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../themes/theme';

/** Four modules of the 33 in a pickup token's symbol, as a fraction of the symbol with its quiet zone. */
const QUIET_ZONE_FRACTION = 4 / 41;

interface QrCodeProps {
  value: string;
  /** What a screen reader announces. */
  label: string;
  /** The side of the symbol with its quiet zone. */
  size: number;
}

/** Black on white in both themes. */
export function QrCode({ value, label, size }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding, borderRadius: padding, backgroundColor: colors.white }}
    >
      <QRCode
        value={value}
        size={size - 2 * padding}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}
