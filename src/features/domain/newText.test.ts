import { boardOf, NOW, testId } from '@test/builders';

import { addDays, dayOf } from '@/utils/days';

import { renameBoard, setQuestion } from './board';
import { copyBoard } from './copy';
import { addEvidence, editEvidence, setDateObserved, setEvidenceAside } from './evidence';
import { addHypotheses, duplicateHypothesis, editHypothesis, ruleOut } from './hypotheses';
import { boardSchema } from './schema';
import { boardFromSeed } from './seed';
import { seedFromTemplate, templateFromBoard } from './template';

const board = boardOf({ A: '+', B: '-' });
const [{ id: row }] = board.hypotheses;
const [{ id: column }] = board.evidence;
const context = { now: NOW, newId: testId };

describe.each([
  ['a board', (title) => renameBoard(board, title).title],
  ['a new hypothesis', (title) => addHypotheses(board, [{ title }], testId).hypotheses[2].title],
  ['a hypothesis', (title) => editHypothesis(board, row, { title }).hypotheses[0].title],
  ['a duplicate', (title) => duplicateHypothesis(board, row, title, testId()).hypotheses[2].title],
  ['new evidence', (title) => addEvidence(board, [{ title }], testId).evidence[1].title],
  ['evidence', (title) => editEvidence(board, column, { title }).evidence[0].title],
  ['a template', (title) => templateFromBoard(board, title, testId(), NOW).name],
])('the title of %s', (_, stored) => {
  test('is refused when nothing of it can be seen', () => {
    for (const title of ['\u200b', '\u2060 \u200d', '\u3164', '\u00ad\ufe0f', '\u2800', '\0']) {
      expect(() => stored(title)).toThrow("can't be empty");
    }
  });

  test('takes a space for a line break, and keeps the joiners that its script needs', () => {
    expect(stored('Roof \r\n\n leak\u2028again')).toBe('Roof leak again');
    expect(stored('می\u200cرود 👩\u200d🔬')).toBe('می\u200cرود 👩\u200d🔬');
  });
});

test('invisible characters count towards neither limit, and what is accepted reads back', () => {
  expect(() => ruleOut(board, row, '\u200b'.repeat(30), NOW)).toThrow('30 more characters');
  const full = renameBoard(board, 'x\u200b'.repeat(80));
  expect(boardSchema.parse(full).title).toBe(full.title);
  expect(() => renameBoard(board, `x${'\u200b'.repeat(5000)}`)).toThrow('too long');
  expect(editHypothesis(board, row, { falsifier: '\u200b' })).toEqual(board);
});

test('evidence can be dated today, and no later', () => {
  const today = dayOf(NOW);
  expect(setDateObserved(board, column, today, NOW).evidence[0].observedAt).toBe(today);
  expect(() => setDateObserved(board, column, addDays(today, 1), NOW)).toThrow('after today');
});

test('what version 1 allowed still opens, and is untouched by edits to other fields', () => {
  const unseen = { title: '\u200b', steelMan: '\u200b'.repeat(30) };
  const future = { title: 'Two\nlines', observedAt: '2031-01-01' };
  const old = boardSchema.parse({
    ...board,
    title: '\u200b',
    hypotheses: [{ ...board.hypotheses[0], ...unseen }, board.hypotheses[1]],
    evidence: [{ ...board.evidence[0], ...future }],
  });
  const edited = [
    (b) => renameBoard(setQuestion(b, 'Why?'), b.title),
    (b) => editHypothesis(b, row, { title: unseen.title, notes: 'A note' }),
    (b) => ruleOut(b, row, unseen.steelMan, NOW),
    (b) => editEvidence(b, column, { title: future.title, source: 'Ann' }),
    (b) => setDateObserved(b, column, future.observedAt, NOW),
    (b) => setEvidenceAside(b, column, true),
    (b) => copyBoard(b, context),
  ].reduce((next, edit) => boardSchema.parse(edit(next)), old);
  expect(edited.hypotheses[0]).toMatchObject({ ...unseen, notes: 'A note', status: 'ruledOut' });
  expect(edited.evidence[0]).toMatchObject({ ...future, source: 'Ann' });

  const seed = seedFromTemplate(templateFromBoard(old, 'Old', testId(), NOW));
  expect(boardFromSeed(seed, 'template', context).hypotheses[0].title).toBe(unseen.title);
});
