import { foldText } from '@/utils/text';

import type { BoardSummary } from './summary';

/** Finds the boards that hold every word of a query. Typing on looks only among the last matches. */
export function createSearch(summaries: BoardSummary[]): (query: string) => BoardSummary[] {
  let last = { words: [] as string[], found: summaries };
  return (query) => {
    const words: string[] = foldText(query).match(/\S+/g) ?? [];
    const narrows = last.words.every((word, index) => words[index]?.startsWith(word));
    const from = narrows ? last : { words: [], found: summaries };
    const found = words
      .filter((word, index) => word !== from.words[index])
      .reduce(
        (boards, word) => boards.filter(({ searchText }) => searchText.includes(word)),
        from.found,
      );
    last = { words, found };
    return found;
  };
}
