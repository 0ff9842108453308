import fc from 'fast-check';

import { clearCell } from '@/features/domain/cells';
import { deleteEvidence, setEvidenceAside } from '@/features/domain/evidence';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import { ruleOut } from '@/features/domain/hypotheses';
import { firstPlaced, rankRows } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import { leaderOf } from '@/features/domain/standing';
import { wordsFor } from '@/features/vocabulary/words';
import { ARGUMENT, boardOf, concluded, NOW } from '@test/builders';

import { standingLine } from './leadLine';
import { reasonsFor } from './reasons';

const PLAIN = wordsFor(true);
const WORTH = { strongAgainst: -2, against: -1, neutral: 0, na: 0, for: 1, strongFor: 2 };

const groupsOf = (board) => reasonsFor(board, PLAIN).filter(({ reasons }) => reasons.length > 0);

function opened(board, { cell }) {
  const row = board.hypotheses.find(({ id }) => id === cell.hypothesisId);
  const column = board.evidence.findIndex(({ id }) => id === cell.evidenceId);
  return { row, column, worth: WORTH[ratingAt(row.ratings, column)?.value] };
}

test('"Without it, C would lead" opens the rating that holds C back', () => {
  const board = boardOf({ A: '0 + 0', B: '0 0 -', C: '-- ++ ++' });
  const reason = groupsOf(board)
    .flatMap(({ reasons }) => reasons)
    .find(({ detail }) => detail === 'Without it, “C” would lead.');
  expect(opened(board, reason.leadsTo)).toMatchObject({ row: { title: 'C' }, worth: -2 });
});

test("the Tradecraft Primer's Aum Shinrikyo matrix is argued from both sides", () => {
  const board = boardOf({
    Cult: '- + 0 +',
    'Terrorist group': '0 - 0 +',
    'Political movement': '- - + +',
    'Criminal group': '- - - +',
  });
  const lines = groupsOf(board).map(({ title, reasons }) => [
    title,
    reasons.map(({ label, detail }) => [label, detail].join(' ').trim()),
  ]);
  expect(lines.slice(0, 5)).toEqual([
    ['Against the leader', ['1. E1']],
    ['Where “Terrorist group” does better', ['1. E1']],
    ['Where “Cult” does better', ['2. E2']],
    ['What the lead depends on', ['2. E2 Without it, “Terrorist group” would lead.']],
    ['Non-diagnostic evidence', ['4. E4']],
  ]);
});

test("the leader's observed falsifier comes first against it, however its cell is rated", () => {
  const board = boardOf({ A: '- ++', B: '-- 0' });
  const cell = { hypothesisId: board.hypotheses[0].id, evidenceId: board.evidence[1].id };
  const [{ reasons }] = groupsOf(setFalsifierLink(board, cell, true));
  expect(reasons.map(({ label, leadsTo }) => [label, leadsTo.kind ?? leadsTo.on])).toEqual([
    ['2. E2', 'falsifier'],
    ['1. E1', 'cell'],
  ]);
});

test('a tie of three is argued for all three', () => {
  const board = boardOf({ A: '- 0 0 +', B: '0 - 0 +', C: '0 0 - +', D: '-- - 0 0' });
  const { reasons } = groupsOf(board).find(({ title }) => title.startsWith('Where'));
  expect(reasons.map(({ detail, leadsTo }) => [detail, opened(board, leadsTo).row.title])).toEqual([
    ['Favours “B” and “C” over “A”.', 'A'],
    ['Favours “A” and “C” over “B”.', 'B'],
    ['Favours “A” and “B” over “C”.', 'C'],
  ]);
});

test('no tie is promised for leaving out the only evidence that is rated', () => {
  const { reasons } = groupsOf(boardOf({ A: '+ .', B: '- .' })).find(({ title }) =>
    /depends/.test(title),
  );
  expect(reasons[0].detail).toBe('Without it, nothing would be rated.');
});

test('a concluded board asks for no review of its suggestions', () => {
  const board = concluded(boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] }));
  expect(standingLine(board, PLAIN)).toMatch(/^No leader: 2 suggestions went unreviewed\./);
});

describe('on any board', () => {
  const boards = fc.integer({ min: 1, max: 7 }).chain((columns) => {
    const row = (cell) => fc.array(cell, { minLength: columns, maxLength: columns });
    const sign = fc.constantFrom('--', '-', '0', '+', '++', 'na', '.');
    return fc
      .record({
        rows: fc.array(row(sign), { minLength: 2, maxLength: 5 }),
        suggested: fc.array(row(fc.boolean()), { maxLength: 1 }),
        aside: fc.subarray([0, columns - 1]),
        lastIsOut: fc.boolean(),
      })
      .map(({ rows, suggested, aside, lastIsOut }) => {
        const signs = Object.fromEntries(rows.map((each, at) => [`H${at}`, each.join(' ')]));
        const board = aside.reduce(
          (next, column) => setEvidenceAside(next, next.evidence[column].id, true),
          boardOf(signs, { suggested }),
        );
        return lastIsOut ? ruleOut(board, board.hypotheses.at(-1).id, ARGUMENT, NOW) : board;
      });
  });
  const check = (assert) => fc.assert(fc.property(boards, assert), { numRuns: 500 });
  const firstIn = (board) => firstPlaced(board).map(({ title }) => title);

  test('every link opens a rating that bears on its statement, and every tile its own cell', () => {
    check((board) => {
      const [top, second] = rankRows(board).map(({ hypothesis }) => hypothesis);
      for (const { title, reasons } of groupsOf(board)) {
        const subject = /“(H\d)”/.exec(title)?.[1] ?? leaderOf(board)?.title;
        for (const { label, detail, tiles = [], leadsTo } of reasons) {
          for (const tile of tiles) {
            const { row, column } = opened(board, tile.leadsTo);
            expect(tile.rating).toBe(ratingAt(row.ratings, column));
            expect(label).toBe(`${column + 1}. E${column + 1}`);
          }
          if (/^(Falsifiers|Non-diagnostic)/.test(title)) {
            const items = title === 'Falsifiers' ? board.hypotheses : board.evidence;
            expect(label).toContain(items.find(({ id }) => id === leadsTo.id).title);
            continue;
          }
          const { row, column, worth } = opened(board, leadsTo);
          expect(label).toBe(`${column + 1}. E${column + 1}`);
          if (title.startsWith('Against')) {
            expect([row.title, worth < 0]).toEqual([subject, true]);
          } else if (title.startsWith('Unrated')) {
            expect([row.title, worth]).toEqual([subject, undefined]);
          } else if (title.startsWith('Where those')) {
            const [favoured, others] = detail.split(' over ');
            expect(Math.abs(worth)).toBeGreaterThan(0);
            expect(worth > 0 ? favoured : others).toContain(row.title);
          } else if (title.startsWith('Where')) {
            expect([top, second]).toContain(row);
            expect(Math.sign(worth)).toBe(row.title === subject ? 1 : -1);
          } else {
            // It holds back one who would be first, or holds up one who is.
            const without = board.hypotheses.reduce(
              (next, { id }) => clearCell(next, { ...leadsTo.cell, hypothesisId: id }),
              board,
            );
            const then = firstIn(without);
            expect(Math.abs(worth)).toBeGreaterThan(0);
            if (then.length > 0) expect(worth < 0 ? then : firstIn(board)).toContain(row.title);
            const named = /“(H\d)” would lead/.exec(detail)?.[1];
            if (named) expect(leaderOf(without)?.title).toBe(named);
          }
        }
      }
    });
  });

  test('all that counts against the first comes first, and whole', () => {
    check((board) => {
      const all = reasonsFor(board, PLAIN);
      const groups = all.slice(
        0,
        all.findIndex(({ title }) => !title.startsWith('Against')),
      );
      const against = firstPlaced(board).flatMap(({ ratings }) =>
        board.evidence.filter(
          ({ setAside }, column) => !setAside && WORTH[ratingAt(ratings, column)?.value] < 0,
        ),
      );
      expect(groups.every(({ whole }) => whole)).toBe(true);
      expect(groups.flatMap(({ reasons }) => reasons)).toHaveLength(against.length);
    });
  });

  test('evidence that is set aside changes the reasoning no more than if it were gone', () => {
    const said = (board) =>
      groupsOf(board).map(({ title, reasons }) => [
        title,
        reasons.map(({ label, detail }) => [label.replace(/^\d+\. /, ''), detail]),
      ]);
    check((board) => {
      const gone = board.evidence
        .filter(({ setAside }) => setAside)
        .reduce((next, { id }) => deleteEvidence(next, id), board);
      expect(said(board)).toEqual(said(gone));
    });
  });

  test('nobody is called the leader unless the app names one', () => {
    check((board) => {
      const text = JSON.stringify([standingLine(board, PLAIN), reasonsFor(board, PLAIN)]);
      expect(/the lead|” leads/i.test(text)).toBe(leaderOf(board) !== undefined);
    });
  });
});
