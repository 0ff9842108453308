import { rateCell } from '@/features/domain/cells';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import { ruleOut } from '@/features/domain/hypotheses';
import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { rowsOf, type Row } from './rows';

const board = boardOf({ H1: '+ .', H2: '0 .' });
const cell = { hypothesisId: board.hypotheses[0]!.id, evidenceId: board.evidence[1]!.id };
const before = rowsOf(board);
const rated = rateCell(board, cell, 'against');
const titles = (rows: Row[]) => rows.map(({ title }) => title);

test('rows that hold still keep their places, and nothing else', () => {
  expect(rowsOf(rated, before, true)).toBe(before);
  const linked = rowsOf(setFalsifierLink(rated, cell, true), before, true);
  expect(linked.map(({ title, falsifier }) => [title, falsifier])).toEqual([
    ['H1', 'observed'],
    ['H2', 'notSet'],
  ]);
  expect(titles(rowsOf(rated, before))).toEqual(['H2', 'H1']);
});

test('a row that is ruled out or taken back moves at once', () => {
  const ruledOut = ruleOut(board, cell.hypothesisId, ARGUMENT, NOW);
  expect(titles(rowsOf(ruledOut, before, true))).toEqual(['H2', 'H1']);
  const fewer = { ...board, hypotheses: board.hypotheses.slice(1) };
  expect(titles(rowsOf(fewer, before, true))).toEqual(['H2']);
});

test('only the person’s own ratings make a leader', () => {
  const leading = (rows: Row[]) => rows.map(({ place }) => place.leading);
  expect(leading(before)).toEqual([true, false]);
  const guessed = boardOf({ H1: '+', H2: '-' }, { suggested: [[true], [true]] });
  expect(leading(rowsOf(guessed))).toEqual([false, false]);
  expect(leading(rowsOf(boardOf({ H1: '.', H2: '-' })))).toEqual([false, false]);
});
