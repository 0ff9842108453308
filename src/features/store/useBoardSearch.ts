import { useMemo } from 'react';

import { createSearch } from '@/features/domain/search';
import type { BoardSummary } from '@/features/domain/summary';

import { useJournalState } from './state';
import { useTextsOf } from './useBoardTexts';

export interface BoardSearch {
  found: BoardSummary[];
  /** False while the long texts are being read, when more may yet be found. */
  complete: boolean;
}

/**
 * Those of `summaries` that hold every word of `query`. A blank query reads nothing, unless a
 * search is `expected`, so that its first letter need not wait.
 */
export function useBoardSearch(
  summaries: BoardSummary[],
  query: string,
  expected: boolean,
): BoardSearch {
  const all = useJournalState((state) => state.summaries);
  const searching = query.trim() !== '';
  const reading = searching || expected;
  const ids = useMemo(() => (reading ? all.map(({ id }) => id) : undefined), [reading, all]);
  const { texts, current } = useTextsOf(ids, searching);
  // It remembers its last matches, so it must outlast the query.
  const search = useMemo(() => createSearch(summaries, texts), [summaries, texts]);
  return { found: search(query), complete: !searching || current };
}
