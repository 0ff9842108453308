import { NOW, testId } from '@test/builders';

import { falsifierState } from '@/features/domain/falsifiers';
import { rateCell } from '@/features/domain/cells';
import { firstPlaced } from '@/features/domain/rank';
import { boardSchema } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import { boardFromSeed } from '@/features/domain/seed';
import { say, wordsFor } from '@/features/vocabulary/words';

import { previewBoard, starterExamples } from './examples';

const examples = starterExamples();

test('each of the six examples has the single leader that its lesson speaks of', () => {
  const leaders = examples.map((example) => [
    example.id,
    ...firstPlaced(previewBoard(example)).map(({ title }) => title),
  ]);
  expect(leaders).toEqual([
    ['shortseller', 'Dealers are being pushed stock that they cannot sell'],
    ['founder', 'People give up before their data is imported'],
    ['researcher', 'The new lot of serum binds the compound'],
    ['investigator', 'A supplier is shipping short'],
    ['life-decision', 'Move to another team at work'],
    ['doctor', 'A side effect of the blood pressure tablet'],
  ]);
});

describe.each(examples)('$id', (example) => {
  const { seed, lesson } = example;
  const board = boardFromSeed(seed, 'library', { now: NOW, newId: testId });

  test('makes a valid board of 3–5 rivals with falsifiers, and 6–8 pieces of evidence', () => {
    expect(boardSchema.safeParse(board).error).toBeUndefined();
    expect([3, 4, 5]).toContain(board.hypotheses.length);
    expect([6, 7, 8]).toContain(board.evidence.length);
    expect(board.hypotheses.filter(({ falsifier }) => !falsifier)).toEqual([]);
    expect(seed.ratings?.map((row) => row.length)).toEqual(
      seed.hypotheses.map(() => seed.evidence.length),
    );
  });

  test('rates each observed falsifier strongly against, and none is the leader’s', () => {
    const ratings = seed.evidence.flatMap(({ falsifies = [] }, column) =>
      falsifies.map((row) => seed.ratings?.[row]?.[column]),
    );
    expect(new Set(ratings)).toEqual(new Set(['strongAgainst']));
    expect(firstPlaced(board).map((leader) => falsifierState(board, leader))).toEqual([
      'notObserved',
    ]);
  });

  test('opens with evidence that fits every rival alike', () => {
    expect(new Set(seed.ratings?.map((row) => row[0]))).toEqual(new Set(['for']));
  });

  test('has a bias flag exactly when its lesson says so', () => {
    const flagged = board.hypotheses.some((hypothesis) => tallyOf(board, hypothesis).oneSided);
    expect(flagged).toBe(lesson.includes('one-sided'));
  });

  test('says that it is invented, and leaves its terms to the vocabulary', () => {
    expect(seed.question).toContain('An invented example');
    expect(say(wordsFor(false), lesson)).not.toMatch(/[{}]|hypothes|evidence|matrix/i);
  });
});

test('the first guess wins once, and two boards show a bias flag', () => {
  const boards = examples.map(previewBoard);
  expect(boards.filter((board) => firstPlaced(board)[0] === board.hypotheses[0])).toHaveLength(1);
  expect(
    boards.filter((board) => board.hypotheses.some((row) => tallyOf(board, row).oneSided)),
  ).toHaveLength(2);
});

test('the life decision is a choice, whose lead its last piece of evidence can overturn', () => {
  const choices = examples.filter(({ seed }) => seed.kind === 'choice');
  expect(choices.map(({ id }) => id)).toEqual(['life-decision']);
  const board = previewBoard(choices[0]!);
  const cell = { hypothesisId: board.hypotheses[0]!.id, evidenceId: board.evidence.at(-1)!.id };
  expect(firstPlaced(rateCell(board, cell, 'against'))[0]?.title).toMatch(/^Resign/);
});
