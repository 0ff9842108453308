import { lengthNote } from './lengthNote';

test.each([
  ['30 more characters', ' '.repeat(30), { minLength: 30 }],
  ['15 more characters', '👍'.repeat(15), { minLength: 30 }],
  ['1 more character', 'x'.repeat(29), { minLength: 30 }],
  [undefined, 'x'.repeat(30), { minLength: 30 }],
  [undefined, 'x'.repeat(63), { maxLength: 80 }],
  ['80 / 80', 'x'.repeat(80), { maxLength: 80 }],
  ['2 characters too many', 'x'.repeat(82), { maxLength: 80 }],
  ['1 / 2,000', 'x', { maxLength: 2000, alwaysCount: true }],
])('the note reads %j', (note, text, limits) => {
  expect(lengthNote(text, limits)?.text).toBe(note);
});
