import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Outline,
  color = 'text',
  size = 22,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Outline color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
