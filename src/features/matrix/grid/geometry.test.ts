import fc from 'fast-check';

import { estimateLines } from '../estimateLines';
import {
  CELL_GAP,
  firstColumnAt,
  GUTTER,
  layOutColumns,
  rowsBetween,
  scrollToShow,
  spansToMount,
} from './geometry';

test('a phone shows five columns, and a wide screen wider ones', () => {
  expect(layOutColumns(5, 390, 1).contentWidth).toBe(390);
  expect(GUTTER + 5 * layOutColumns(300, 390, 1).pitch).toBeLessThan(390);
  expect(layOutColumns(300, 1200, 1).pitch).toBeGreaterThan(100);
});

test('wherever the grid is scrolled, the columns in view are mounted, and few others', () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(320, 2000),
      between(1, 2),
      between(0, 299),
      between(0, 15_000),
      (width, scale, wanted, from) => {
        const columns = layOutColumns(300, width, scale);
        const left = scrollToShow(wanted, from, columns);
        const edge = (column: number) => GUTTER + column * columns.pitch - left;
        expect(edge(wanted)).toBeGreaterThanOrEqual(0);
        expect(edge(wanted + 1) - CELL_GAP).toBeLessThanOrEqual(width);

        const view = { width, column: firstColumnAt(left, columns), rows: { start: 0, end: 1 } };
        const afterJump = { ...view, column: view.column + 50 };
        for (const earlier of [view, afterJump]) {
          const { start, end } = spansToMount(view, earlier, 30, columns).columns;
          expect(start === 0 || edge(start) <= 0).toBe(true);
          expect(end === 300 || edge(end) >= width).toBe(true);
          expect(end - start).toBeLessThan(width / columns.pitch + (earlier === view ? 6 : 3));
        }
      },
    ),
  );
});

test('rows of different heights are found by distance', () => {
  expect(rowsBetween([100, 300, 100, 100], -200, 50)).toEqual({ start: 0, end: 1 });
  expect(rowsBetween([100, 300, 100, 100], 399, 500)).toEqual({ start: 1, end: 3 });
});

test.each([
  ['short', 1],
  ['wraps between words', 3],
  ['x'.repeat(25), 3],
  ['漢'.repeat(6), 2],
])('%s takes %i lines of ten characters', (text, lines) => {
  expect(estimateLines(text, 10, 60)).toBe(lines);
});
