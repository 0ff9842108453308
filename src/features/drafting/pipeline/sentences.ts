import { TEXT_RULES } from '@/features/domain/limits';
import { cleanText, textLength } from '@/utils/text';

import { EVIDENCE } from './limits';
import { splitPassages, type Passage } from './passages';
import { sentenceEnds } from './sentenceEnds';

/** A whole sentence or list item. */
export interface Sentence {
  /** `text.slice(start, end)` is how it was typed, less any bullet. */
  start: number;
  end: number;
  /** On one line, under its heading, with no full stop: "Job B: Pays 120k". */
  title: string;
  isQuestion: boolean;
  /** For the title of a piece of evidence. */
  isTooLong: boolean;
}

interface Piece {
  start: number;
  end: number;
  words: string;
}

const QUESTION = /[?？؟][!?"'”’)]*$/;
const COLON = /\s*[:：]$/;
/** "Job A", alone above a list. */
const BARE_HEADING = /^[^\s.!?]+(?: [^\s.!?]+){0,2}$/;
/** "Job A: pays 90k. Good manager." */
const INLINE_HEADING = /^([^\s:]+(?: [^\s:]+){0,2}): /;

function piecesOf(text: string, passage: Passage): Piece[] {
  const prose = text.slice(passage.start, passage.end);
  return sentenceEnds(prose)
    .map((end, index, ends) => {
      const typed = prose.slice(ends[index - 1] ?? 0, end).trimStart();
      const words = cleanText(typed.replace(/\*\*/g, '').replace(/[\s\p{Cc}]+/gu, ' '));
      return { start: passage.start + end - typed.length, end: passage.start + end, words };
    })
    .filter(({ words }) => /[\p{L}\p{N}]/u.test(words));
}

function isHeading({ words }: Piece, passage: Passage, next: Passage | undefined): boolean {
  if (!next) return false;
  if (passage.marker === 'hash' || COLON.test(words)) return !QUESTION.test(words);
  return !passage.marker && next.marker === 'bullet' && BARE_HEADING.test(words);
}

function sentenceOf({ start, end, words }: Piece, headings: string[]): Sentence {
  const isQuestion = QUESTION.test(words);
  const title = [...(isQuestion ? [] : headings), words.replace(/[.。;,\s]+$/, '')].join(': ');
  const isTooLong = textLength(title) > TEXT_RULES.evidenceTitle.max;
  return { start, end, title, isQuestion, isTooLong };
}

/** The sentences and list items of a description, in order. Headings are in their items' titles. */
export function splitSentences(text: string): Sentence[] {
  const passages = splitPassages(text);
  const hasLabels =
    passages.filter(({ start, end }) => INLINE_HEADING.test(text.slice(start, end))).length > 1;
  const sentences: Sentence[] = [];
  let headings: string[] = [];
  /** Headings with no item under them yet. */
  let fresh: string[] = [];

  passages.forEach((passage, index) => {
    const leavesList = passages[index - 1]?.marker === 'bullet' && passage.marker !== 'bullet';
    const pieces = piecesOf(text, passage);
    const last = pieces.at(-1);
    const heading =
      last && isHeading(last, passage, passages[index + 1]) ? pieces.pop() : undefined;
    if (pieces.length > 0) {
      // "Cons:" takes the place of "Pros:", and leaves "Job A:" above it.
      if (fresh.length > 0) headings = [...headings.slice(0, -fresh.length), ...fresh];
      else if (leavesList || (passage.followsBlankLine && !passage.marker)) headings = [];
      fresh = [];
    }
    const label = hasLabels ? INLINE_HEADING.exec(pieces[0]?.words ?? '')?.[1] : undefined;
    pieces.forEach((piece, at) =>
      sentences.push(sentenceOf(piece, label && at > 0 ? [...headings, label] : headings)),
    );
    if (heading) fresh.push(heading.words.replace(COLON, ''));
  });
  return sentences;
}

/** The positions of the sentences that can be evidence, a repeated one only once. */
export function statementsIn(sentences: Sentence[]): number[] {
  return sentences.flatMap(({ title, isQuestion, isTooLong }, index) => {
    const isRepeat = sentences.findIndex((other) => other.title === title) < index;
    return isQuestion || isTooLong || isRepeat ? [] : [index];
  });
}

/** The evidence to start from when no model chooses. */
export function defaultEvidence(sentences: Sentence[]): number[] {
  return statementsIn(sentences).slice(0, EVIDENCE.max);
}
