import type { Board } from '@/features/domain/schema';
import { useSetting } from '@/features/store/settings';

/** A backup can bring a board in Bayes mode to a device that doesn't offer it. Its priors are kept. */
export function useShowsBayes(board: Board): boolean {
  return useSetting('aiAvailable') && board.bayesMode;
}
