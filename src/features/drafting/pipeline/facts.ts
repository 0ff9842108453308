import { ifTimeAllows, type Run } from './gather';
import { EVIDENCE } from './limits';
import { statementsIn, type Sentence } from './sentences';
import { saysTheSame, wordCount } from './wording';
import type { Rivals, Writer } from './writer';

/** These drop nothing. They only make a sentence worth asking the model about. */
const MAY_WONDER =
  /\b(?:decide|whether|know|idk|no idea|not sure|wonder|think|suspect|blame|maybe|perhaps|could|might)/i;
/** A longer sentence has a fact in it somewhere. */
const MAX_WONDERING_WORDS = 25;

/** Every statement, less those that only put the question or guess at its answer. */
export async function chooseFacts(
  run: Run,
  writer: Writer,
  rivals: Rivals,
  sentences: Sentence[],
): Promise<number[]> {
  const statements = statementsIn(sentences);
  const facts: number[] = [];
  for (const index of statements) {
    const words = sentences[index]?.title ?? '';
    // A puzzle opens with its problem, which is evidence only where there is little else.
    const opens = index === 0 && rivals.kind === 'question' && statements.length > EVIDENCE.min;
    if ((opens || rivals.kind === 'choice') && saysTheSame(words, rivals.title)) continue;
    const closes = index > 0 && index === sentences.length - 1;
    const inDoubt =
      (opens || closes || MAY_WONDER.test(words)) && wordCount(words) <= MAX_WONDERING_WORDS;
    const isFact = inDoubt
      ? await ifTimeAllows(run, (signal) => writer.isFact(rivals, words, signal))
      : true;
    if (isFact !== false) facts.push(index);
    if (facts.length === EVIDENCE.max) break;
  }
  return facts;
}
