import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

/** Darkens the camera preview around the viewfinder, so that white text stays legible on any scene. */
export function CameraVignette(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <RadialGradient id="vignette" cx="50%" cy="44%" r="62%">
          <Stop offset={0} stopColor={colors.outline} stopOpacity={0.3} />
          <Stop offset={0.4} stopColor={colors.ink} stopOpacity={0.72} />
          <Stop offset={1} stopColor={colors.black} stopOpacity={0.85} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#vignette)" />
    </Svg>
  );
}
