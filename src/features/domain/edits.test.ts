import { anyBoard, anyRandom, randomlyEdited } from '@test/arbitraries';
import { ARGUMENT, boardOf, concluded, NOW, testId } from '@test/builders';
import fc from 'fast-check';

import { clearCell, rateCell } from './cells';
import { copyBoard } from './copy';
import { addEvidence, deleteEvidence, editEvidence, setDateObserved } from './evidence';
import { falsifierState } from './falsifiers';
import {
  addHypotheses,
  deleteHypothesis,
  duplicateHypothesis,
  editHypothesis,
  reinstate,
  ruleOut,
} from './hypotheses';
import { ratingAt } from './ratings';
import { boardSchema } from './schema';
import { tallyOf } from './scores';
import { templateFromBoard } from './template';

const board = boardOf({ A: '+ - .', B: '0 na ++' });
const [a, b] = board.hypotheses.map(({ id }) => id);
const [e1, e2, e3] = board.evidence.map(({ id }) => id);
const values = ({ hypotheses }) =>
  hypotheses.map(({ ratings }) => [...ratings].map((_, at) => ratingAt(ratings, at)?.value));
const many = (count) => Array.from({ length: count }, () => ({ title: 'More' }));

test('new rows and columns start unrated, and deleting a column keeps the rest in place', () => {
  const grown = addEvidence(addHypotheses(board, many(1), testId), many(1), testId);
  expect(values(deleteEvidence(grown, e2))).toEqual([
    ['for', undefined, undefined],
    ['neutral', 'strongFor', undefined],
    [undefined, undefined, undefined],
  ]);
});

test('a note stays through a new rating, and goes with the rating or its column', () => {
  const cell = { hypothesisId: a, evidenceId: e3 };
  const noted = rateCell(rateCell(board, cell, 'for', ' Seen twice '), cell, 'against');
  expect(noted.hypotheses[0].ratingNotes).toEqual({ [e3]: 'Seen twice' });
  expect(clearCell(noted, cell)).toEqual(board);
  expect(deleteEvidence(noted, e3).hypotheses[0].ratingNotes).toBeUndefined();
});

test('a suggestion counts in the scores, and rating it confirms it', () => {
  const drafted = boardOf({ A: '- -' }, { suggested: [[true, true]] });
  const cell = { hypothesisId: drafted.hypotheses[0].id, evidenceId: drafted.evidence[0].id };
  expect(tallyOf(drafted, rateCell(drafted, cell, 'against').hypotheses[0])).toMatchObject({
    refutation: 2,
    suggested: 1,
  });
});

test('linked evidence means the falsifier was observed, and changes no rating', () => {
  const written = editHypothesis(board, a, { falsifier: 'It rains' });
  const linked = editEvidence(written, e1, { falsifiesHypothesisIds: [b] });
  expect(written.hypotheses.map((each) => falsifierState(written, each))).toEqual([
    'notObserved',
    'notSet',
  ]);
  expect(falsifierState(linked, linked.hypotheses[1])).toBe('observed');
  expect(values(linked)).toEqual(values(board));
  expect(deleteHypothesis(linked, b).evidence[0].falsifiesHypothesisIds).toEqual([]);
});

test('ruling out needs a steel-man, which reinstating keeps', () => {
  expect(() => ruleOut(board, a, 'Ten chars.', NOW)).toThrow('20 more characters');
  expect(reinstate(ruleOut(board, a, ARGUMENT, NOW), a).hypotheses[0]).toEqual({
    ...board.hypotheses[0],
    steelMan: ARGUMENT,
  });
});

test('a duplicate has the ratings, notes and falsifier of its original, and is in play', () => {
  const noted = rateCell(board, { hypothesisId: a, evidenceId: e1 }, 'for', 'Why');
  const linked = editEvidence(noted, e2, { falsifiesHypothesisIds: [a] });
  const id = testId();
  const split = boardSchema.parse(
    duplicateHypothesis(ruleOut(linked, a, ARGUMENT, NOW), a, 'A2', id),
  );
  expect(split.hypotheses[2]).toEqual({ ...noted.hypotheses[0], id, title: 'A2', order: 2 });
  expect(split.evidence[1].falsifiesHypothesisIds).toEqual([a, id]);
  const full = addHypotheses(board, many(28), testId);
  expect(() => duplicateHypothesis(full, a, 'A2', id)).toThrow('at most 30');
});

test('a list that would pass a limit is refused whole, with the limit named', () => {
  expect(addHypotheses(board, many(28), testId).hypotheses).toHaveLength(30);
  expect(() => addHypotheses(board, many(29), testId)).toThrow(/at most 30 .* room for 28/);
  expect(addEvidence(board, many(297), testId).evidence).toHaveLength(300);
  expect(() => addEvidence(board, many(298), testId)).toThrow(/at most 300 .* room for 297/);
});

test('a row added after an imported one with the highest order can be read back', () => {
  const [first, second] = board.hypotheses;
  const imported = { ...board, hypotheses: [first, { ...second, order: Number.MAX_SAFE_INTEGER }] };
  const { hypotheses } = boardSchema.parse(addHypotheses(imported, many(1), testId));
  expect(hypotheses.map(({ order }) => order)).toEqual([0, 1, 2]);
});

test('a copy is open, with the same reasoning and none of the ids', () => {
  const noted = rateCell(board, { hypothesisId: a, evidenceId: e1 }, 'for', 'Why');
  const original = concluded(editEvidence(noted, e1, { falsifiesHypothesisIds: [b] }));
  const copy = boardSchema.parse(copyBoard(original, { now: NOW, newId: testId }));
  expect(copy).toMatchObject({ title: 'A hard call (copy)' });
  expect(copy.conclusion).toBeUndefined();
  expect(values(copy)).toEqual(values(original));
  expect(copy.hypotheses[0].ratingNotes).toEqual({ [copy.evidence[0].id]: 'Why' });
  expect(JSON.stringify(copy)).not.toMatch(new RegExp([board.id, a, b, e1, e2, e3].join('|')));
});

test('evidence cannot be dated on a day that does not exist', () => {
  expect(() => setDateObserved(board, e1, '2026-02-30', NOW)).toThrow('not a real date');
});

test('a template keeps titles and falsifiers only', () => {
  const full = editHypothesis(board, a, { falsifier: 'It rains', notes: 'Private' });
  expect(templateFromBoard(full, 'Weather', testId(), NOW).hypotheses).toEqual([
    { title: 'A', falsifier: 'It rains' },
    { title: 'B' },
  ]);
});

test('no run of edits makes a board that cannot be read back', () => {
  fc.assert(
    fc.property(anyBoard, anyRandom, (start, random) => {
      const edited = randomlyEdited(random, start, 30);
      expect(boardSchema.parse(JSON.parse(JSON.stringify(edited)))).toEqual(edited);
    }),
  );
});

test('nothing but the title and the kind of a concluded board can be edited', () => {
  const closed = concluded(board);
  fc.assert(
    fc.property(anyRandom, (random) => {
      const after = randomlyEdited(random, closed, 1);
      expect({ ...after, title: closed.title, kind: closed.kind }).toEqual(closed);
    }),
    { numRuns: 200 },
  );
});
