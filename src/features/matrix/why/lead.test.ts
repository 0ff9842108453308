import fc from 'fast-check';

import { setEvidenceAside } from '@/features/domain/evidence';
import { ruleOut } from '@/features/domain/hypotheses';
import type { Board } from '@/features/domain/schema';
import { wordsFor } from '@/features/vocabulary/words';
import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { columnsFavouring, isNonDiagnostic, leadDependencies, unratedColumns } from './lead';
import { bayesLines, leadLine } from './leadLine';

const PLAIN = wordsFor(true);

function withRuledOut(board: Board, rows: number[]) {
  return board.hypotheses
    .filter((_, row) => rows.includes(row))
    .reduce((next, { id }) => ruleOut(next, id, ARGUMENT, NOW), board);
}

describe('against a recount from the signs alone', () => {
  const tables = fc.integer({ min: 1, max: 7 }).chain((columns) => {
    const sign = fc.constantFrom('--', '-', '0', '+', '++', 'na', '.');
    const row = fc.array(sign, { minLength: columns, maxLength: columns });
    return fc.record({
      rows: fc.array(row, { minLength: 1, maxLength: 6 }),
      out: fc.subarray([1, 2]),
    });
  });
  const count = (signs: string[], mark: string) => signs.join('').split(mark).length - 1;
  // One number for the two scores: lower ranks higher.
  const cost = (signs: string[]) => 100 * count(signs, '-') - count(signs, '+');

  function check(
    assert: (board: Board, active: { title: string; signs: string[] }[], columns: number[]) => void,
  ) {
    fc.assert(
      fc.property(tables, ({ rows, out }) => {
        const named = rows.map((signs, row) => ({ title: `H${row}`, signs }));
        const board = boardOf(Object.fromEntries(named.map((h) => [h.title, h.signs.join(' ')])));
        const active = named.filter((_, row) => !out.includes(row));
        assert(withRuledOut(board, out), active, [...board.evidence.keys()]);
      }),
      { numRuns: 1000 },
    );
  }

  test('the lead depends on the columns whose absence changes who is first', () => {
    check((board, active, columns) => {
      const firstWithout = (column: number) => {
        const costs = active.map(({ signs }) => cost(signs.filter((_, at) => at !== column)));
        return active.filter((_, row) => costs[row] === Math.min(...costs)).map((h) => h.title);
      };
      const expected = columns
        .map((column) => [column, firstWithout(column)] as const)
        .filter(([, first]) => first.join() !== firstWithout(-1).join());
      const found = leadDependencies(board).map((d) => [d.column, d.first.map((h) => h.title)]);
      expect(found).toEqual(expected);
    });
  });

  test('a column is non-diagnostic when every active row has it, at one worth', () => {
    check((board, active, columns) => {
      for (const column of columns) {
        const signs = active.map((row) => row.signs[column]!);
        const alike = new Set(signs.map((sign) => cost([sign]))).size === 1;
        expect(isNonDiagnostic(board, column)).toBe(
          active.length > 1 && !signs.includes('.') && alike,
        );
      }
    });
  });

  test('the columns that favour a row come by the widest margin first', () => {
    check((board, active, columns) => {
      const [a, b] = [active[0]!, active.at(-1)!];
      const [leader, rival] = [a, b].map((row) =>
        board.hypotheses.find((h) => h.title === row.title)!,
      );
      const gap = (column: number) => cost([a.signs[column]!]) - cost([b.signs[column]!]);
      const expected = columns.filter((column) => gap(column) < 0).sort((x, y) => gap(x) - gap(y));
      expect(columnsFavouring(board, leader!, rival!)).toEqual(expected);
      expect(unratedColumns(board, leader!)).toEqual(
        columns.filter((column) => a.signs[column] === '.'),
      );
    });
  });
});

test.each([
  [{ A: '. .', B: '. .' }, [], 'No leader yet. Tap a cell to rate it.'],
  [{ A: '+ -', B: '- +' }, [], 'Tied: 2 hypotheses share first place.'],
  [{ A: '0 +', B: '0 -' }, [], 'The lead depends on evidence 2.'],
  [{ A: '0 0 0 -', B: '- 0 - 0' }, [], 'The lead depends on evidence 1 and 3.'],
  [
    { A: '0 0 0 0 -- -', B: '- - - - 0 0' },
    [],
    'The lead depends on each of 4 pieces of evidence.',
  ],
  [{ A: '. .', B: '- -' }, [], 'Not rated yet: the hypothesis in first place.'],
  [{ A: '0 . .', B: '- - -' }, [], 'The leader still has 2 unrated cells.'],
  [{ A: '+ +', B: '- -' }, [], 'No single piece of evidence decides the lead.'],
  [{ A: '+', B: '-' }, [1], 'The only hypothesis standing has no rival.'],
  [{ A: '+', B: '-' }, [0, 1], 'Every hypothesis is ruled out.'],
])('the line for %j, less rows %j', (rows, out, line) => {
  expect(leadLine(withRuledOut(boardOf(rows), out), PLAIN)).toBe(line);
});

test('the line names no lead that rests on suggestions, and counts no gap that is set aside', () => {
  const drafted = boardOf({ A: '+ +', B: '- .' }, { suggested: [[true, true], [true]] });
  expect(leadLine(drafted, PLAIN)).toBe('No leader yet: 3 suggestions to review.');
  const board = boardOf({ A: '+ + .', B: '- - --' });
  expect(leadLine(setEvidenceAside(board, board.evidence[2].id, true), PLAIN)).toBe(
    'No single piece of evidence decides the lead.',
  );
});

test('a disagreement between rank and posterior is explained, and only then', () => {
  const [why, assumption] = bayesLines(boardOf({ H1: '+', H2: '++ ++ ++ ++ ++ -' }), PLAIN);
  expect(why).toMatch(/^“H2” is likeliest at 99.6% but not first/);
  expect(bayesLines(boardOf({ H1: '+', H2: '-' }), PLAIN)).toEqual([assumption]);
  expect(assumption).toMatch(/independent/);
});
