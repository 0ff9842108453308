import { RATING_VALUES } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { boardFromSeed } from '@/features/domain/seed';

import { concluded, daysAfter, NOW, testId } from './builders';

export type Random = () => number;

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const remixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((remixed ^ (remixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function pick<T>(random: Random, items: readonly T[]): T {
  return items[Math.floor(random() * items.length)] as T;
}

const WORDS = (
  'price supplier launch delay survey rival budget damp roof contract sample drift café team ' +
  'offer winter audit margin fault sensor rent school trial invoice signal rumour slower doubled'
).split(' ');

function sentence(random: Random, fewest: number, most: number): string {
  const length = fewest + Math.floor(random() * (most - fewest + 1));
  const text = Array.from({ length }, () => pick(random, WORDS)).join(' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** An open board of the given size, with about `rated` of its cells filled in. */
export function generateBoard(
  random: Random,
  rows: number,
  columns: number,
  rated = 1,
  now = NOW,
): Board {
  const hypotheses = Array.from({ length: rows }, () => ({ title: sentence(random, 3, 8) }));
  const evidence = Array.from({ length: columns }, () => ({ title: sentence(random, 3, 12) }));
  const ratings = hypotheses.map(() =>
    evidence.map(() => (random() < rated ? pick(random, RATING_VALUES) : null)),
  );
  const seed = { title: sentence(random, 3, 7), hypotheses, evidence, ratings };
  return boardFromSeed(seed, 'blank', { now, newId: testId });
}

/** Small boards over the five years before `NOW`. Of those not `resolved`, half are open. */
export function generateJournal(random: Random, count: number, resolved = 0.6): Board[] {
  return Array.from({ length: count }, () => {
    const at = daysAfter(NOW, -(30 + random() * 1800));
    const board = generateBoard(random, pick(random, [3, 4, 5]), pick(random, [5, 7, 9]), 1, at);
    const confidence = 5 * (6 + Math.floor(random() * 15));
    if (random() >= resolved) return random() < 0.5 ? board : concluded(board, { confidence, at });
    const outcome = random() * 100 < confidence ? 'right' : 'wrong';
    return concluded(board, { confidence, at, outcome });
  });
}
