import { Children, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../themes/tokens';

const SLIDE_DURATION_MS = 240;
const SWIPE_DISTANCE = 70;
/** A release counts as if the finger kept its velocity for this long. */
const VELOCITY_PROJECTION_SECONDS = 0.12;

interface CardPagerProps {
  index: number;
  onIndexChange: (index: number) => void;
  pageWidth: number;
  children: ReactNode;
}

/** Shows one child at a time, edge to edge, and moves to its neighbour on a horizontal swipe. */
export function CardPager({
  index,
  onIndexChange,
  pageWidth,
  children,
}: CardPagerProps): ReactElement {
  const pageCount = Children.count(children);
  // In pages, so that a change of `pageWidth` keeps the current page in view.
  const position = useSharedValue(index);
  useEffect(
    () => position.set(withTiming(index, { duration: SLIDE_DURATION_MS })),
    [position, index],
  );
  const clampPosition = (value: number): number => Math.min(Math.max(value, 0), pageCount - 1);

  const swipeGesture = Gesture.Pan()
    .withTestId('card-pager')
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => position.set(clampPosition(index - translationX / pageWidth)))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const step = Math.abs(distance) < SWIPE_DISTANCE ? 0 : -Math.sign(distance);
      const nextIndex = clampPosition(index + step);
      position.set(withTiming(nextIndex, { duration: SLIDE_DURATION_MS }));
      onIndexChange(nextIndex);
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.track, { width: pageWidth * pageCount }, slideStyle]}>
          {Children.map(children, (child, childIndex) => (
            <View aria-hidden={childIndex !== index} style={[styles.page, { width: pageWidth }]}>
              {child}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, overflow: 'hidden', marginHorizontal: -SPACING.gutter },
  track: { flexGrow: 1, flexDirection: 'row' },
  page: { justifyContent: 'center', paddingHorizontal: SPACING.gutter },
});
