import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

const STOPS = [
  { offset: 0, opacity: 0.85 },
  { offset: 0.14, opacity: 0.6 },
  { offset: 0.32, opacity: 0 },
  { offset: 0.5, opacity: 0 },
  { offset: 0.66, opacity: 0.6 },
  { offset: 1, opacity: 0.9 },
];

/** Darkens the camera preview above and below the viewfinder, so that white text is legible on any scene. */
export function CameraShade(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id="cameraShade" x1={0} y1={0} x2={0} y2={1}>
          {STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={colors.black} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraShade)" />
    </Svg>
  );
}
