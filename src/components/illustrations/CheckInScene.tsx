import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { Portrait } from './Portrait';
import { SceneBadge, SceneCard, SceneFrame, type SceneProps, SceneTick } from './scene-parts';

const LIGHTNING_OUTLINE = 'M13 2L4 14h7.5L11 22l9-12h-7.5z';

const ROWS = [
  { person: 'daughter', nameWidth: 62 },
  { person: 'son', nameWidth: 48 },
  { person: 'toddler', nameWidth: 56 },
] as const;

/** Three siblings ticked off on one card, between their mother and a volunteer. */
export function CheckInScene({ size }: SceneProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SceneFrame size={size}>
      <SceneCard width={184} height={214} rotationDeg={4}>
        {ROWS.map(({ person, nameWidth }, index) => (
          <G key={person} transform={`translate(0 ${36 + index * 48})`}>
            <Portrait person={person} x={35} y={0} radius={20} />
            <Rect x={64} y={-10} width={nameWidth} height={8} rx={4} fill={colors.ink} />
            <Rect x={64} y={4} width={36} height={6} rx={3} fill={colors.ink} opacity={0.18} />
            <SceneTick x={156} y={0} />
          </G>
        ))}
        <Rect x={16} y={164} width={152} height={34} rx={17} fill={DEFAULT_BRAND_COLOR} />
        <Path d="M84 181l6 6 11-12" fill="none" stroke={colors.white} strokeWidth={3} />
      </SceneCard>
      <SceneBadge x={282} y={52} outline={LIGHTNING_OUTLINE} />
      <Portrait person="mother" x={48} y={252} radius={42} />
      <Portrait person="volunteer" x={284} y={278} radius={38} />
    </SceneFrame>
  );
}
