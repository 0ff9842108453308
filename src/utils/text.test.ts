import { quoted } from './text';

test('right-to-left words are isolated within an English line, and others are left alone', () => {
  expect(quoted('Émile 👍')).toBe('“Émile 👍”');
  expect(quoted('כן?')).toBe('“\u200e\u2068כן?\u2069”');
  expect(quoted('20% نعم')).toBe('“\u200e\u206820% نعم\u2069”');
});
