import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { Row, Stack } from '../layout/Stack';
import { ListGroup } from '../lists/ListGroup';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = RADII.pill,
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.border }}
    />
  );
}

/** Pulses SkeletonBlocks that are arranged in the shape of the content to come. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <Stack gap={8} isFlexible>
              <SkeletonBlock width={index % 2 ? '45%' : '60%'} height={14} />
              <SkeletonBlock width="35%" height={10} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.gap },
  row: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
