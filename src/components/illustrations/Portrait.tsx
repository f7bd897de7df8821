import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

// Drawn in a 100 by 100 box.

const FEATURE_COLOR = '#231A16';
const FRINGE = 'M27 44a23 24 0 0 1 46 0c-8-1-18-5-23-11-5 6-15 10-23 11z';
const SIDE_PARTING = 'M28 43a22 24 0 0 1 44 0l-5-9c-10 3-24 3-33 0z';

const HAIR_STYLES = {
  short: { front: SIDE_PARTING, back: null },
  long: { front: FRINGE, back: <Path d="M24 72V45a26 26 0 0 1 52 0v27q0 4-4 4H28q-4 0-4-4z" /> },
  buns: {
    front: FRINGE,
    back: (
      <>
        <Circle cx={27} cy={26} r={10} />
        <Circle cx={73} cy={26} r={10} />
      </>
    ),
  },
  curly: {
    front: SIDE_PARTING,
    back: (
      <Path d="M28 46a10 10 0 0 1-1-19 11 11 0 0 1 16-12 11 11 0 0 1 16 1 11 11 0 0 1 15 11 10 10 0 0 1-2 19z" />
    ),
  },
};

const PEOPLE = {
  mother: { style: 'long', hair: '#231A16', skin: '#A96B42', shirt: '#1B7A43', disc: '#D5F0DC' },
  daughter: { style: 'buns', hair: '#2E1C14', skin: '#B97A4F', shirt: '#F0705A', disc: '#FFE2C2' },
  son: { style: 'short', hair: '#231A16', skin: '#B97A4F', shirt: '#3B76D1', disc: '#D6E7FF' },
  toddler: { style: 'long', hair: '#3B2619', skin: '#D9A273', shirt: '#8A5CD6', disc: '#E9DDFF' },
  leader: { style: 'curly', hair: '#14161C', skin: '#96603A', shirt: '#C2456B', disc: '#D3F0EE' },
  volunteer: {
    style: 'short',
    hair: '#A8642A',
    skin: '#F7D4B8',
    shirt: '#2A9D8F',
    disc: '#FFF0B8',
  },
} as const;

export interface PortraitProps {
  person: keyof typeof PEOPLE;
  /** The centre, in the units of the enclosing Svg. */
  x: number;
  y: number;
  radius: number;
}

/** A drawn face on a ringed disc. */
export function Portrait({ person, x, y, radius }: PortraitProps): ReactElement {
  const { colors } = useTheme();
  const { style, hair, skin, shirt, disc } = PEOPLE[person];
  return (
    <G transform={`translate(${x - radius} ${y - radius}) scale(${radius / 50})`}>
      <Circle cx={50} cy={50} r={55} fill={colors.white} />
      <Circle cx={50} cy={50} r={50} fill={disc} />
      <G fill={hair}>{HAIR_STYLES[style].back}</G>
      <Path d="M19 89.2C25 80 36 76 50 76s25 4 31 13.2a50 50 0 0 1-62 0z" fill={shirt} />
      <G fill={skin}>
        <Rect x={43} y={62} width={14} height={19} rx={7} />
        <Ellipse cx={50} cy={47} rx={21} ry={23} />
        <Circle cx={29} cy={49} r={4} />
        <Circle cx={71} cy={49} r={4} />
      </G>
      <Path d={HAIR_STYLES[style].front} fill={hair} />
      <G fill="#F0705A" opacity={0.3}>
        <Circle cx={37} cy={55} r={3.6} />
        <Circle cx={63} cy={55} r={3.6} />
      </G>
      <Circle cx={42} cy={48} r={2.4} fill={FEATURE_COLOR} />
      <Circle cx={58} cy={48} r={2.4} fill={FEATURE_COLOR} />
      <Path
        d="M43 57q7 6 14 0"
        fill="none"
        stroke={FEATURE_COLOR}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </G>
  );
}
