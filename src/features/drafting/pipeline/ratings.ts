import type { Conversation } from './conversation';
import { SETTLE_AT } from './limits';
import { ASK, VERDICTS } from './prompts';
import type { DraftBoard } from './types';

const OPTIONS = [...VERDICTS.keys()];

/**
 * Works across the hypotheses before moving to further evidence. If time runs out, none is left
 * unrated to lead the board for lack of refutations.
 */
export async function rateCells(
  talk: Conversation,
  hypotheses: string[],
  evidence: string[],
  onProgress: (fraction: number) => void,
): Promise<DraftBoard['ratings']> {
  // One cell is the easiest question, but so many questions are only affordable from a cache.
  const perQuestion = talk.cachesPrompt ? 1 : evidence.length;
  const rows: DraftBoard['ratings'] = hypotheses.map(() => []);
  for (let column = 0; column < evidence.length; column += perQuestion) {
    const facts = evidence.slice(column, column + perQuestion);
    for (const [row, claim] of hypotheses.entries()) {
      const reply = { kind: 'words', count: facts.length, options: OPTIONS } as const;
      const words = await talk.askUntil(SETTLE_AT.ratings, ASK.verdicts(claim, facts), reply);
      rows[row]?.push(...facts.map((_, index) => VERDICTS.get(words[index] ?? '') ?? null));
      onProgress(rows.flat().length / (hypotheses.length * evidence.length));
    }
  }
  return rows;
}
