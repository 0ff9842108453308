import type { Loading, TextModel } from '../engines/model';
import type { BoardToRate, Suggestions } from './contract';
import { OPENING } from './examples';
import { logChance } from './odds';
import { ENDINGS, LINK, RATING_EXAMPLES, requestFor } from './ratingExamples';
import { chancesOf, listWithTopics } from './topics';
import { replyTo } from './turns';
import { asClause } from './wording';
import { yesOrNoOdds } from './yesOrNo';

/** The models are too quick to rule things out, so the other endings weigh more. */
const WEIGHTS = { for: 2, against: 1, neither: 3 };
/** By how much one sign's chance must exceed the other's. */
const MARGIN = 0.2;
/** They are also too sure of their first pick, and this power gives the second a hearing. */
const FLATTEN = 2 / 3;
/** Stands for the chance that the model has none of the topics in mind. */
const NO_TOPIC = 0.1;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * Has the model finish "{fact}, so we can …", and reads its odds: first of each ending, then of
 * each hypothesis after it. The hypotheses thus compete for each fact, and a doubt spreads thin.
 * That finds the right hypothesis more often than the right sign, so a second opinion tips each cell.
 */
export async function raterByOdds(
  model: TextModel,
  board: BoardToRate,
  reading: Loading,
): Promise<(fact: string) => Promise<Suggestions>> {
  const { question, kind, hypotheses } = board;
  const { signal } = reading;
  const secondOpinions = await yesOrNoOdds(model, board, reading);
  // Following on from the draft's examples keeps them cached for "Draft again".
  const opening = [OPENING, ...RATING_EXAMPLES[kind], replyTo(requestFor(question))].join('');
  const { page, topics } = await listWithTopics(model, opening, hypotheses, signal);
  const endings = ENDINGS[kind];

  return async (fact) => {
    const line = page + asClause(fact) + LINK;
    const odds = await model.odds(line, signal);
    const weight = (sign: keyof typeof endings): number =>
      WEIGHTS[sign] * Math.exp(logChance(odds, endings[sign].replace(/ .*/, '')));
    const total = weight('for') + weight('against') + weight('neither');

    async function chances(sign: 'for' | 'against'): Promise<number[]> {
      const raw = await chancesOf(model, `${line} ${endings[sign]} (`, topics, signal);
      const each = raw.map((chance) => chance ** FLATTEN);
      return each.map((chance) => (weight(sign) / total) * (chance / (sum(each) + NO_TOPIC)));
    }

    const opinions = secondOpinions.get(fact) ?? [];
    const tips = opinions.map((each) => Math.exp(each - sum(opinions) / opinions.length));
    const against = await chances('against');
    return (await chances('for')).map((chance, row) => {
      const tip = tips[row] ?? 1;
      const lean = chance * tip - (against[row] ?? 0) / tip;
      if (Math.abs(lean) <= MARGIN) return null;
      return lean > 0 ? 'for' : 'against';
    });
  };
}
