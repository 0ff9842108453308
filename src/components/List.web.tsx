import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSameItems } from '@/utils/useSameItems';

import { listStyles, type ListProps } from './listParts';

/** Rows are held to it, so that a screenful of them is sure to fill the screen. */
const SHORTEST_ROW = 104;
const SCREENS = { filtering: 1, atRest: 2, aheadOfScroll: 3 };

/**
 * Mounts rows as scrolling nears them, and keeps those above. A browser doesn't report a row that
 * moves without resizing, so FlatList would lose its place and leave rows out of reach.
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

  const [screensDown, setScreensDown] = useState(0);
  const wanted = screensDown > 0 ? screensDown + SCREENS.aheadOfScroll : SCREENS.atRest;
  // The first screenful paints without waiting for the rest.
  const ready = useDeferredValue(wanted, 1);
  const screens = filtering && screensDown === 0 ? SCREENS.filtering : ready;
  const mounted = useSameItems(items.slice(0, screens * Math.ceil(height / SHORTEST_ROW)));

  return (
    <ScrollView
      // A screen that another one covers has no height.
      onLayout={({ nativeEvent: { layout } }) => setOwnHeight((known) => layout.height || known)}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScreensDown(Math.max(0, Math.ceil(contentOffset.y / height)))
      }
      scrollEventThrottle={50}
      contentContainerStyle={listStyles.content}
    >
      {header && <View style={listStyles.row}>{header}</View>}
      {mounted.map((item, index) => (
        <MemoRow key={index} item={item} renderItem={renderItem} />
      ))}
      {mounted.length === 0 && empty}
    </ScrollView>
  );
}

type RowProps<Item> = Pick<ListProps<Item>, 'renderItem'> & { item: Item };

function Row<Item>({ item, renderItem }: RowProps<Item>): ReactNode {
  return <View style={[listStyles.row, styles.row]}>{renderItem(item)}</View>;
}

// The compiler does not memoise the items of a list, and `memo` drops the type parameter.
const MemoRow = memo(Row) as typeof Row;

const styles = StyleSheet.create({ row: { minHeight: SHORTEST_ROW } });
