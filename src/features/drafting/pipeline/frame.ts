import { TEXT_RULES } from '@/features/domain/limits';
import { textLength } from '@/utils/text';

import type { DraftKind } from './contract';
import { gather, type Run } from './gather';
import type { Sentence } from './sentences';
import { DILEMMA, tidy, wordCount } from './wording';
import type { Frame, Writer } from './writer';

const TITLE_LENGTH = TEXT_RULES.boardTitle.max;
/** A shorter question, such as "What is driving it?", leans on the rest of the description. */
const STANDALONE_WORDS = 7;
const WHETHER = /\bwhether (?:to|I should|we should)\b.*/i;

async function titleOf(run: Run, writer: Writer, sentences: Sentence[]): Promise<string> {
  // The person's own words make the best title, and cost no tokens.
  const own = sentences
    .map(({ title, isQuestion }) => (isQuestion ? title : (WHETHER.exec(title)?.[0] ?? '')))
    .find((words) => wordCount(words) >= STANDALONE_WORDS && textLength(words) <= TITLE_LENGTH);
  if (own) return tidy(own, TITLE_LENGTH);
  const [title] = await gather(run, {
    next: async (attempt) =>
      (await writer.question(attempt)).map((line) => line.replace(/([?？]).*/, '$1')),
    min: 1,
    wanted: 1,
    maxLength: TITLE_LENGTH,
  });
  if (!title) throw new Error('The model gave no question');
  return title;
}

/** The plain English cases need no model, and the smallest often gets them wrong. */
export function plainKindOf(title: string): DraftKind | undefined {
  if (/^why\b/i.test(title)) return 'question';
  return DILEMMA.test(title) ? 'choice' : undefined;
}

/** What the board asks, and whether that is a choice. */
export async function frameOf(run: Run, writer: Writer, sentences: Sentence[]): Promise<Frame> {
  const title = await titleOf(run, writer, sentences);
  return { title, kind: plainKindOf(title) ?? (await writer.kind(title, run.signal)) };
}
