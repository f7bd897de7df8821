import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { Portrait } from './Portrait';
import { SceneBadge, SceneCard, SceneFrame, type SceneProps, SceneTick } from './scene-parts';

const BELL_OUTLINE = 'M6 8a6 6 0 0 1 12 0c0 6 2.5 8 3 9H3c.5-1 3-3 3-9zM10 21q2 1.6 4 0';
const COLUMN_COUNT = 4;
const CONFIRMED_DAY_INDEXES = [1, 4, 7, 10];

const DAYS = Array.from({ length: 12 }, (_, index) => ({
  x: 33 + (index % COLUMN_COUNT) * 40,
  y: 68 + Math.floor(index / COLUMN_COUNT) * 36,
  isConfirmed: CONFIRMED_DAY_INDEXES.includes(index),
}));

/** A calendar of confirmed duties, with the team around it. */
export function TeamScene({ size }: SceneProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SceneFrame size={size}>
      <SceneCard width={186} height={172} rotationDeg={-3}>
        <Path d="M0 40V20A20 20 0 0 1 20 0h146a20 20 0 0 1 20 20v20z" fill={DEFAULT_BRAND_COLOR} />
        <Path d="M53-9v24M133-9v24" stroke={colors.gold} strokeWidth={9} />
        {DAYS.map(({ x, y, isConfirmed }, index) =>
          isConfirmed ? (
            <SceneTick key={index} x={x} y={y} />
          ) : (
            <Circle key={index} cx={x} cy={y} r={12} fill={colors.ink} opacity={0.08} />
          ),
        )}
      </SceneCard>
      <SceneBadge x={278} y={66} outline={BELL_OUTLINE} />
      <Portrait person="volunteer" x={72} y={268} radius={38} />
      <Portrait person="mother" x={268} y={268} radius={38} />
      <Portrait person="leader" x={170} y={286} radius={48} />
      <Portrait person="son" x={50} y={78} radius={32} />
    </SceneFrame>
  );
}
