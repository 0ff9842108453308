import { foldText, quoted } from './text';

test('right-to-left words are isolated within an English line, and others are left alone', () => {
  expect(quoted('Émile 👍')).toBe('“Émile 👍”');
  expect(quoted('כן?')).toBe('“\u200e\u2068כן?\u2069”');
  expect(quoted('20% نعم')).toBe('“\u200e\u206820% نعم\u2069”');
});

test.each([
  ['won’t', "won't"],
  ['Łódź', 'lodz'],
  ['Tromsø', 'TROMSO'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['Müller', 'muller'],
  ['İstanbul', 'istanbul'],
  ['“oﬃce” – 2', '"office" - 2'],
  ['Οδός', 'ΟΔΟΣ'],
  ['Κόσμος', 'ΚΟΣ'],
  ['Ёлка', 'елка'],
  ['שלום עולם', 'עולם'],
  ['東京の天気', '天気'],
  ['서울 날씨', '날씨'],
])('%s is found by %s', (text, query) => {
  expect(foldText(text)).toContain(foldText(query));
});

test('different words in other scripts stay different', () => {
  const words = ['東京', '京都', 'мир', 'мор', 'שלום', 'עולם', 'ναι', 'όχι', 'かき', 'かぎ'];
  expect(new Set(words.map(foldText)).size).toBe(words.length);
});
