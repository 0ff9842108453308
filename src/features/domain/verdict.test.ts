import { callsAt, recordOf } from '@test/forecasts';
import { pick, seededRandom, type Random } from '@test/generate';

import type { Call } from './calibration';
import { Judge, verdictOf } from './verdict';

test.each([
  ['40: 6 of 6; 60: 9 of 9', '586', 'tooDoubtful'],
  ['40: 0 of 6; 60: 0 of 9', '1578', 'tooHopeful'],
  ['90: 3 of 6; 10: 3 of 6', '108', 'overconfident'],
  ['55: 1 of 2; 65: 3 of 5; 70: 7 of 8; 80: 5 of 8; 90: 1 of 5', '93', 'sureCalls'],
  ['10: 0 of 12', '1.2', undefined],
  ['100: 9 of 10', '1.6', undefined],
])('%s is evidence of %s for %s', (record, shown, kind) => {
  const { evidence, fault } = verdictOf(recordOf(record));
  expect([evidence.toFixed(evidence < 10 ? 1 : 0), fault]).toEqual([shown, kind]);
});

test('calls that go further the way that they lean are underconfident', () => {
  expect(verdictOf(recordOf('70: 15 of 15; 30: 0 of 15')).fault).toBe('underconfident');
});

test('a verdict takes ten decisions, however they went', () => {
  expect(verdictOf(callsAt(100, 9, 0)).fault).toBeUndefined();
  expect(verdictOf(callsAt(100, 10, 0)).fault).toBe('sureCalls');
});

test('someone who says 0 or 100 and is never surprised is not told to be surer', () => {
  expect(verdictOf(recordOf('100: 2000 of 2000; 0: 0 of 2000')).fault).toBeUndefined();
});

test('ratios too large for a number still name the right fault', () => {
  expect(verdictOf(recordOf('60: 500 of 5000; 80: 1250 of 5000')).fault).toBe('tooHopeful');
});

/** The share of 2,000 people who see a verdict, looking after every check-in. */
function shareWhoSee(checkIns: number, call: (random: Random) => Call) {
  const PEOPLE = 2000;
  const random = seededRandom(1);
  let saw = 0;
  for (let person = 0; person < PEOPLE; person++) {
    const judge = new Judge();
    let seen = false;
    for (let count = 0; count < checkIns && !seen; count++) {
      judge.hear(call(random));
      seen = judge.verdict().fault !== undefined;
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
  ['always 90%', [90]],
])('at most 1 calibrated person in 20 gets a verdict in 500 check-ins: %s', (_name, habits) => {
  const share = shareWhoSee(500, (random) => {
    const confidence = pick(random, habits);
    return { confidence, hit: random() * 100 < confidence };
  });
  expect(share).toBeLessThanOrEqual(0.05);
});

test('saying 90% and being right 60% of the time is nearly always caught by 40', () => {
  const share = shareWhoSee(40, (random) => ({ confidence: 90, hit: random() < 0.6 }));
  expect(share).toBeGreaterThanOrEqual(0.95);
});
