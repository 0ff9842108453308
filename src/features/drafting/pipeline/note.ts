import type { Sentence } from './sentences';

/** What fits in the model's context, beside the worked examples and a draft. */
const MAX_COST = 6000;
/** A character outside the Latin alphabets can take as many tokens as this many letters. */
const NON_LATIN_COST = 6;

function costOf(text: string): number {
  return text.length + (text.match(/[^\u0000-\u024f]/g)?.length ?? 0) * (NON_LATIN_COST - 1);
}

/**
 * The description as the model reads it, in about as long as `letters` of English take. Its last
 * question comes first, then the sentences in order. What is left out can still be evidence.
 */
export function noteOf(sentences: Sentence[], letters: number): string {
  const budget = Math.min(letters, MAX_COST);
  const questions = sentences.filter(({ isQuestion }) => isQuestion);
  const read = new Set<Sentence>();
  let room = budget;
  for (const sentence of new Set([...questions.slice(-1), ...sentences])) {
    if (costOf(sentence.title) > room) continue;
    read.add(sentence);
    room -= costOf(sentence.title);
  }
  const whole = sentences
    .filter((sentence) => read.has(sentence))
    .map(({ title, isQuestion }) => (isQuestion ? title : `${title}.`));
  const [first] = sentences;
  if (!first || read.has(first)) return whole.join(' ');
  // A long opening sentence still says what the description is about.
  const share = Math.max(room, budget / 2) / costOf(first.title);
  const characters = Array.from(first.title);
  return [characters.slice(0, characters.length * share).join(''), ...whole].join(' ');
}
