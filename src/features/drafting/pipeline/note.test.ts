import { noteOf } from './note';
import { splitSentences } from './sentences';

const note = (text: string, letters: number) => noteOf(splitSentences(text), letters);

test('a short note keeps the question and the first sentences', () => {
  const text = 'It leaks. It is old. It rained on Monday. Why?';
  expect(note(text, Infinity)).toBe(text);
  expect(note(text, 22)).toBe('It leaks. It is old. Why?');
});

test('one endless sentence is read as far as there is room', () => {
  expect(note('it leaks and it drips and it is old', 8)).toBe('it leaks');
});

test('the longest description in Chinese is cut to fit the context, and in English is not', () => {
  expect(note('客人比去年少了很多。'.repeat(200), Infinity).length).toBeLessThan(1300);
  expect(note('It leaks. '.repeat(200), Infinity)).toHaveLength(1999);
});
