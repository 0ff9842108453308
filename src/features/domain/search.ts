import { z } from 'zod';

import { foldText } from '@/utils/text';

import type { Board } from './schema';
import type { BoardSummary } from './summary';

export const boardTextsSchema = z.object({
  id: z.string(),
  /** The evidence, every pre-mortem and the outcome note, folded for search. */
  searchText: z.string(),
  preMortem: z.string().optional(),
  outcomeNote: z.string().optional(),
});

/** What is too long for a summary, and is wanted without reading the board. */
export type BoardTexts = z.infer<typeof boardTextsSchema>;
export type TextsById = ReadonlyMap<string, BoardTexts>;

export function textsOf(board: Board): BoardTexts {
  const { id, evidence, conclusion, earlierCalls = [], lastPreMortem } = board;
  const { preMortem, outcomeNote } = conclusion ?? {};
  const searched = [
    ...evidence.flatMap(({ title, source }) => [title, source]),
    ...earlierCalls.map((call) => call.preMortem),
    lastPreMortem,
    preMortem,
    outcomeNote,
  ];
  return { id, searchText: foldText(searched.filter(Boolean).join('\n')), preMortem, outcomeNote };
}

/** Finds the boards that hold every word of a query. Typing on looks only among the last matches. */
export function createSearch(
  summaries: BoardSummary[],
  texts?: TextsById,
): (query: string) => BoardSummary[] {
  const holds = ({ id, searchText }: BoardSummary, word: string): boolean | undefined =>
    searchText.includes(word) || texts?.get(id)?.searchText.includes(word);
  let last = { words: [] as string[], found: summaries };
  return (query) => {
    const words: string[] = foldText(query).match(/\S+/g) ?? [];
    const narrows = last.words.every((word, index) => words[index]?.startsWith(word));
    const from = narrows ? last : { words: [], found: summaries };
    const found = words
      .filter((word, index) => word !== from.words[index])
      .reduce((boards, word) => boards.filter((board) => holds(board, word)), from.found);
    // The same array for the same boards, so that most letters render no list.
    last = { words, found: found.length === from.found.length ? from.found : found };
    return last.found;
  };
}
