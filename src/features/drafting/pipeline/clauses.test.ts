import fc from 'fast-check';

import { textLength } from '@/utils/text';

import { splitClauses } from './clauses';

const texts = (description: string) => splitClauses(description).map(({ text }) => text);

test.each([
  [
    'Dr. Lee paid $3.50 for it. It broke! Nobody knows… Sales fell.',
    ['Dr. Lee paid $3.50 for it', 'It broke!', 'Nobody knows', 'Sales fell'],
  ],
  ['- first fact\n* second fact\r\n3. third fact', ['first fact', 'second fact', 'third fact']],
  [
    'the fan is loud, the case is hot and the screen goes black',
    ['the fan is loud', 'the case is hot', 'the screen goes black'],
  ],
  [
    'We sell salt and pepper. Prices rose, but nobody left. Costs fell.',
    ['We sell salt and pepper', 'Prices rose, but nobody left', 'Costs fell'],
  ],
  ['客人越来越少。价格没有变。对面新开了一家。', ['客人越来越少', '价格没有变', '对面新开了一家']],
  ['It rained. It rained. 👍👍👍👍. ok.', ['It rained']],
])('splits %j', (description, expected) => {
  expect(texts(description)).toEqual(expected);
});

test('questions and headings are not statements, and a dilemma stays whole', () => {
  expect(
    splitClauses('What I know:\nIt leaks.\nShould I quit my job and move to the coast?'),
  ).toEqual([
    { number: 1, text: 'What I know:', isStatement: false },
    { number: 2, text: 'It leaks', isStatement: true },
    { number: 3, text: 'Should I quit my job and move to the coast?', isStatement: false },
  ]);
});

test('every clause is a stretch of the description, short enough for a title', () => {
  const piece = fc.oneof(
    fc.lorem({ maxCount: 80 }),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('. ', ', ', ' and ', '\n- ', '? ', '。', 'x'.repeat(700)),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const description = pieces.join('');
      for (const text of texts(description)) {
        expect(description.normalize('NFC')).toContain(text);
        expect(textLength(text)).toBeLessThanOrEqual(300);
      }
    }),
  );
});
