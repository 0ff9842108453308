import { renameBoard, setKind } from '@/features/domain/board';
import { acceptSuggestions, clearCell, noteCell, rateCell } from '@/features/domain/cells';
import {
  addEvidence,
  deleteEvidence,
  editEvidence,
  setEvidenceAside,
} from '@/features/domain/evidence';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import { addHypotheses, deleteHypothesis, ruleOut } from '@/features/domain/hypotheses';
import { wordsFor } from '@/features/vocabulary/words';
import { ARGUMENT, boardOf, NOW, testId } from '@test/builders';

import { describeChange } from './describeChange';

const board = boardOf({ Gutter: '+ -', Pipe: '0 0' }, { suggested: [[], [true, true]] });
const [row, column] = [board.hypotheses[0]!.id, board.evidence[1]!.id];
const cell = { hypothesisId: row, evidenceId: column };
const two = [{ title: 'X' }, { title: 'Y' }];

test.each([
  ['rating “E2” on “Gutter” Strongly for', rateCell(board, cell, 'strongFor')],
  ['clearing “E2” on “Gutter”', clearCell(board, cell)],
  ['the note for “E2” on “Gutter”', noteCell(board, cell, 'Why')],
  ['changing 2 ratings', acceptSuggestions(board)],
  ['deleting “Gutter”', deleteHypothesis(board, row)],
  ['deleting “E2”', deleteEvidence(board, column)],
  [
    'adding 2 hypotheses and 2 pieces of evidence',
    addEvidence(addHypotheses(board, two, testId), two, testId),
  ],
  ['ruling out “Gutter”', ruleOut(board, row, ARGUMENT, NOW)],
  ['setting “E2” aside', setEvidenceAside(board, column, true)],
  ['linking “E2” as a falsifier', setFalsifierLink(board, cell, true)],
  [`editing “${'x'.repeat(40)}…”`, editEvidence(board, column, { title: 'x'.repeat(300) })],
  ['renaming the board', renameBoard(board, 'Another')],
  ['changing what the board is for', setKind(board, 'choice')],
])('%s', (expected, after) => {
  expect(describeChange(board, after, wordsFor(true))).toBe(expected);
});
