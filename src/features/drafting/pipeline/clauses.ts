import { TEXT_RULES } from '@/features/domain/limits';
import { cleanText, textLength } from '@/utils/text';

import { EVIDENCE } from './limits';

export interface Clause {
  /** From 1, as the model sees it. */
  number: number;
  /** An unbroken stretch of the description. */
  text: string;
  /** A question or a heading can't be evidence. */
  isStatement: boolean;
}

const RUN_ON_LENGTH = 110;
const MIN_PART_WORDS = 3;
const MIN_LETTERS = 4;

const BULLET = /^\s*(?:[-*•–]|\d{1,2}[.)])\s+/;
const SENTENCE_END =
  /(?<=[.!?…]["'”’)]?)(?<!\b(?:Dr|Mr|Mrs|Ms|Prof|St|vs|approx|e\.g|i\.e|[ap]\.m|U\.[SK])\.)\s+|(?<=[。！？；])|;\s+/;
const COMMA = /(,\s+|，)/;
const CONJUNCTION = /(,?\s+(?:and|but|so)\s+)/i;
const CHUNK = new RegExp(
  `.{1,${TEXT_RULES.evidenceTitle.max}}(?=\\s|$)|\\S{1,${TEXT_RULES.evidenceTitle.max}}`,
  'gu',
);

const isStatement = (text: string): boolean => !/[?？:：][!"'”’)]*$/.test(text);

/** Scripts without spaces take about two characters a word. */
export function wordCount(text: string): number {
  return text.match(/[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+/g)?.length ?? 0;
}

/** Splits only where both sides can stand alone, so "salt and pepper" stays whole. */
function splitAt(text: string, separator: RegExp): string[] {
  const [first = '', ...rest] = text.split(separator);
  const parts = [first];
  for (let index = 0; index < rest.length; index += 2) {
    const [before, joint, after] = [parts.pop() ?? '', rest[index], rest[index + 1] ?? ''];
    const apart = Math.min(wordCount(before), wordCount(after)) >= MIN_PART_WORDS;
    parts.push(...(apart ? [before, after] : [before + joint + after]));
  }
  return parts;
}

/** `maxLength` is how long a statement may be before it counts as several run together. */
function splitRunOns(sentences: string[], maxLength: number): string[] {
  return [COMMA, CONJUNCTION].reduce(
    (parts, separator) =>
      parts.flatMap((part) => (textLength(part) > maxLength ? splitAt(part, separator) : part)),
    sentences,
  );
}

export function splitClauses(description: string): Clause[] {
  const sentences = cleanText(description)
    .split(/[\r\n\u2028\u2029]+/)
    .flatMap((line) => line.replace(BULLET, '').split(SENTENCE_END))
    .map((sentence) => sentence.trim());
  const scarce = sentences.filter(isStatement).length < EVIDENCE.min;
  const parts = sentences.flatMap((sentence) => {
    // Half of a short question would pass for a statement.
    const maxLength = scarce && isStatement(sentence) ? 0 : RUN_ON_LENGTH;
    return splitRunOns([sentence], maxLength);
  });
  const texts = parts
    .flatMap((part) => part.match(CHUNK) ?? [])
    .map((part) => part.trim().replace(/[.…,;。；\s]+$/, ''))
    .filter((part) => (part.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= MIN_LETTERS);
  return [...new Set(texts)].map((text, index) => ({
    number: index + 1,
    text,
    isStatement: isStatement(text),
  }));
}
