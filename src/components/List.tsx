import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DISMISS_MODE } from './platform/keyboard';
import { readableColumn, space } from './theme';

interface ListProps<Item> {
  items: readonly Item[];
  /** A row is reused for whichever item takes its place, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** The items change with each keystroke, so fewer rows are kept ready below the fold. */
  filtering?: boolean;
}

/**
 * Cards for a `Screen` that does not scroll, mounted only near the viewport. FlashList would leave
 * recycled rows out of order for a browser's keyboard and screen reader.
 */
export function List<Item>({
  items,
  renderItem,
  header,
  empty,
  filtering,
}: ListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={filtering ? 1.5 : 3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
  row: { paddingBottom: 10 },
});
