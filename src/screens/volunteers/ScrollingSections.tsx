import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentPaddingContext } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SPACING } from '../../themes/tokens';

/** Scrolls a few sections in a Screen whose `layout` is `fixed` for the sake of its other tabs. */
export function ScrollingSections({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useContext(ContentPaddingContext);
  return (
    <View style={styles.container}>
      <ScrollContent footerHeight={0} paddingBottom={paddingBottom}>
        {children}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, marginHorizontal: -SPACING.gutter } });
