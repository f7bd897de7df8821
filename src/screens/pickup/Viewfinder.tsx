import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';

const MAX_SIZE = 260;
const CORNERS_PATH = [
  'M3 60V33A30 30 0 0 1 33 3H60',
  'M200 3H227A30 30 0 0 1 257 33V60',
  'M257 200V227A30 30 0 0 1 227 257H200',
  'M60 257H33A30 30 0 0 1 3 227V200',
].join('');

interface ViewfinderProps {
  color: ColorName;
  children: ReactNode;
}

export function Viewfinder({ color, children }: ViewfinderProps): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.31);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 260 260" style={styles.corners} aria-hidden>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  corners: { position: 'absolute' },
});
