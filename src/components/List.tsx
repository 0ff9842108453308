import { useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type CellRendererProps,
} from 'react-native';

import { useSameItems } from '@/utils/useSameItems';

import { DISMISS_MODE } from './platform/keyboard';
import { KEEPS_PASSED_ROWS } from './platform/listRows';
import { readableColumn, space } from './theme';

/** Rows are held to it, so that a screenful of them is sure to fill the screen. */
const SHORTEST_ROW = 104;
const SCREENS_AHEAD = 3;

interface ListProps<Item> {
  items: readonly Item[];
  /** A row is reused for whichever item takes its place, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** A keystroke may replace every row, so none waits below the fold until the list is scrolled. */
  filtering?: boolean;
}

/**
 * Cards for a `Screen` that does not scroll, mounted as scrolling nears them. FlashList would leave
 * recycled rows out of order for a browser's keyboard and screen reader.
 */
export function List<Item>({
  items,
  renderItem,
  header,
  empty,
  filtering,
}: ListProps<Item>): ReactNode {
  const screen = useWindowDimensions();
  const [ownHeight, setOwnHeight] = useState(0);
  const height = ownHeight || screen.height;
  const screenful = Math.ceil(height / SHORTEST_ROW);

  // The list is given only what scrolling can soon reach, so a change further down renders nothing.
  const [screensDown, setScreensDown] = useState(0);
  const screens = filtering && screensDown === 0 ? 1 : screensDown + SCREENS_AHEAD;
  const reachable = useSameItems(items.slice(0, screens * screenful));

  return (
    <FlatList
      data={reachable}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => renderItem(item)}
      CellRendererComponent={Row}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={3}
      disableVirtualization={KEEPS_PASSED_ROWS}
      // A screen that another one covers has no height.
      onLayout={({ nativeEvent: { layout } }) => setOwnHeight((known) => layout.height || known)}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScreensDown(Math.max(0, Math.ceil(contentOffset.y / height)))
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      contentContainerStyle={styles.content}
    />
  );
}

function Row({ onLayout, onFocusCapture, children }: CellRendererProps<unknown>): ReactNode {
  return (
    <View {...{ onLayout, onFocusCapture }} style={styles.row}>
      {children}
    </View>
  );
}

const GAP = 10;

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { paddingBottom: GAP },
  row: { minHeight: SHORTEST_ROW, paddingBottom: GAP },
});
