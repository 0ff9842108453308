import { useState, type ReactNode } from 'react';

import { formatCount } from '@/utils/text';

import { Button } from './Button';

const FIRST_PAGE = 20;

interface ShowMoreProps<Item> {
  items: Item[];
  /** How many show before the first press. */
  first?: number;
  children: (shown: Item[]) => ReactNode;
}

/** A long list inside a sheet, where a virtualised one can't go. Each press doubles what shows. */
export function ShowMore<Item>({
  items,
  first = FIRST_PAGE,
  children,
}: ShowMoreProps<Item>): ReactNode {
  const [limit, setLimit] = useState(first);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && (
        <Button
          label={`Show more (${formatCount(items.length - limit)} left)`}
          onPress={() => setLimit(2 * limit)}
        />
      )}
    </>
  );
}
