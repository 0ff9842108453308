import type { Odds } from '../engines/model';

/** Stands for the chance of a word that is not among the likeliest. */
const UNLISTED = 1e-4;

/** The logarithm of the chance that one of `words` comes next. */
export function logChance(odds: Odds, ...words: string[]): number {
  const chance = odds
    .filter(({ token }) => words.includes(token.trim()))
    .reduce((sum, { probability }) => sum + probability, 0);
  return Math.log(Math.max(chance, UNLISTED));
}
