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
/** Above a list, these govern its items: "The test did not show", "If I move,". */
const LEAD_IN =
  /(?:,|\b(?:following|these|below)\.?|(?:\b(?:no|not|never|without|ruled? out|if|unless)|n['’]t)\b[^.!?]{0,30})$/i;
/** "Job A", alone on its line. */
const NAMED_OPTION = /^\p{Lu}\p{Ll}+ [A-Z1-9]$/u;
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

function hasSublist({ marker, indent }: Passage, next: Passage | undefined): boolean {
  return marker === 'bullet' && next?.marker === 'bullet' && next.indent > indent;
}

function isHeading({ words }: Piece, passage: Passage, next: Passage | undefined): boolean {
  if (!next) return false;
  if (passage.marker === 'hash' || COLON.test(words)) return !QUESTION.test(words);
  const isAboveList = passage.marker ? hasSublist(passage, next) : next.marker === 'bullet';
  if (isAboveList) return BARE_HEADING.test(words) || LEAD_IN.test(words);
  return !passage.marker && NAMED_OPTION.test(words);
}

/** "Cons:" takes the place of "Pros:" and leaves "Job A:" above it. "Job B:" replaces both. */
function withFresh(headings: string[], fresh: string[]): string[] {
  const peer = headings.findIndex((each) => each.split(' ')[0] === fresh[0]?.split(' ')[0]);
  return [...headings.slice(0, peer < 0 ? -fresh.length : peer), ...fresh];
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
  /** List items that head a list of their own, which ends with its indent. */
  let parents: { words: string; indent: number }[] = [];

  passages.forEach((passage, index) => {
    const leavesList = passages[index - 1]?.marker === 'bullet' && passage.marker !== 'bullet';
    const pieces = piecesOf(text, passage);
    const last = pieces.at(-1);
    const heading =
      last && isHeading(last, passage, passages[index + 1]) ? pieces.pop() : undefined;
    if (pieces.length > 0) {
      if (fresh.length > 0) headings = withFresh(headings, fresh);
      else if (leavesList || (passage.followsBlankLine && !passage.marker)) headings = [];
      fresh = [];
    }
    parents = parents.filter(({ indent }) => indent < passage.indent);
    const above = [...headings, ...parents.map(({ words }) => words)];
    const label = hasLabels ? INLINE_HEADING.exec(pieces[0]?.words ?? '')?.[1] : undefined;
    pieces.forEach((piece, at) =>
      sentences.push(sentenceOf(piece, label && at > 0 ? [...above, label] : above)),
    );
    if (!heading) return;
    const words = heading.words.replace(/\s*[:：,.]$/, '');
    if (hasSublist(passage, passages[index + 1])) parents.push({ words, indent: passage.indent });
    else fresh.push(words);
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
