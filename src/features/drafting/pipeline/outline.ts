import { TEXT_RULES } from '@/features/domain/limits';
import { textLength } from '@/utils/text';

import type { DraftBoard, DraftKind, DraftProgress } from './contract';
import { LABELS } from './examples';
import { chooseFacts } from './facts';
import { gather, type Run } from './gather';
import { EVIDENCE, HYPOTHESES } from './limits';
import { statementsIn, type Sentence } from './sentences';
import { DILEMMA, isShadeOf, tidy, wordCount } from './wording';
import type { Writer } from './writer';

const TITLE_LENGTH = TEXT_RULES.boardTitle.max;
const CHECK_LENGTH = 150;
/** A shorter question, such as "What is driving it?", leans on the rest of the description. */
const STANDALONE_WORDS = 7;
const WHETHER = /\bwhether to\b.*/i;
/** Where the hypotheses begin and end on the progress bar. */
const PROGRESS = { from: 0.3, to: 0.9 };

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

async function kindOf(run: Run, writer: Writer, title: string): Promise<DraftKind> {
  // The plain English cases need no question, which the smallest model often gets wrong.
  if (/^why\b/i.test(title)) return 'question';
  return DILEMMA.test(title) ? 'choice' : writer.kind(title, run.signal);
}

/** Drafts all of a board but its ratings. */
export async function outline(
  run: Run,
  writer: Writer,
  sentences: Sentence[],
  report: (progress: DraftProgress) => void,
): Promise<DraftBoard> {
  const titles = (positions: number[]): string[] =>
    positions.map((index) => sentences[index]?.title ?? '');
  const onKept = (hypotheses: string[]): void => {
    const share = hypotheses.length / HYPOTHESES.wanted;
    report({ fraction: PROGRESS.from + share * (PROGRESS.to - PROGRESS.from), hypotheses });
  };

  report({ fraction: 0, hypotheses: [] });
  const title = await titleOf(run, writer, sentences);
  const frame = { title, kind: await kindOf(run, writer, title) };
  onKept([]);
  const hypotheses = await gather(run, {
    next: (attempt) => writer.hypotheses(frame, attempt),
    ...HYPOTHESES,
    maxLength: TEXT_RULES.hypothesisTitle.max,
    // A fact restated is no answer to a question, but a choice may well name its options.
    known: frame.kind === 'question' ? [title, ...titles(statementsIn(sentences))] : [],
    // Options often open alike: "Move to Leeds", "Move to York".
    refuses: (kept, line) => isShadeOf(kept, line, frame.kind === 'question'),
    onKept,
  });
  if (hypotheses.length < HYPOTHESES.min) throw new Error('The model gave too few hypotheses');

  const rivals = { ...frame, hypotheses };
  const facts = await chooseFacts(run, writer, rivals, sentences);
  const missing = EVIDENCE.min - facts.length;
  const checks = await gather(run, {
    next: (attempt) => writer.checks(rivals, attempt),
    min: missing,
    wanted: missing,
    maxLength: CHECK_LENGTH,
    known: [title, ...titles(facts)],
  });
  if (checks.length < missing) throw new Error('The model gave too little to check');
  return {
    ...frame,
    // An option is written to follow "I could".
    hypotheses: hypotheses.map((line) =>
      frame.kind === 'choice' ? line.replace(/^Not /, 'Do not ') : line,
    ),
    sentences: facts,
    checks: checks.map((check) => `${LABELS.check} ${check.replace(/([^?？])$/, '$1?')}`),
  };
}
