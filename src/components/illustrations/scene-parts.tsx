import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

/** Each value grows one faint layer of a card's shadow. SVG blur filters are slow on Android. */
const SHADOW_SPREADS = [0, 2, 4, 6, 8, 10, 12];

export interface SceneProps {
  size: number;
}

/** A square scene on a tinted disc with a dashed ring. `children` are drawn in a 340 by 340 box. */
export function SceneFrame({ size, children }: SceneProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 340 340" aria-hidden>
      <Circle cx={170} cy={170} r={165} fill={colors.primaryTint} />
      <Circle
        cx={170}
        cy={170}
        r={120}
        fill="none"
        stroke={colors.primarySoft}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

interface SceneCardProps {
  width: number;
  height: number;
  rotationDeg: number;
  /** Drawn from the card's top left corner. */
  children: ReactNode;
}

/** A tilted card in the middle of a scene. It is white in both themes, like a pass. */
export function SceneCard({ width, height, rotationDeg, children }: SceneCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(170 164) rotate(${rotationDeg}) translate(${-width / 2} ${-height / 2})`}
    >
      {SHADOW_SPREADS.map(spread => (
        <Rect
          key={spread}
          x={6 - spread}
          y={16 - spread}
          width={width - 12 + 2 * spread}
          height={height - 10 + 2 * spread}
          rx={20 + spread}
          fill={colors.ink}
          opacity={0.016}
        />
      ))}
      <Rect width={width} height={height} rx={20} fill={colors.white} />
      {children}
    </G>
  );
}

/** A gold disc centred on `x` and `y`. `outline` is a path in a 24 by 24 box. */
export function SceneBadge({
  x,
  y,
  outline,
}: {
  x: number;
  y: number;
  outline: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={30} fill={colors.gold} />
      <Path
        d={outline}
        transform="scale(1.35) translate(-12 -12)"
        fill="none"
        stroke={colors.ink}
        strokeWidth={1.9}
      />
    </G>
  );
}

export function SceneTick({ x, y }: { x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={12} fill={colors.successMark} />
      <Path d="M-5 0l3.5 3.5L5-3.5" fill="none" stroke={colors.white} strokeWidth={2.4} />
    </G>
  );
}
