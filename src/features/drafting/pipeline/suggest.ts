import type { LanguageModel } from '../engines/model';
import { raterByForm } from './byForm';
import { raterByOdds } from './byOdds';
import type { BoardToRate, Suggestions } from './contract';
import { HYPOTHESES } from './limits';

export async function raterFor(
  model: LanguageModel,
  board: BoardToRate,
  signal: AbortSignal,
): Promise<(fact: string) => Promise<Suggestions>> {
  return model.kind === 'text'
    ? raterByOdds(model, board, signal)
    : raterByForm(model, board, signal);
}

export async function suggest(
  model: LanguageModel,
  board: BoardToRate,
  signal: AbortSignal,
  onFact: (fact: number, suggestions: Suggestions) => void,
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
  const rate = await raterFor(model, board, signal);
  for (const [index, fact] of facts.entries()) onFact(index, await rate(fact));
}
