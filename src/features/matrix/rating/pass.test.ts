import { setEvidenceAside } from '@/features/domain/evidence';
import { ruleOut } from '@/features/domain/hypotheses';
import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { cellFacts } from './cellFacts';
import { countWaiting, currentCell, startPass, step, undoStep, type Pass } from './pass';

const seeded = boardOf(
  { Last: '. -- .', First: '. + +', Out: '. . .' },
  { suggested: [[], [false, false, true]] },
);
const board = ruleOut(seeded, seeded.hypotheses[2]!.id, ARGUMENT, NOW);

function names({ cells }: Pass) {
  return cells
    .map((cell) => cellFacts(board, cell))
    .map((f) => `${f.evidence.title} ${f.hypothesis.title}`);
}

test('a pass takes unrated and suggested cells, a column at a time down the active rows', () => {
  expect(names(startPass(board))).toEqual(['E1 First', 'E1 Last', 'E3 First', 'E3 Last']);
  expect(countWaiting(board)).toBe(4);
});

test('evidence that is set aside leaves the pass', () => {
  const doubted = setEvidenceAside(board, board.evidence[0]!.id, true);
  expect(names(startPass(doubted))).toEqual(['E3 First', 'E3 Last']);
  expect(countWaiting(doubted)).toBe(2);
});

test('a pass can keep to new evidence', () => {
  expect(names(startPass(board, [board.evidence[2]!.id]))).toEqual(['E3 First', 'E3 Last']);
});

test('undo retraces ratings, skips and steps back', () => {
  const start = startPass(board);
  const rated = step(start, 'on', {});
  const skipped = step(rated, 'on');
  expect(undoStep(step(skipped, 'back'))).toEqual(skipped);
  expect(undoStep(skipped)).toEqual(rated);
  expect([rated.lastStep?.edit, skipped.lastStep?.edit]).toEqual([{}, undefined]);
  expect(undoStep(rated)).toEqual(start);
  expect(step(start, 'back')).toBe(start);
  expect(currentCell(step(step(skipped, 'on'), 'on'))).toBeUndefined();
});
