import { useLayoutEffect, useRef, type RefObject } from 'react';

import { GLIDE_MS } from '../geometry';

export function rowsOf(body: HTMLElement): HTMLElement[] {
  return Array.from(body.children as HTMLCollectionOf<HTMLElement>);
}

/** In a browser, slides each row from where it was whenever `order` changes. */
export function useGlide(body: RefObject<HTMLElement | null>, order: string, still: boolean): void {
  const earlier = useRef<HTMLElement[]>([]);
  useLayoutEffect(() => {
    if (!body.current) return;
    const before = earlier.current;
    const after = (earlier.current = rowsOf(body.current));
    if (still || before.length !== after.length) return;
    let top = body.current.offsetTop;
    const distances = before.map((row) => {
      const distance = top - row.offsetTop;
      top += row.offsetHeight;
      return distance;
    });
    before.forEach((row, index) => {
      if (!distances[index]) return;
      const transform = [`translateY(${distances[index]}px)`, 'none'];
      row.animate({ transform }, { duration: GLIDE_MS, easing: 'ease-in-out' });
    });
  }, [body, order, still]);
}
