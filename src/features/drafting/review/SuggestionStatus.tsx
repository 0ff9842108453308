import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { plural } from '@/utils/text';

import { LOADING } from '../messages';
import { Problem } from '../Problem';
import { Progress } from '../Progress';
import type { Proposal } from './proposal';
import { countCells } from './suggestions';

export interface SuggestionState {
  status: 'idle' | 'running' | 'stopped';
  /** From 0 to 1 while the model loads. */
  loaded?: number;
  /** From 0 to 1 while it suggests. */
  done: number;
  /** False once the model has failed its trial. */
  rates: boolean;
  retry: () => void;
}

function summaryOf(proposal: Proposal, rates: boolean): string | undefined {
  const { suggested, unrated } = countCells(proposal);
  if (suggested > 0) {
    const rest = unrated > 0 ? ' The rest are left to you.' : '';
    return `${plural(suggested, 'rating')} suggested, drawn dashed until you confirm.${rest}`;
  }
  if (unrated === 0) return undefined;
  const why = rates ? '' : "This model failed the app's rating test, so it suggests none. ";
  return `${why}Tap a cell to rate it, now or on the board.`;
}

/** It stands last on the screen, so that nothing moves under a finger as it changes. */
export function SuggestionStatus({
  proposal,
  status,
  loaded,
  done,
  rates,
  retry,
}: SuggestionState & { proposal: Proposal }): ReactNode {
  if (status === 'stopped') {
    return (
      <Problem
        message="The model stopped before it had finished suggesting ratings. Your draft is safe."
        action={{ label: 'Try again', onPress: retry }}
        testID="suggestions-stopped"
      />
    );
  }
  if (status === 'running') {
    return (
      <>
        <Progress
          label={loaded === undefined ? 'Suggesting ratings' : LOADING}
          fraction={loaded ?? done}
        />
        <Text variant="small" tone="muted">
          You needn&apos;t wait: what is unrated when you create the board is left to you.
        </Text>
      </>
    );
  }
  const summary = summaryOf(proposal, rates);
  return (
    summary && (
      <Text variant="small" tone="muted" role="status" testID="suggestion-summary">
        {summary}
      </Text>
    )
  );
}
