import { isActive } from './board';
import { priorsOf } from './priors';
import type { Board } from './schema';
import { tallyOf } from './scores';

type Posteriors = ReadonlyMap<string, number>;

// Every row of the grid asks for them after a tap.
const known = new WeakMap<Board, Posteriors>();

/** An open board follows the Settings switch. Its own `bayesMode` counts once it is concluded. */
export function bayesModeOf(board: Board, strictBayes: boolean): boolean {
  return board.conclusion ? board.bayesMode : strictBayes;
}

/** The posterior of each active hypothesis, by id. */
export function posteriorsOf(board: Board): Posteriors {
  let posteriors = known.get(board);
  if (!posteriors) known.set(board, (posteriors = weigh(board)));
  return posteriors;
}

function weigh(board: Board): Posteriors {
  const { hypotheses } = board;
  const priors = priorsOf(hypotheses);
  // The likelihood ratios ¼, ½, 1, 2 and 4 are 2 to the power of a rating's support minus its
  // refutation, so the scores already hold the logarithm of a row's product.
  const rows = hypotheses.flatMap((hypothesis, index) => {
    if (!isActive(hypothesis)) return [];
    const { support, refutation } = tallyOf(board, hypothesis);
    return { id: hypothesis.id, log: Math.log2(priors[index] ?? 0) + support - refutation };
  });
  const largest = Math.max(...rows.map(({ log }) => log));
  const total = rows.reduce((sum, { log }) => sum + 2 ** (log - largest), 0);
  return new Map(rows.map(({ id, log }) => [id, 2 ** (log - largest) / total]));
}

// Logarithms leave an exact half, such as 31.25%, a hair to either side.
const ROUNDING = 1e-9;

/** One decimal with halves rounded up, and never certain while there is a rival. */
export function formatPosterior(posterior: number, activeCount: number): string {
  const percent = (Math.round(posterior * 1000 + ROUNDING) / 10).toFixed(1);
  if (activeCount > 1 && percent === '100.0') return '>99.9%';
  return percent === '0.0' ? '<0.1%' : `${percent}%`;
}
