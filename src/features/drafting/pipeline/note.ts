import type { Sentence } from './sentences';

/**
 * The description as the model reads it. Where that must be short, questions come first and then
 * the sentences in order. What it leaves out can still be evidence.
 */
export function noteOf(sentences: Sentence[], maxLength: number): string {
  const questions = sentences.filter(({ isQuestion }) => isQuestion);
  const read = new Set<Sentence>();
  let room = maxLength;
  for (const sentence of new Set([...questions.slice(-1), ...sentences])) {
    if (sentence.title.length > room) continue;
    read.add(sentence);
    room -= sentence.title.length;
  }
  const first = sentences[0];
  const opening = first && !read.has(first) ? [first.title.slice(0, maxLength)] : [];
  const whole = sentences
    .filter((sentence) => read.has(sentence))
    .map(({ title, isQuestion }) => (isQuestion ? title : `${title}.`));
  return [...opening, ...whole].join(' ');
}
