import X from 'lucide-react-native/icons/x';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/use-translation';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { useToastDismissal } from '../feedback/ToastProvider';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { Overlay } from './OverlayHost';
import { useIsScreenFocused } from './use-is-screen-focused';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 64;
const DISMISS_DISTANCE = 90;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** `fixed` is full height, for a VirtualList. */
  layout?: 'scroll' | 'fixed';
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  layout = 'scroll',
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, { duration: ENTRY_DURATION_MS })), [progress]);
  // Android calls the newest listener first. Subscribing once keeps the top sheet's listener the newest.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
        <Pressable onPress={onClose} focusable={false} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          layout === 'fixed' && styles.fill,
          { paddingBottom: Math.max(insets.bottom, SPACING.gutter) },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.gutters}>
            <View style={styles.handle} />
            <Row>
              <View style={styles.fill}>
                <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.2}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text
                    variant="secondary"
                    color="muted"
                    numberOfLines={3}
                    maxFontSizeMultiplier={1.4}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {layout === 'fixed' ? (
          <Stack isFlexible style={styles.gutters}>
            {children}
          </Stack>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Stack style={styles.gutters}>{children}</Stack>
          </ScrollView>
        )}
        {footer && (
          <Stack gap={10} style={styles.gutters}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open while it is mounted and its screen has focus. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  useToastDismissal();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return isScreenFocused ? (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.gap,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  gutters: { paddingHorizontal: SPACING.gutter },
}));
