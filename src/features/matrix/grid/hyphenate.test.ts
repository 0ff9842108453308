import { hyphenate } from './hyphenate';

test('only words too long for a line can break, and at syllables', () => {
  const breaks = hyphenate(
    'Conversion fell: everything expensive, subscriptions שלום 1234567890',
    9,
  );
  expect(breaks.replaceAll('\u00ad', '-')).toBe(
    'Con-ver-sion fell: eve-ry-thing expensive, subs-crip-tions שלום 1234567890',
  );
});
