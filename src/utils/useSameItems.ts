import { useState } from 'react';

/** The same array for as long as it holds the same items, so that whatever takes it need not render. */
export function useSameItems<Item>(items: Item[]): Item[] {
  const [kept, setKept] = useState(items);
  if (kept.length === items.length && kept.every((item, index) => item === items[index])) {
    return kept;
  }
  setKept(items);
  return items;
}
