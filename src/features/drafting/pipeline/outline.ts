import { TEXT_RULES } from '@/features/domain/limits';

import type { DraftBoard, DraftProgress } from './contract';
import { LABELS } from './examples';
import { chooseFacts } from './facts';
import { frameOf } from './frame';
import { gather, type Gathering, type Run } from './gather';
import { EVIDENCE, HYPOTHESES } from './limits';
import { isRival } from './rivalry';
import { statementsIn, type Sentence } from './sentences';
import type { Writer } from './writer';

const CHECK_LENGTH = 150;
/** Where the hypotheses begin and end on the progress bar. */
const PROGRESS = { from: 0.3, to: 0.9 };

/** Drafts all of a board but its ratings. */
export async function outline(
  run: Run,
  writer: Writer,
  sentences: Sentence[],
  report: (progress: DraftProgress) => void,
): Promise<DraftBoard> {
  const titles = (positions: number[]): string[] =>
    positions.map((index) => sentences[index]?.title ?? '');
  const statements = titles(statementsIn(sentences));
  const onKept = (hypotheses: string[]): void => {
    const share = Math.min(1, hypotheses.length / HYPOTHESES.wanted);
    report({ fraction: PROGRESS.from + share * (PROGRESS.to - PROGRESS.from), hypotheses });
  };

  report({ fraction: 0, hypotheses: [] });
  const frame = await frameOf(run, writer, sentences);
  const { title } = frame;
  onKept([]);
  const rivalling = (earlier: string[]): Omit<Gathering, 'next' | 'wanted'> => ({
    min: HYPOTHESES.min - earlier.length,
    maxLength: TEXT_RULES.hypothesisTitle.max,
    // A fact restated is no answer to a question, but a choice may well name its options.
    known: frame.kind === 'choice' ? earlier : [...earlier, title, ...statements],
    refuses: (kept, line) => !isRival(frame, run.description, [...earlier, ...kept], line),
    onKept: (kept) => onKept([...earlier, ...kept]),
  });
  const named = await gather(run, {
    ...rivalling([]),
    next: (attempt) => writer.named(frame, attempt),
    // A list of options comes to an end by itself.
    wanted: (frame.kind === 'choice' ? HYPOTHESES.max : HYPOTHESES.wanted) - 1,
  });
  const rivals = { ...frame, hypotheses: named };
  // While the model still has the description cached.
  const facts = await chooseFacts(run, writer, rivals, sentences);
  const missed = await gather(run, {
    ...rivalling(named),
    next: (attempt) => writer.missed(rivals, attempt),
    wanted: 1,
  });
  const hypotheses = [...named, ...missed];
  if (hypotheses.length < HYPOTHESES.min) throw new Error('The model gave too few hypotheses');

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
    hypotheses,
    sentences: facts,
    checks: checks.map((check) => `${LABELS.check} ${check.replace(/([^?？])$/, '$1?')}`),
  };
}
