import type { Loading, TextModel } from '../engines/model';
import type { BoardToRate, DraftKind } from './contract';
import { OPENING } from './examples';
import { logChance } from './odds';
import { asClause, asData } from './wording';

const ASKS: Record<DraftKind, string> = {
  question: 'Could it be that',
  choice: 'Is it a good idea to',
};

const EXAMPLES: Record<DraftKind, [hypothesis: string, fact: string, answer: string][]> = {
  question: [
    ['the hull is cracked', 'We scraped a rock in June', 'yes, that fits'],
    ['rain is getting in', 'It fills just as fast under a roof', 'no, probably not'],
    ['the hall is too cold', 'My cousin drives a van', 'who knows'],
    ['the hinge needs oil', 'It has not been oiled in years', 'yes, that fits'],
    ['the pump has failed', 'It hums and spits out water as usual', 'no, probably not'],
    ['the valve was left open', 'The seats are not painted', 'who knows'],
    [
      'the fees are too high',
      'They come back whenever the evening is free of charge',
      'yes, that fits',
    ],
    ['the ink is fake', 'The lab found nothing modern in it', 'no, probably not'],
  ],
  choice: [
    ['take up the flute', 'I want something that fits in a bag', 'yes, that suits'],
    ['play the drums at home', 'We have thin walls and a newborn', 'no, better not'],
    ['plant roses', 'The postman comes at nine', 'who knows'],
    ['sell the loom', 'I have not used it in years', 'yes, that suits'],
    ['buy a harp now', 'They will be half price next month', 'no, better not'],
    ['keep the canoe', 'My uncle does not drive', 'who knows'],
  ],
};

const midSentence = (text: string): string =>
  text.replace(/^(?!I\b).(?!\p{Lu})/u, (letter) => letter.toLowerCase());

/**
 * For each fact and hypothesis, the log odds that the model answers "…, so yes" and not "so no".
 * These mostly follow the fact's own tone, so only their differences within a fact mean anything.
 */
export async function yesOrNoOdds(
  model: TextModel,
  { question, kind, hypotheses, facts }: BoardToRate,
  { signal, onProgress }: Loading,
): Promise<Map<string, number[]>> {
  const asking = (hypothesis: string, fact: string): string =>
    `Q: ${ASKS[kind]} ${midSentence(asClause(hypothesis))}?\nA: ${asClause(fact)}, so`;
  const examples = EXAMPLES[kind].map(
    ([hypothesis, fact, answer]) => `${asking(hypothesis, fact)} ${answer}.\n\n`,
  );
  const page = `${OPENING}${examples.join('')}${asData(question)}\n`;
  const byFact = new Map(facts.map((fact): [string, number[]] => [fact, []]));
  let asked = 0;
  // A hypothesis at a time, so that each is read once.
  for (const hypothesis of hypotheses) {
    for (const [fact, column] of byFact) {
      const odds = await model.odds(page + asking(hypothesis, fact), signal);
      column.push(logChance(odds, 'yes') - logChance(odds, 'no'));
      onProgress(++asked / (hypotheses.length * byFact.size));
    }
  }
  return byFact;
}
