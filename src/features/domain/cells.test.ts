import { boardOf } from '@test/builders';

import { acceptSuggestions, clearSuggestions, countSuggestions, noteCell } from './cells';
import { setEvidenceAside } from './evidence';
import type { Board } from './schema';

const board = boardOf(
  { A: '+ - .', B: '++ 0 -' },
  {
    suggested: [
      [true, false],
      [false, true, true],
    ],
  },
);
const cell = (row: number, column: number) => ({
  hypothesisId: board.hypotheses[row]!.id,
  evidenceId: board.evidence[column]!.id,
});
const rows = ({ hypotheses }: Board) => hypotheses.map(({ ratings }) => ratings);

test('a note leaves a suggestion suggested, and needs a rating', () => {
  const noted = noteCell(board, cell(0, 0), 'Check this');
  expect(rows(noted)).toEqual(['Db.', 'eCB']);
  expect(Object.values(noted.hypotheses[0]!.ratingNotes!)).toEqual(['Check this']);
  expect(() => noteCell(board, cell(0, 2), 'Check this')).toThrow('A note needs a rating.');
});

test('suggestions are accepted or cleared together, and the person’s ratings stay', () => {
  expect(countSuggestions(board)).toBe(3);
  expect(rows(acceptSuggestions(board))).toEqual(['db.', 'ecb']);
  expect(rows(clearSuggestions(board))).toEqual(['.b.', 'e..']);
});

test('clearing spares a suggestion with a note, and neither touches evidence set aside', () => {
  expect(rows(clearSuggestions(noteCell(board, cell(0, 0), 'Mine')))).toEqual(['Db.', 'e..']);
  const doubted = setEvidenceAside(board, board.evidence[2]!.id, true);
  expect(rows(acceptSuggestions(doubted))).toEqual(['db.', 'ecB']);
});
