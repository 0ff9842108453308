import { boardOf, NOW, testId } from '@test/builders';

import { copyBoard } from './copy';
import { templateFromBoard } from './template';

const context = { now: NOW, newId: testId };

test.each([
  ['Damp', [], 'Damp (copy)'],
  ['Damp', ['Damp (copy)'], 'Damp (copy 2)'],
  ['Damp (copy)', [], 'Damp (copy 2)'],
  ['x'.repeat(80), [], `${'x'.repeat(72)}… (copy)`],
  ['👍'.repeat(80), [`${'👍'.repeat(72)}… (copy)`], `${'👍'.repeat(70)}… (copy 2)`],
])('a copy of %s beside %j is %s', (title, taken, expected) => {
  expect(copyBoard(boardOf({}, { title }), context, taken).title).toBe(expected);
});

test.each([
  ['Damp', 'Damp (2)'],
  ['x'.repeat(80), `${'x'.repeat(75)}… (2)`],
])('a second template named %s is %s', (name, expected) => {
  const board = boardOf({ A: '' });
  const first = templateFromBoard(board, name, testId(), NOW, []);
  const second = templateFromBoard(board, name, testId(), NOW, [first]);
  expect([first.name, second.name]).toEqual([name, expected]);
});
