import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

export function Logo({ size = 60 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={DEFAULT_BRAND_COLOR} />
      <Path
        d="M27 76V47a23 23 0 0 1 46 0v29"
        fill="none"
        stroke={colors.white}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={50} cy={50} r={8} fill={colors.gold} />
      <Path d="M39 80v-7a11 11 0 0 1 22 0v7z" fill={colors.gold} />
    </Svg>
  );
}
