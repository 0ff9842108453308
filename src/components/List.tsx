import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSameItems } from '@/utils/useSameItems';

import { DISMISS_MODE } from './platform/keyboard';
import { readableColumn, space } from './theme';

const SHORTEST_ROW = 110;
const SCREENS_AHEAD = 3;

interface ListProps<Item> {
  items: readonly Item[];
  /** A row is reused for whichever item takes its place, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** What the items were chosen by. A change returns the list to its top. */
  filter?: string;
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
  filter,
}: ListProps<Item>): ReactNode {
  // A browser doesn't report a row that moves without resizing. FlatList then loses its place and
  // mounts all that it was given, so it is given only what scrolling can soon reach.
  const { height } = useWindowDimensions();
  const [screensDown, setScreensDown] = useState(0);
  // Each letter of a filter can replace every row, so none waits below the fold until a scroll.
  const screens = filter && screensDown === 0 ? 1 : screensDown + SCREENS_AHEAD;
  const screenful = Math.ceil(height / SHORTEST_ROW);
  const reachable = useSameItems(items.slice(0, screens * screenful));

  const list = useRef<FlatList<Item>>(null);
  const returnToTop = useEffectEvent(() => {
    if (screensDown > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => returnToTop(), [filter]);

  return (
    <FlatList
      ref={list}
      data={reachable}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={empty}
      initialNumToRender={screenful}
      windowSize={3}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScreensDown(Math.max(0, Math.ceil(contentOffset.y / height)))
      }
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
