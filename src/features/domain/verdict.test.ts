import { callsAt } from '@test/forecasts';
import { pick, seededRandom, type Random } from '@test/generate';

import type { Call } from './calibration';
import { verdictOf, type Verdict } from './verdict';

test.each<[string, Verdict, Call[]]>([
  ['nine certain misses', 'tooEarly', callsAt(100, 9, 0)],
  ['ten certain misses', 'overconfident', callsAt(100, 10, 0)],
  ['ten certain hits', 'couldBeChance', callsAt(100, 10, 10)],
  ['7 of 10 at 90%', 'couldBeChance', callsAt(90, 10, 7)],
  ['6 of 10 at 90%', 'overconfident', callsAt(90, 10, 6)],
  ['20 of 20 at 60%', 'underconfident', callsAt(60, 20, 20)],
  ['0 of 20 at 40%', 'underconfident', callsAt(40, 20, 0)],
  [
    'coin tosses at 90% and at 10%',
    'overconfident',
    [...callsAt(90, 10, 5), ...callsAt(10, 10, 5)],
  ],
])('%s is %s', (_name, verdict, calls) => {
  expect(verdictOf(calls)).toBe(verdict);
});

/** The share of 4,000 people who see one of `verdicts`, looking after every check-in. */
function shareWhoSee(verdicts: Verdict[], checkIns: number, call: (random: Random) => Call) {
  const PEOPLE = 4000;
  const random = seededRandom(1);
  let saw = 0;
  for (let person = 0; person < PEOPLE; person++) {
    const calls: Call[] = [];
    let seen = false;
    while (calls.length < checkIns && !seen) {
      calls.push(call(random));
      seen = verdicts.includes(verdictOf(calls));
    }
    if (seen) saw++;
  }
  return saw / PEOPLE;
}

function steps(from: number, to: number) {
  return Array.from({ length: (to - from) / 5 + 1 }, (_, step) => from + 5 * step);
}

test.each([
  ['50 to 95%', steps(50, 95)],
  ['0 to 100%', steps(0, 100)],
  ['always 70%', [70]],
  ['always 90%', [90]],
])('at most 1 calibrated person in 20 gets a verdict in 100 check-ins: %s', (_name, habits) => {
  const share = shareWhoSee(['overconfident', 'underconfident'], 100, (random) => {
    const confidence = pick(random, habits);
    return { confidence, hit: random() * 100 < confidence };
  });
  expect(share).toBeLessThanOrEqual(0.05);
});

test('saying 90% and being right 60% of the time is nearly always caught by 40', () => {
  const share = shareWhoSee(['overconfident'], 40, (random) => ({
    confidence: 90,
    hit: random() < 0.6,
  }));
  expect(share).toBeGreaterThan(0.98);
});
