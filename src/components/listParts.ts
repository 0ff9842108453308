import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readableColumn, space } from './theme';

export interface ListProps<Item> {
  items: readonly Item[];
  /** A row is reused for whichever item takes its place, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** The items change with each keystroke, so fewer rows are kept ready below the fold. */
  filtering?: boolean;
}

export const listStyles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
  row: { paddingBottom: 10 },
});
