import { cleanText, foldText } from '@/utils/text';

/** How a choice is put in English. In other languages the model alone judges. */
export const DILEMMA = /\b(?:whether (?:to|I should|we should)|should (?:I|we))\b/i;

/** The share of their words that two lines must have in common to count as one. */
const SAME_SHARE = 0.75;
export const DENIAL = /\b(?:no|not|never)\b|n['’]t\b/i;

/** Longer words stand in for the meaningful ones in any language; CJK goes by character. */
export function keyWords(text: string): Set<string> {
  // The "A" of "Job A" is no article.
  const labelled = text.replace(/\w A\b|^A$/g, '$&A');
  const words = foldText(labelled).match(/[\u3040-\u9fff]|[^\s\p{P}\u3040-\u9fff]+/gu) ?? [];
  return new Set(
    words.filter(
      (word) => !/^(?:the|an?|is|are|was|were|has|have|too|of|to|why|what|my|our)$/.test(word),
    ),
  );
}

export function saysTheSame(a: string, b: string): boolean {
  if (DENIAL.test(a) !== DENIAL.test(b)) return false;
  const [first, second] = [keyWords(a), keyWords(b)];
  const shared = [...first].filter((word) => second.has(word)).length;
  return shared >= SAME_SHARE * (first.size + second.size - shared);
}

/** Makes a model's line fit for a title: one capitalised line, cut at a word if too long. */
export function tidy(line: string, maxLength: number): string {
  const plain = cleanText(line.replace(/[\s*`\p{Cc}]+/gu, ' ')).replace(/[.,;:。\s]+$/, '');
  const characters = Array.from(plain.charAt(0).toUpperCase() + plain.slice(1));
  if (characters.length <= maxLength) return characters.join('');
  const cut = characters.slice(0, maxLength - 1).join('');
  return `${cut.replace(/\s\S*$/, '')}…`;
}

/** Scripts without spaces take about two characters a word. */
export function wordCount(text: string): number {
  return text.match(/[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+/g)?.length ?? 0;
}

/** Breaks up anything that the tokenizer could read as one of the model's own markers. */
export const asData = (text: string): string => text.replace(/([<[])(?=\S)/g, '$1 ');

/** A person's sentence, as the start of a longer one. */
export const asClause = (text: string): string => asData(text).replace(/[.!]+$/, '');
