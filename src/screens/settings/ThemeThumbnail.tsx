import { type ReactElement, useMemo } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useSession } from '../../hooks/useSession';
import type { ThemePreference } from '../../services/storage/device-keys';
import { createColors } from '../../themes/colors';

function ScreenSketch({ isDark }: { isDark: boolean }): ReactElement {
  const { brandColor } = useSession().organisation;
  const colors = useMemo(() => createColors(brandColor, isDark), [brandColor, isDark]);
  return (
    <G>
      <Rect width={96} height={68} fill={isDark ? colors.background : colors.field} />
      <Rect x={10} y={10} width={76} height={28} rx={8} fill={colors.raised} />
      <Circle cx={24} cy={24} r={7} fill={colors.primarySoft} />
      <Rect x={37} y={18} width={38} height={4} rx={2} fill={colors.text} />
      <Rect x={37} y={26} width={24} height={4} rx={2} fill={colors.outline} />
      <Rect x={10} y={45} width={76} height={13} rx={6.5} fill={colors.primary} />
    </G>
  );
}

/** A miniature screen in a theme. `system` is split diagonally between light and dark. */
export function ThemeThumbnail({ preference }: { preference: ThemePreference }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 68" preserveAspectRatio="none" aria-hidden>
      <ScreenSketch isDark={preference === 'dark'} />
      {preference === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Path d="M60 0h36v68H36z" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <ScreenSketch isDark />
          </G>
        </>
      )}
    </Svg>
  );
}
