import { useEffect, useState } from 'react';

import { announce } from '@/components/platform/announce';
import { searchBoards, type BoardSummary } from '@/features/journal/summary';
import { plural } from '@/utils/text';

/** A screen reader would otherwise read a count over each letter typed. */
const ANNOUNCE_AFTER_MS = 500;

interface Search {
  /** The same array for as long as the same boards match, so most keystrokes render no list. */
  found: BoardSummary[];
  filtering: boolean;
  setQuery: (query: string) => void;
}

export function useSearch(summaries: BoardSummary[]): Search {
  const [query, setQuery] = useState('');
  const filtering = query !== '';
  const matches = filtering ? searchBoards(summaries, query) : summaries;

  const [found, setFound] = useState(matches);
  if (found.length !== matches.length || found.some((each, index) => each !== matches[index])) {
    setFound(matches);
  }

  const result = filtering ? `${plural(matches.length, 'board')} found` : undefined;
  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => announce(result), ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [result]);

  return { found, filtering, setQuery };
}
