import './list.css';

import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listLayout } from './layout';
import type { Keyed, ListProps } from './types';

/** Rows are held to a least height, so that a screenful of them is sure to fill the screen. */
const CARD = { ...listLayout.card, minHeight: 104 };
const RESULT = { minHeight: 66 };
const SCREENS = { searching: 1, atRest: 2, aheadOfScroll: 3 };

/**
 * Mounts rows as scrolling nears them, and keeps those above. A browser doesn't report a row that
 * moves without resizing, so FlatList would lose its place and leave rows out of reach.
 */
export function List<Item extends Keyed>({
  items,
  renderItem,
  header,
  empty,
  searching,
}: ListProps<Item>): ReactNode {
  const screen = useWindowDimensions();
  const [ownHeight, setOwnHeight] = useState(0);
  const height = ownHeight || screen.height;

  const [screensDown, setScreensDown] = useState(0);
  const atTop = searching ? SCREENS.searching : SCREENS.atRest;
  const wanted = screensDown > 0 ? screensDown + SCREENS.aheadOfScroll : atTop;
  // The first screenful paints without waiting for the rest.
  const screens = Math.min(wanted, useDeferredValue(wanted, 1));
  const style = searching ? RESULT : CARD;
  const mounted = items.slice(0, screens * Math.ceil(height / style.minHeight));

  return (
    <View
      // A screen that another one covers has no height.
      onLayout={({ nativeEvent: { layout } }) => setOwnHeight((known) => layout.height || known)}
      style={styles.frame}
    >
      <div
        className="list"
        onScroll={({ currentTarget }) =>
          setScreensDown(Math.max(0, Math.ceil(currentTarget.scrollTop / height)))
        }
      >
        <div className="list-column" style={listLayout.content}>
          {header && (
            <div className="list-column" style={listLayout.header}>
              {header}
            </div>
          )}
          <div>
            {mounted.map((item) => (
              <MemoRow key={item.id} item={item} renderItem={renderItem} style={style} />
            ))}
          </div>
          {mounted.length === 0 && empty}
        </div>
      </div>
    </View>
  );
}

type RowProps<Item> = Pick<ListProps<Item>, 'renderItem'> & { item: Item; style: typeof RESULT };

function Row<Item>({ item, renderItem, style }: RowProps<Item>): ReactNode {
  return <div style={style}>{renderItem(item)}</div>;
}

// The compiler does not memoise the items of a list, and `memo` drops the type parameter.
const MemoRow = memo(Row) as typeof Row;

const styles = StyleSheet.create({ frame: { flex: 1 } });
