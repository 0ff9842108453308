import type { FormModel, LanguageModel, TextModel } from '../engines/model';
import type { BoardToRate, Suggestions } from './contract';
import { logChance } from './odds';
import { asData } from './wording';

const OPENING = `Q: Why does the clock stop? Could it be that the clock needs oil?
A: It was serviced last week, so no, probably not.

Q: Why does the clock stop? Could it be that it is not level?
A: A marble rolls off the shelf by itself, so yes, probably.

`;
const MARGIN = 0.5;

async function byOdds(
  model: TextModel,
  board: BoardToRate,
  fact: string,
  signal: AbortSignal,
): Promise<Suggestions> {
  const scores: number[] = [];
  for (const hypothesis of board.hypotheses) {
    const cell = `Q: ${board.question} Could it be that ${hypothesis}?\nA: ${fact}, so`;
    const odds = await model.odds(OPENING + asData(cell), signal);
    scores.push(logChance(odds, 'yes') - logChance(odds, 'no'));
  }
  const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return scores.map((score) => {
    if (Math.abs(score - mean) <= MARGIN || score * (score - mean) <= 0) return null;
    return score > 0 ? 'for' : 'against';
  });
}

const NONE = 'None of them';

async function byForm(
  model: FormModel,
  board: BoardToRate,
  fact: string,
  signal: AbortSignal,
): Promise<Suggestions> {
  const [favoured, opposed] = await model.fill(
    {
      instructions: `Give two answers: the hypothesis that the fact most counts for, then the one that it most counts against. Answer "${NONE}" unless it is clear.`,
      prompt: [board.question, ...board.hypotheses, `Fact: ${fact}`].join('\n'),
      count: 2,
      options: [...board.hypotheses, NONE],
      temperature: 0,
    },
    signal,
  );
  return board.hypotheses.map((each) => {
    if (favoured === opposed) return null;
    return each === favoured ? 'for' : each === opposed ? 'against' : null;
  });
}

export async function suggest(
  model: LanguageModel,
  board: BoardToRate,
  signal: AbortSignal,
  onFact: (fact: number, suggestions: Suggestions) => void,
): Promise<void> {
  for (const [index, fact] of board.facts.entries()) {
    const column =
      model.kind === 'text'
        ? byOdds(model, board, fact, signal)
        : byForm(model, board, fact, signal);
    onFact(index, await column);
  }
}
