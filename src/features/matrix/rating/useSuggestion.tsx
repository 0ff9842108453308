import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useCramped } from '@/components/useCramped';
import { RATING_VALUES, type RatingValue } from '@/features/domain/ratings';
import { describeSuggestion, type LiveSuggestion } from '@/features/ratings/RatingPrompt';

import { Live } from '../Live';
import type { Matrix, MatrixState } from '../matrixStore';

export function suggestionIn({ facts }: MatrixState): RatingValue | undefined {
  return facts?.rating?.suggested ? facts.rating.value : undefined;
}

function levelIn(state: MatrixState): number {
  const value = suggestionIn(state);
  return value ? RATING_VALUES.indexOf(value) : -1;
}

/** The suggestion of whichever cell the pass has reached. */
export function useSuggestion(matrix: Matrix): LiveSuggestion {
  const cramped = useCramped();
  const level = useSharedValue(levelIn(matrix.getState()));
  useEffect(() => {
    let shown = levelIn(matrix.getState());
    return matrix.subscribe((state) => {
      if (levelIn(state) !== shown) level.set((shown = levelIn(state)));
    });
  }, [matrix, level]);
  const words = (state: MatrixState): string | undefined => {
    const value = suggestionIn(state);
    return value && describeSuggestion(value, cramped);
  };
  return { level, words: <Live matrix={matrix} text={words} /> };
}
