import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

const THUMB_SIZE = 52;
const TRACK_PADDING = 6;
/** The share of the track that the thumb must have covered when it is let go. */
const CONFIRMATION_THRESHOLD = 0.75;
const SETTLE_TIMING = { duration: 140 };

interface ConfirmationSliderProps {
  label: string;
  /** Names the result, since a screen reader activates the slider without sliding. */
  accessibilityLabel: string;
  /** The slider is busy until the promise settles. */
  onConfirm: () => Promise<void>;
  isDisabled?: boolean;
}

/** Confirms a step that a stray tap must not trigger. */
export function ConfirmationSlider({
  label,
  accessibilityLabel,
  onConfirm,
  isDisabled = false,
}: ConfirmationSliderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const offset = useSharedValue(0);
  const maxOffset = Math.max(THUMB_SIZE, trackWidth - THUMB_SIZE - 2 * TRACK_PADDING);
  const isEnabled = !isDisabled && !isBusy;

  async function submitConfirmation(): Promise<void> {
    if (!isEnabled) {
      return;
    }
    setIsBusy(true);
    offset.set(withTiming(maxOffset, SETTLE_TIMING));
    try {
      await onConfirm();
    } finally {
      setIsBusy(false);
      offset.set(withTiming(0, SETTLE_TIMING));
    }
  }

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(6)
    .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(0, translationX), maxOffset)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= maxOffset * CONFIRMATION_THRESHOLD) {
        scheduleOnRN(submitConfirmation);
      } else {
        offset.set(withTiming(0, SETTLE_TIMING));
      }
    });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / maxOffset }));

  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      aria-disabled={!isEnabled}
      accessibilityActions={[{ name: 'activate', label: accessibilityLabel }]}
      onAccessibilityAction={submitConfirmation}
      onAccessibilityTap={submitConfirmation}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, isDisabled && styles.disabledTrack]}
    >
      <Animated.View style={[styles.label, labelStyle]}>
        <Text
          variant="heading"
          color={isDisabled ? 'muted' : 'onPrimary'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[styles.thumb, isDisabled && styles.disabledThumb, thumbStyle]}>
          {isBusy ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon icon={ChevronsRight} color={isDisabled ? 'muted' : 'primary'} size={26} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: THUMB_SIZE + 2 * TRACK_PADDING,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  disabledTrack: { backgroundColor: colors.field },
  label: { paddingLeft: THUMB_SIZE + 3 * TRACK_PADDING, paddingRight: 28 },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
  disabledThumb: { backgroundColor: colors.surface },
}));
