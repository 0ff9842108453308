import { boardOf, concluded } from '@test/builders';
import { callsAt, resolvedBoards, WNBA_FORECASTS } from '@test/forecasts';
import fc from 'fast-check';

import { formatBrier, totalError } from './brier';
import {
  bucketLabel,
  bucketOf,
  bucketsOf,
  hitRateInterval,
  scoredDecisions,
  totalsOf,
} from './calibration';
import { summarise } from './summary';
import { verdictOf } from './verdict';

const anyCalls = fc.array(
  fc.record({ confidence: fc.integer({ min: 0, max: 100 }), hit: fc.boolean() }),
  { minLength: 1, maxLength: 200 },
);

function boundsOf(index: number) {
  const [low, high] = bucketLabel(index).match(/\d+/g)!.map(Number);
  return { low: low!, high: high! };
}

test('only Right and Wrong are scored, in the order they were resolved', () => {
  const open = boardOf({ A: '+', B: '-' });
  const [first, second, third] = resolvedBoards(callsAt(80, 3, 2));
  const boards = [second!, open, third!, concluded(open), first!];
  const summaries = [...boards, concluded(open, { outcome: 'unclear' })].map(summarise);
  expect(scoredDecisions(summaries).map(({ board, hit }) => [board.title, hit])).toEqual([
    ['Call 1', true],
    ['Call 2', true],
    ['Call 3', false],
  ]);
});

describe('buckets', () => {
  test('every confidence from 0 to 100 lands in the one bucket whose label holds it', () => {
    const labelled = Array.from({ length: 10 }, (_, index) => ({ index, ...boundsOf(index) }));
    for (let confidence = 0; confidence <= 100; confidence++) {
      const holders = labelled.filter(({ low, high }) => low <= confidence && confidence <= high);
      expect(holders.map(({ index }) => index)).toEqual([bucketOf(confidence)]);
    }
  });

  test('any calls are shared out whole, and each bucket agrees with a recount', () => {
    fc.assert(
      fc.property(anyCalls, (calls) => {
        const buckets = bucketsOf(calls);
        expect(buckets.reduce((sum, { count }) => sum + count, 0)).toBe(calls.length);
        for (const bucket of buckets) {
          const { low, high } = boundsOf(bucket.index);
          const inside = calls.filter(({ confidence }) => confidence >= low && confidence <= high);
          expect(bucket.calls).toEqual(inside);
          expect(bucket.hits).toBe(inside.filter(({ hit }) => hit).length);
          expect(bucket.meanConfidence).toBeGreaterThanOrEqual(low);
          expect(bucket.meanConfidence).toBeLessThanOrEqual(high);
          const interval = hitRateInterval(bucket);
          expect(interval.low).toBeLessThanOrEqual(bucket.hitRate + 1e-9);
          expect(interval.high).toBeGreaterThanOrEqual(bucket.hitRate - 1e-9);
        }
      }),
    );
  });

  test.each([
    [6, 10, 31, 83],
    [1, 1, 21, 100],
    [0, 1, 0, 79],
    [10, 10, 72, 100],
  ])('%i of %i gives an interval of %i to %i percent', (hits, count, low, high) => {
    const interval = hitRateInterval({ hits, count });
    expect([Math.round(interval.low), Math.round(interval.high)]).toEqual([low, high]);
  });
});

describe('the Brier score', () => {
  test.each([
    ['0.34', callsAt(80, 2, 1)],
    ['0.03', [...callsAt(80, 1, 1), ...callsAt(90, 1, 1)]],
    ['0.15', [...callsAt(80, 1, 1), ...callsAt(50, 1, 1)]],
    ['0.25', callsAt(50, 7, 3)],
    ['0.00', callsAt(100, 3, 3)],
    ['1.00', callsAt(100, 3, 0)],
  ])('shows as %s, a half rounding up', (shown, calls) => {
    expect(formatBrier(calls)).toBe(shown);
  });

  test('is the mean squared error', () => {
    fc.assert(
      fc.property(anyCalls, (calls) => {
        const errors = calls.map(({ confidence, hit }) => (confidence / 100 - Number(hit)) ** 2);
        const mean = errors.reduce((a, b) => a + b) / calls.length;
        expect(Math.abs(Number(formatBrier(calls)) - mean)).toBeLessThan(0.005 + 1e-9);
      }),
    );
  });
});

test("FiveThirtyEight's 450 WNBA forecasts give their known figures", () => {
  const decisions = scoredDecisions(resolvedBoards(WNBA_FORECASTS).map(summarise));
  expect(totalsOf(decisions)).toMatchObject({
    count: 450,
    hits: 244,
    meanConfidence: expect.closeTo(60.7, 1),
  });
  expect(totalError(decisions) / 10_000 / 450).toBeCloseTo(0.2189, 4);
  expect(formatBrier(decisions)).toBe('0.22');
  expect(verdictOf(decisions).fault).toBeUndefined();
  expect(verdictOf(decisions).evidence).toBeLessThan(0.01);
});
