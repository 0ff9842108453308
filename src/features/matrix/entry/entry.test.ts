import { generateBoard, seededRandom } from '@test/generate';

import { entryProblem, EVIDENCE_ENTRY, HYPOTHESIS_ENTRY } from './entryKinds';
import { splitList } from './splitList';

test.each([
  ['- one\r\n\r\n- two\r•\tthree\u2028  - four\n', ['one', 'two', 'three', 'four']],
  ['1. one\n2) two\n(3) three\n4.1. four\n5.', ['one', 'two', 'three', 'four']],
  ['a) one\nB. two\n(iii) three', ['one', 'two', 'three']],
  ['1. one\n2. two\ne. coli', ['one', 'two', 'e. coli']],
  ['c. three\nd. four', ['three', 'four']],
  ['- [x] one\n- [ ] two', ['one', 'two']],
  [
    '•\tone\r\no\ttwo\r\n\uf0a7\tthree\r\n\uf0b7 four\r\nplain',
    ['one', 'two', 'three', 'four', 'plain'],
  ],
  [
    '- The gutter is\n  blocked\n- A pipe\n  leaks\n  badly',
    ['The gutter is blocked', 'A pipe leaks badly'],
  ],
  ['I. one\nII. two\nIII. three', ['one', 'two', 'three']],
  ['➢ one\n\uf0d8\ttwo\n---\no   three', ['one', 'two', 'three']],
  ['    one\n    two', ['one', 'two']],
  [
    '* **Bold** move\n* _very_ *odd*, `code`\n* ***both***',
    ['Bold move', 'very odd, code', 'both'],
  ],
  ['- > 50% churned\n- - 12% margin', ['> 50% churned', '- 12% margin']],
  ['Gutter\tTiles\t\tPipe\r\n', ['Gutter', 'Tiles', 'Pipe']],
  ['"Two\nlines"\r\nOne\r\n', ['Two lines', 'One']],
  ['Rain\tMonday\nSun\tFriday', ['Rain Monday', 'Sun Friday']],
  ['•\tOnly', ['Only']],
  ['1.\tOnly', ['Only']],
  [' 1. FC Köln wins \n', ['1. FC Köln wins']],
  [' \n\t\n\u200b', []],
])('%j is split into %j', (text, items) => {
  expect(splitList(text)).toEqual(items);
});

test.each([
  [['> 50% churned', '+ 3 points', 'e. coli found', 'Plain', '- 12% margin', 'o well']],
  [['- 12% margin', 'Plain']],
  [['✓ Backups ran', '✗ Alerts fired']],
  [['E. coli', 'S. aureus', 'A. baumannii']],
  [['-5% margin', '3.5 stars', '2019. A bad year', 'E. coli']],
  [['2*3*4 is 24', 'max_retry_count is 0', '5 * 3 * 2', '"Never"', '"No," said Ann']],
])('the lines %j stay whole', (lines) => {
  expect(splitList(lines.join('\n'))).toEqual(lines);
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
