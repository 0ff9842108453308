import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { setEvidenceAside } from './evidence';
import { ruleOut } from './hypotheses';
import { mostTellingFirst, spreadOf } from './telling';

const board = boardOf({ A: '+ ++ na . + --', B: '+ -- + ++ - --', C: '+ 0 + . . ++' });

test('the spread runs over rated cells, with Not applicable as zero', () => {
  expect(board.evidence.map((_, column) => spreadOf(board, column))).toEqual([0, 4, 1, 0, 2, 4]);
  expect(mostTellingFirst(board)).toEqual([1, 5, 4, 2, 0, 3]);
});

test('a ruled-out row tells nothing, and evidence that is set aside comes last', () => {
  const fewer = ruleOut(board, board.hypotheses[2]!.id, ARGUMENT, NOW);
  const doubted = setEvidenceAside(fewer, board.evidence[1]!.id, true);
  expect(mostTellingFirst(doubted)).toEqual([4, 2, 0, 3, 5, 1]);
});
