import type { LanguageModel } from '../engines/model';
import { raterByForm } from './byForm';
import { raterByOdds } from './byOdds';
import type { BoardToRate, Suggestions } from './contract';
import { HYPOTHESES } from './limits';

/** Of the time, for a model that reads the whole board before it answers for any fact. */
const READING_SHARE = 2 / 3;

export async function suggest(
  model: LanguageModel,
  board: BoardToRate,
  signal: AbortSignal,
  onFact: (fact: number, suggestions: Suggestions) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { facts, hypotheses } = board;
  // A lone hypothesis has no rival to be told apart from.
  if (hypotheses.length < HYPOTHESES.min || facts.length === 0) {
    return facts.forEach((_, index) =>
      onFact(
        index,
        hypotheses.map(() => null),
      ),
    );
  }
  let read = 0;
  const onRead = (fraction: number): void => {
    read = fraction * READING_SHARE;
    onProgress?.(read);
  };
  const rate = await (model.kind === 'text'
    ? raterByOdds(model, board, { signal, onProgress: onRead })
    : raterByForm(model, board, signal));
  for (const [index, fact] of facts.entries()) {
    onFact(index, await rate(fact));
    onProgress?.(read + ((1 - read) * (index + 1)) / facts.length);
  }
}
