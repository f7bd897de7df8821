import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../themes/tokens';

/** Room below a focused field for its error message. */
const FIELD_CLEARANCE = 56;

/** Scrolls the enclosing screen to a view. Text inputs do so by taking focus. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(() => {});

interface ScrollContentProps {
  children: ReactNode;
  footerHeight: number;
  paddingBottom: number;
}

export function ScrollContent({
  children,
  footerHeight,
  paddingBottom,
}: ScrollContentProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View | null) => {
    if (content.current) {
      view?.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({ y: Math.max(0, top - SPACING.gutter) }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
