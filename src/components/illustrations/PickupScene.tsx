import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { FONTS } from '../../themes/tokens';
import { Portrait } from './Portrait';
import { SceneBadge, SceneCard, SceneFrame, type SceneProps } from './scene-parts';

const SHIELD_OUTLINE =
  'M12 2c2.3 1.8 5 3 8 3v8c0 5-3.5 7.5-8 9-4.5-1.5-8-4-8-9V5c3 0 5.7-1.2 8-3zM9 12l2 2 4-4';

/** A QR code of the word "Kinlatch". Each number is one row, and each of its bits is one module. */
const QR_ROWS = [
  0x1fd9957f, 0x10577a41, 0x175dc75d, 0x1744485d, 0x174ef05d, 0x10489141, 0x1fd5557f, 0x001dda00,
  0x14866ac5, 0x1626783f, 0x1708994b, 0x1242392f, 0x039bbcf8, 0x11911d80, 0x14f7764c, 0x0bbdd104,
  0x096663c8, 0x122679a4, 0x17089ae3, 0x1a422f00, 0x0bfba37f, 0x01111b00, 0x115f617f, 0x031dd841,
  0x0bf66a5d, 0x0476605d, 0x1e60915d, 0x010a2241, 0x165bb57f,
];

const QR_PATH = QR_ROWS.flatMap((row, y) =>
  QR_ROWS.map((_, x) => ((row >> x) & 1 ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

/** A pickup pass between a mother and her daughter. */
export function PickupScene({ size }: SceneProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SceneFrame size={size}>
      <SceneCard width={168} height={188} rotationDeg={-5}>
        <Path
          d={QR_PATH}
          fill={colors.ink}
          transform={`translate(24 18) scale(${120 / QR_ROWS.length})`}
        />
        <Text
          x={84}
          y={169}
          fill={colors.ink}
          fontFamily={FONTS.bold}
          fontSize={22}
          textAnchor="middle"
        >
          482 917
        </Text>
      </SceneCard>
      <SceneBadge x={275} y={63} outline={SHIELD_OUTLINE} />
      <Portrait person="mother" x={52} y={80} radius={46} />
      <Portrait person="daughter" x={288} y={272} radius={46} />
    </SceneFrame>
  );
}
