import { useIsFocused } from '@react-navigation/native';
import { colord } from 'colord';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { SIZES, SPACING } from '../../themes/tokens';
import { ScreenHeader, type ScreenHeaderProps, useIsTabScreen } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { Stack } from './Stack';

/** Keeps content clear of the button that rises out of the tab bar. */
const RAISED_TAB_CLEARANCE = 44;

/** The padding that a list needs after its last row on this screen. */
export const ContentPaddingContext = createContext(0);

export interface ScreenFrameProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `fixed` is for a screen whose VirtualList does the scrolling. */
  layout?: 'scroll' | 'fixed';
  background?: ColorName;
  /** Drawn edge to edge behind everything, such as the camera preview. */
  backdrop?: ReactNode;
}

/** The frame of every screen: safe areas, status bar, header, gutters, keyboard handling and footer. */
export function Screen({
  children,
  header,
  footer,
  layout = 'scroll',
  background = 'background',
  backdrop,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const backgroundColor = useTheme().colors[background];
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useIsTabScreen()
    ? RAISED_TAB_CLEARANCE
    : Math.max(insets.bottom, SPACING.card);
  const paddingBottom = footer ? SPACING.gap : bottomInset + SPACING.gap;

  return (
    <View
      style={[
        styles.root,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={colord(backgroundColor).isDark() ? 'light-content' : 'dark-content'} />
      )}
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={styles.column}>
        <View style={styles.header}>{header ?? <ScreenHeader {...headerProps} />}</View>
        {layout === 'scroll' ? (
          <ScrollContent footerHeight={footer ? footerHeight : 0} paddingBottom={paddingBottom}>
            {children}
          </ScrollContent>
        ) : (
          <Stack isFlexible style={styles.gutters}>
            <ContentPaddingContext value={paddingBottom}>{children}</ContentPaddingContext>
          </Stack>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset - SPACING.gap }}>
            <Stack
              gap={10}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
              style={[
                styles.footer,
                { paddingBottom: bottomInset },
                !backdrop && { backgroundColor },
              ]}
            >
              {footer}
            </Stack>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.gutter, paddingTop: 6, paddingBottom: SPACING.gap },
  gutters: { paddingHorizontal: SPACING.gutter },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: 10 },
});
