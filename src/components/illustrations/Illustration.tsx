import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { DRAWINGS, type IllustrationName } from './drawings';

/** A drawing in the brand colour on a tinted disc. */
export function Illustration({
  name,
  width = 160,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.85} viewBox="0 0 160 136" aria-hidden>
      <Circle cx={80} cy={68} r={62} fill={colors.primaryTint} />
      <Circle cx={124} cy={30} r={17} fill={colors.gold} />
      <G
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name](colors)}
      </G>
    </Svg>
  );
}
