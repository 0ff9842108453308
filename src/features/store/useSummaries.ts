import { useFocusEffect } from 'expo-router';

import type { BoardSummary } from '@/features/domain/summary';

import { useJournalState } from './state';
import { publishSummaries } from './summaries';

function catchUp(): void {
  void publishSummaries();
}

/**
 * Every board's summary, the latest updated first. Edits to a matrix reach it when the screen
 * regains focus, so that a tap never pays for sorting and rendering the journal beneath it.
 */
export function useSummaries(): BoardSummary[] {
  useFocusEffect(catchUp);
  return useJournalState((state) => state.summaries);
}
