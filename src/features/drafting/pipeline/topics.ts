import type { TextModel } from '../engines/model';
import { asData } from './wording';

const TOPIC_TOKENS = 5;
/** A word that begins several topics is followed further if it is this likely. */
const WORTH_FOLLOWING = 0.05;

/**
 * Lists the hypotheses after `prompt`, and has the model give each a topic. A small model loses
 * track of letters and numbers, but goes readily from "molars" to "teeth".
 */
export async function listWithTopics(
  model: TextModel,
  prompt: string,
  hypotheses: string[],
  signal: AbortSignal,
): Promise<{ page: string; topics: string[] }> {
  const topics: string[] = [];
  let page = prompt;
  for (const hypothesis of hypotheses) {
    page += `- ${asData(hypothesis)} (`;
    const writing = { prompt: page, maxTokens: TOPIC_TOKENS, temperature: 0, seed: 0 };
    const words = asData((await model.write(writing, signal)).replace(/\).*/, '').trim());
    const topic = topics.includes(`${words})`) ? `${words} ${topics.length + 1})` : `${words})`;
    topics.push(topic);
    page += `${topic}\n`;
  }
  return { page, topics };
}

/** For each topic, the chance that it comes next. */
export async function chancesOf(
  model: TextModel,
  prompt: string,
  topics: string[],
  signal: AbortSignal,
): Promise<number[]> {
  let chances = topics.map(() => 0);
  for (const { token, probability } of await model.odds(prompt, signal)) {
    const fits = topics.map((topic) => token !== '' && topic.startsWith(token));
    let shares = fits.map(Number);
    if (fits.filter(Boolean).length > 1) {
      if (probability < WORTH_FOLLOWING) continue;
      const rests = topics.map((topic, index) => (fits[index] ? topic.slice(token.length) : ''));
      shares = await chancesOf(model, prompt + token, rests, signal);
    }
    chances = chances.map((chance, index) => chance + probability * (shares[index] ?? 0));
  }
  return chances;
}
