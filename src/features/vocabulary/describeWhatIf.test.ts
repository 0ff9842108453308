import { setEvidenceAside } from '@/features/domain/evidence';
import { boardOf } from '@test/builders';

import { describeWhatIf } from './describeWhatIf';

const sentences = (board) => board.evidence.map((item) => describeWhatIf(board, item));

test('says who would lead without each item, only where that differs', () => {
  expect(sentences(boardOf({ A: '0 + 0', B: '0 0 -', C: '-- ++ ++' }))).toEqual([
    'Without it, “C” would lead',
    undefined,
    undefined,
  ]);
  expect(sentences(boardOf({ A: '+ 0', B: '- 0' }))[0]).toBe('Without it, “A” and “B” would tie');
  expect(sentences(boardOf({ A: '+', B: '-' }))).toEqual(['Without it, there would be no leader']);
});

test('says who would lead with an item that is set aside', () => {
  const board = boardOf({ A: '0 +', C: '-- ++' });
  expect(sentences(setEvidenceAside(board, board.evidence[0].id, true))[0]).toBe(
    'With it, “A” would lead',
  );
});

test('names no leader that would rest on suggestions', () => {
  const suggested = [
    [false, true],
    [false, true],
  ];
  expect(sentences(boardOf({ A: '++ -', B: '-- +' }, { suggested }))[0]).toBe(
    'Without it, there would be no leader',
  );
});
