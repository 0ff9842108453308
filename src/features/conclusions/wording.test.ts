import { boardOf } from '@test/builders';
import { callsAt } from '@test/forecasts';

import type { Board } from '@/features/domain/schema';
import { wordsFor } from '@/features/vocabulary/words';

import { cautionsAbout } from './cautions';
import { asFrequency } from './odds';
import { perspective, scoreEffect } from './scoreEffect';

test.each<[string[], Board]>([
  [[], boardOf({ A: '++ 0', B: '- 0' })],
  [['One-sided', '2 of 3 rated'], boardOf({ A: '+ + .', B: '- 0 0' })],
  [['Not the leader'], boardOf({ A: '-', B: '+' })],
  [['Tied for the lead'], boardOf({ A: '+', B: '+' })],
  [
    ['2 suggested ratings are unreviewed'],
    boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] }),
  ],
])('choosing A draws the cautions %j', (labels, board) => {
  const cautions = cautionsAbout(board, board.hypotheses[0]!, wordsFor(true));
  expect(cautions.map(({ label }) => label)).toEqual(labels);
});

test('every confidence reads as a frequency of exactly that size', () => {
  expect([70, 25, 95].map(asFrequency)).toEqual(['7 times in 10', '1 time in 4', '19 times in 20']);
  for (let percent = 0; percent <= 100; percent++) {
    const [times, outOf] = asFrequency(percent).match(/\d+/g)!.map(Number);
    expect(times! * 100).toBe(percent * outOf!);
  }
});

test('an outcome is set against the score without it', () => {
  const [hit, miss] = callsAt(80, 2, 1);
  expect(scoreEffect([], hit)).toEqual({ score: '0.04', effect: expect.stringMatching(/first/) });
  expect(scoreEffect([hit!], miss).effect).toMatch(/^Up from 0.04/);
  expect(scoreEffect([miss!], hit).effect).toMatch(/^Down from 0.64/);
  expect(scoreEffect([hit!], hit).effect).toMatch(/where it was/);
  expect(scoreEffect([miss!], undefined).score).toBe('0.64');
  expect(scoreEffect([], undefined).score).toBeUndefined();
  expect(perspective(miss!)).toBe('At 80%, expect that 2 times in 10.');
  expect(perspective({ confidence: 100, hit: false })).toMatch(/no room/);
});
