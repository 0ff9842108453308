import { bayesModeOf } from '@/features/domain/posteriors';
import type { Board } from '@/features/domain/schema';
import { useSetting } from '@/features/store/settings';

/** A backup can bring a board in Bayes mode to a device that doesn't offer it. Its priors are kept. */
export function useBayesRule(): (board: Board) => boolean {
  const offered = useSetting('aiAvailable');
  const strictBayes = useSetting('strictBayes');
  return (board) => offered && bayesModeOf(board, strictBayes);
}

export function useShowsBayes(board: Board): boolean {
  return useBayesRule()(board);
}
