import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLatest } from '@/utils/useLatest';

import { keepReadingOrder } from '../platform/keepReadingOrder';
import { DISMISS_MODE } from '../platform/keyboard';
import { readableColumn, space } from '../theme';
import { CARD_GAP, HasRow, ListCell } from './ListCell';

/** How far past the viewport rows are kept ready. */
const DRAW_DISTANCE = 250;
/** A row that moves to the top should be seen there, not push the view along. */
const STAY_PUT = { disabled: true };

interface ListProps<Item> {
  items: readonly Item[];
  /** A row is reused for other items, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** Cards for a `Screen` that does not scroll, mounted only near the viewport. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
}: ListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const hasRow = useLatest((index: number) => index < items.length);
  return (
    <HasRow value={hasRow}>
      <FlashList
        ref={list}
        testID="list"
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={STAY_PUT}
        onCommitLayoutEffect={() => keepReadingOrder(list.current?.getNativeScrollRef())}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_MODE}
        contentContainerStyle={styles.content}
      />
    </HasRow>
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { gap: space.md, paddingBottom: CARD_GAP },
});
