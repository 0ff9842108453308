import { boardOf } from '@test/builders';
import { callsAt } from '@test/forecasts';

import { setEvidenceAside } from '@/features/domain/evidence';
import type { Board, Outcome } from '@/features/domain/schema';
import { wordsFor } from '@/features/vocabulary/words';

import { cautionsAbout, describeLead } from './cautions';
import { asFrequency } from './odds';
import { perspective, scoreEffect } from './scoreEffect';

function withFirstAside(board: Board) {
  return setEvidenceAside(board, board.evidence[0]!.id, true);
}

test.each<[string[], Board]>([
  [[], boardOf({ A: '++ 0', B: '- 0' })],
  [['One-sided', '2 of 3 rated'], boardOf({ A: '+ + .', B: '- 0 0' })],
  [['Not the leader'], boardOf({ A: '-', B: '+' })],
  [['Not in first place'], boardOf({ A: '-', B: '+', C: '+' })],
  [['Not in first place'], boardOf({ A: '-', B: '.' })],
  [
    ['1 of 2 rated', '1 piece of evidence set aside'],
    withFirstAside(boardOf({ A: '. + .', B: '0 - 0' })),
  ],
  [
    ['1 suggested rating is unreviewed'],
    boardOf({ A: '0', B: '+' }, { suggested: [[false], [true]] }),
  ],
  [['Tied for the lead'], boardOf({ A: '+', B: '+' })],
  [
    ['2 suggested ratings are unreviewed'],
    boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] }),
  ],
])('choosing A draws the cautions %j', (labels, board) => {
  const cautions = cautionsAbout(board, board.hypotheses[0]!, wordsFor(true));
  expect(cautions.map(({ label }) => label)).toEqual(labels);
});

test('a tie of three counts both rivals', () => {
  const board = boardOf({ A: '+', B: '+', C: '+' });
  const [tie] = cautionsAbout(board, board.hypotheses[0]!, wordsFor(true));
  expect(tie?.detail).toBe('The matrix does not separate it from “B” or 1 other.');
});

test('every confidence reads as a frequency of exactly that size', () => {
  expect([70, 25, 95].map(asFrequency)).toEqual(['7 times in 10', '1 time in 4', '19 times in 20']);
  for (let percent = 0; percent <= 100; percent++) {
    const [times, outOf] = asFrequency(percent).match(/\d+/g)!.map(Number);
    expect(times! * 100).toBe(percent * outOf!);
  }
});

test.each([
  [/least refuted leads/, boardOf({ A: '+', B: '-' })],
  [/tied/, boardOf({ A: '+', B: '+' })],
  [
    /^No leader yet: 2 suggestions to review/,
    boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] }),
  ],
  [/^No leader yet.*not rated yet/, boardOf({ A: '.', B: '-' })],
])('the first step names a leader only where there is one: %s', (wording, board) => {
  expect(describeLead(board)).toMatch(wording);
});

test.each<[Outcome | undefined, Outcome, string, RegExp]>([
  [undefined, 'right', '0.23', /^Up from 0.09 with this decision/],
  ['right', 'wrong', '0.13', /^Down from 0.23 with this edit/],
  ['wrong', 'right', '0.23', /^Up from 0.13/],
  ['right', 'unclear', '0.09', /^Down from 0.23.*left out/],
  ['unclear', 'wrong', '0.13', /^Up from 0.09/],
  [undefined, 'unclear', '0.09', /^An unclear outcome is left out/],
  ['right', 'right', '0.23', /^It would be 0.09 without/],
])('beside 70%% Right, 40%% going from %s to %s gives %s', (before, after, score, effect) => {
  expect(scoreEffect(callsAt(70, 1, 1), 40, before, after)).toEqual({
    score,
    effect: expect.stringMatching(effect),
  });
});

test('a lone decision has nothing to be set against', () => {
  expect(scoreEffect([], 80, undefined, 'right').effect).toMatch(/only scored decision/);
  expect(scoreEffect([], 80, 'right', 'wrong').effect).toMatch(/^Up from 0.04/);
  expect(scoreEffect([], 80, 'right', 'unclear').score).toBeUndefined();
});

test('one result is kept in proportion', () => {
  expect(perspective(80, 'wrong')).toBe('At 80%, expect this result 2 times in 10.');
  expect(perspective(100, 'wrong')).toMatch(/no room/);
});
