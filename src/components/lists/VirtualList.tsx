import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../themes/tokens';
import { ContentPaddingContext } from '../layout/Screen';
import { Stack } from '../layout/Stack';
import { ListCell } from './ListGroup';
import { SectionHeader } from './SectionHeader';

export interface VirtualListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** `grouped` draws the rows as one card. `separate` spaces out rows that are cards themselves. */
  appearance?: 'grouped' | 'separate';
  /** Consecutive items with the same title form a section under that title. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list that fills a Screen whose `layout` is `fixed`. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  appearance = 'grouped',
  getSectionTitle,
  header,
  footer,
  empty,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  // The keyboard overlaps the window, so the last rows need this space to scroll above it.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = useContext(ContentPaddingContext) + keyboardHeight;

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getSectionTitle?.(item);
    const isSameSection = (other: Item | undefined): boolean =>
      other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isSameSection(items[index - 1]);
    const isLast = !isSameSection(items[index + 1]);
    return (
      <Stack style={(isLast || appearance === 'separate') && styles.spaced}>
        {isFirst && title !== undefined && <SectionHeader title={title} />}
        {appearance === 'grouped' ? (
          <ListCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListCell>
        ) : (
          renderItem(item)
        )}
      </Stack>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={items}
        renderItem={renderRow}
        keyExtractor={item => item.id}
        ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
        ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -SPACING.gutter },
  spaced: { paddingBottom: SPACING.gap },
});
