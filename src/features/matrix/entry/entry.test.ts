import { generateBoard, seededRandom } from '@test/generate';

import { entryProblem, EVIDENCE_ENTRY, HYPOTHESIS_ENTRY } from './entryKinds';
import { splitList } from './splitList';

test.each([
  ['- one\r\n\r\n* two\r•\tthree\u2028  – four\n', ['one', 'two', 'three', 'four']],
  ['1. one\n2) two\n(3) three\n4.1. four\n5.', ['one', 'two', 'three', 'four']],
  ['a) one\nb. two\n(iii) three\n- [x] four', ['one', 'two', 'three', 'four']],
  [
    '-5% margin\n3.5 stars\n2019. A bad year\nE. coli',
    ['-5% margin', '3.5 stars', '2019. A bad year', 'E. coli'],
  ],
  [' 1. FC Köln wins \n', ['1. FC Köln wins']],
  [' \n\t\n', []],
])('%j is split into %j', (text, items) => {
  expect(splitList(text)).toEqual(items);
});

test('a list is taken whole or refused with the cause', () => {
  const board = generateBoard(seededRandom(1), 28, 300);
  expect(entryProblem(HYPOTHESIS_ENTRY, board, ['a', 'b'])).toBeUndefined();
  expect(entryProblem(HYPOTHESIS_ENTRY, board, ['a', 'b', 'c'])).toMatch(
    /most 30 .* 2 more. This list has 3/,
  );
  expect(entryProblem(HYPOTHESIS_ENTRY, board, ['a', 'b'.repeat(121)])).toMatch(
    /^Item 2: 1 character too long/,
  );
  expect(entryProblem(HYPOTHESIS_ENTRY, board, [])).toMatch(/empty/);
  expect(entryProblem(EVIDENCE_ENTRY, board, ['a'])).toMatch(/most 300/);
});
