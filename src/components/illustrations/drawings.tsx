import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../themes/colors';

// Drawn in a 160 by 136 box. Shapes inherit the surface fill and brand outline from Illustration.

interface FaceProps {
  x: number;
  y: number;
  color: string;
  isAsleep?: boolean;
  scale?: number;
}

function Face({ x, y, color, isAsleep = false, scale = 1 }: FaceProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      stroke={color}
      fill="none"
      strokeWidth={3.5}
    >
      <Path d={isAsleep ? 'M-17 -5q5 5 10 0M7 -5q5 5 10 0' : 'M-10 -7v4M10 -7v4'} />
      <Path d="M-8 7q8 8 16 0" />
    </G>
  );
}

export const DRAWINGS = {
  calendar: ({ primary, text }) => (
    <>
      <Rect x={40} y={35} width={80} height={72} rx={14} />
      <Path d="M40 52v-3a14 14 0 0 1 14-14h52a14 14 0 0 1 14 14v3z" fill={primary} />
      <Path d="M60 27v13M100 27v13" stroke={text} strokeWidth={4} />
      <Face x={80} y={79} color={text} isAsleep />
    </>
  ),
  search: ({ text }) => (
    <>
      <Path d="M99 88l21 21" strokeWidth={11} />
      <Circle cx={74} cy={63} r={34} />
      <Path d="M64 54v4M84 54v4M67 75q7-4 14 0" stroke={text} strokeWidth={3.5} fill="none" />
    </>
  ),
  children: ({ primary, primarySoft, text }) => (
    <>
      <Path d="M36 112v-6a26 26 0 0 1 52 0v6z" fill={primary} />
      <Circle cx={62} cy={54} r={22} />
      <Path d="M62 32q-1-9 8-9" fill="none" />
      <Face x={62} y={54} color={text} scale={0.8} />
      <Path d="M86 112v-2a19 19 0 0 1 38 0v2z" fill={primarySoft} />
      <Circle cx={105} cy={71} r={16} />
      <Face x={105} y={71} color={text} scale={0.6} />
    </>
  ),
  team: ({ primary, primarySoft, text }) => (
    <>
      <Path d="M28 104v-3a18 18 0 0 1 36 0v3zM96 104v-3a18 18 0 0 1 36 0v3z" fill={primarySoft} />
      <Circle cx={46} cy={66} r={13} />
      <Circle cx={114} cy={66} r={13} />
      <Path d="M54 110v-7a26 26 0 0 1 52 0v7z" fill={primary} />
      <Circle cx={80} cy={52} r={21} />
      <Face x={80} y={52} color={text} scale={0.75} />
    </>
  ),
  bell: ({ primary, text }) => (
    <>
      <Circle cx={80} cy={102} r={10} fill={primary} />
      <Path d="M80 22v8" strokeWidth={6} />
      <Path d="M50 60a30 30 0 0 1 60 0c0 20 5 26 10 32a4 4 0 0 1-3 7H43a4 4 0 0 1-3-7c5-6 10-12 10-32z" />
      <Face x={80} y={67} color={text} isAsleep />
    </>
  ),
  envelope: ({ primary, primarySoft, text }) => (
    <>
      <Path d="M36 62l44-30 44 30v30H36z" fill={primary} />
      <Rect x={50} y={26} width={60} height={66} rx={9} />
      <Face x={80} y={51} color={text} scale={0.9} />
      <Path d="M36 62l44 26 44-26v36a11 11 0 0 1-11 11H47a11 11 0 0 1-11-11z" fill={primarySoft} />
    </>
  ),
  chart: ({ primary, primarySoft }) => (
    <>
      <Rect x={36} y={32} width={88} height={76} rx={14} />
      <G stroke="none" fill={primarySoft}>
        <Rect x={51} y={74} width={15} height={21} rx={5} />
        <Rect x={72.5} y={61} width={15} height={34} rx={5} />
        <Rect x={94} y={46} width={15} height={49} rx={5} fill={primary} />
      </G>
    </>
  ),
  clipboard: ({ primary, primarySoft }) => (
    <>
      <Rect x={46} y={29} width={68} height={84} rx={13} />
      <Rect x={65} y={22} width={30} height={14} rx={6} fill={primary} />
      <Path d="M58 56l4 4 7-8M58 76l4 4 7-8M58 96l4 4 7-8" fill="none" />
      <Path d="M79 56h23M79 76h23M79 96h14" stroke={primarySoft} strokeWidth={5} />
    </>
  ),
  shield: ({ primary, onPrimary }) => (
    <>
      <Path d="M80 22c11 8 22 11 36 12v30c0 25-15 41-36 50-21-9-36-25-36-50V34c14-1 25-4 36-12z" />
      <Circle cx={80} cy={66} r={19} fill={primary} />
      <Path d="M71 66l7 7 12-13" stroke={onPrimary} strokeWidth={4} fill="none" />
    </>
  ),
  cloud: ({ text }) => (
    <>
      <Path d="M54 100a22 22 0 0 1-5-43 31 31 0 0 1 61-3 23 23 0 0 1-1 46z" />
      <Face x={80} y={71} color={text} isAsleep />
    </>
  ),
  camera: ({ primary, surface }) => (
    <>
      <Path d="M62 44l5-11h26l5 11z" fill={primary} />
      <Rect x={35} y={43} width={90} height={62} rx={14} />
      <Circle cx={80} cy={74} r={18} fill={primary} />
      <Circle cx={74} cy={68} r={5} fill={surface} stroke="none" />
    </>
  ),
  location: ({ primarySoft, text }) => (
    <>
      <Path d="M58 113h44" stroke={primarySoft} strokeWidth={7} />
      <Path d="M80 111C60 93 47 76 47 57a33 33 0 0 1 66 0c0 19-13 36-33 54z" />
      <Face x={80} y={58} color={text} />
    </>
  ),
  blocks: ({ primary, primarySoft, onPrimary, text }) => (
    <>
      <Rect x={38} y={70} width={39} height={39} rx={9} fill={primary} />
      <Circle cx={57.5} cy={89.5} r={8} stroke={onPrimary} fill="none" />
      <Rect x={83} y={70} width={39} height={39} rx={9} fill={primarySoft} />
      <Path d="M102.5 81l9 16h-18z" />
      <Rect x={60} y={25} width={40} height={39} rx={9} />
      <Face x={80} y={44} color={text} scale={0.7} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;

export type IllustrationName = keyof typeof DRAWINGS;
