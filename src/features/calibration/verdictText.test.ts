import { callsAt, recordOf, WNBA_FORECASTS } from '@test/forecasts';
import fc from 'fast-check';

import type { Call } from '@/features/domain/calibration';

import { verdictText } from './verdictText';

function read(calls: Call[]) {
  const { headline, detail } = verdictText(calls, 'came true');
  return `${headline} ${detail}`.replace(' Chance is a poor explanation.', '');
}

test.each([
  [
    '40: 6 of 6; 60: 9 of 9',
    'You are too doubtful. You were 52% sure on average, and 15 of 15 came true: that is 100%.',
  ],
  [
    '40: 0 of 6; 60: 0 of 9',
    'You are too hopeful. You were 52% sure on average, and 0 of 15 came true: that is 0%.',
  ],
  [
    '90: 3 of 6; 10: 3 of 6',
    'You are overconfident. At 90%, you were right 3 times in 6: that is 50%. At 10%, 3 of 6 came true: that is 50%.',
  ],
  [
    '55: 1 of 2; 65: 3 of 5; 70: 7 of 8; 80: 5 of 8; 90: 1 of 5',
    'Your surest calls miss too often. At 90% or more, you were right 1 time in 5.',
  ],
  [
    '5: 7 of 10; 25: 5 of 20; 95: 3 of 3',
    'Your surest calls miss too often. At 10% or less, 7 of 10 came true.',
  ],
  [
    '60: 10 of 10; 70: 10 of 10; 30: 0 of 15',
    'You are underconfident. At 60% or more (65% on average), you were right 20 times in 20: that is 100%. At 30%, 0 of 15 came true: that is 0%.',
  ],
  [
    '10: 0 of 12',
    'No pattern stands out yet in your confidence. You were 10% sure on average, and 0 of 12 came true: that is 0%.',
  ],
  [
    '70: 0 of 1',
    'It is too early to tell. You were 70% sure, and 0 of 1 came true. A pattern takes at least 10 decisions.',
  ],
])('%s reads “%s”', (record, sentences) => {
  expect(read(recordOf(record))).toBe(sentences);
});

test('real forecasts are not praised for want of a fault', () => {
  expect(read(WNBA_FORECASTS)).toBe(
    'No pattern stands out yet in your confidence. You were 61% sure on average, and 244 of 450 came true: that is 54%.',
  );
});

test('every figure in a verdict points the way of its fault', () => {
  const level = fc
    .tuple(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 1, max: 25 }), fc.nat(100))
    .map(([step, count, rate]) => callsAt(5 * step, count, Math.round((count * rate) / 100)));
  const FIGURES = /(\d+)%[^%]*?(\d+)(?: times? in| of) (\d+)/g;
  fc.assert(
    fc.property(fc.array(level, { minLength: 1, maxLength: 6 }), (levels) => {
      const { kind, detail } = verdictText(levels.flat(), 'came true');
      if (kind === 'none') return;
      const figures = [...detail.matchAll(FIGURES)].map((match) => match.slice(1).map(Number));
      expect(figures.length).toBeGreaterThan(0);
      for (const [said, hits, count] of figures) {
        const outward = Math.sign(said - 50);
        const expected = {
          tooHopeful: -1,
          tooDoubtful: 1,
          underconfident: outward,
          overconfident: -outward,
          sureCalls: -outward,
        };
        expect(Math.sign((100 * hits) / count - said)).toBe(expected[kind]);
      }
    }),
    { numRuns: 1000 },
  );
});
