import type { ReactElement } from 'react';

import type { MenuItemProps } from '../menuItem';

export interface Keyed {
  id: string;
}

export interface ListProps<Item> {
  items: readonly Item[];
  /** On a phone, a row is reused for whichever item takes its place, so it must keep no state. */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** The rows are `ResultRow`s, not cards. They change with each letter, so few are kept ready. */
  searching?: boolean;
}

export interface ResultRowProps extends MenuItemProps {
  detail: string;
}
