import { textProblem } from '@/features/domain/limits';
import { onAbort } from '@/utils/abort';

import type { Engine } from '../engines/engine';
import { splitClauses } from './clauses';
import { converse, type Conversation } from './conversation';
import { gatherEvidence } from './evidence';
import { frameQuestion } from './frame';
import { proposeHypotheses } from './hypotheses';
import { DESCRIPTION_RULE, HYPOTHESES, TIMEOUT_MS } from './limits';
import { rateCells } from './ratings';
import type { BoardDrafter, DraftBoard, DraftProgress } from './types';

/** Where each stage begins on the progress bar. */
const STARTS = { reading: 0.05, hypotheses: 0.2, evidence: 0.5, ratings: 0.6 };

interface DrafterOptions {
  /** Fixes the sampling, so that a run can be repeated. */
  seed?: number;
  timeoutMs?: number;
}

async function draftBoard(
  talk: Conversation,
  text: string,
  again: boolean,
  report: (progress: DraftProgress) => void,
): Promise<DraftBoard> {
  const clauses = splitClauses(text);
  report({ stage: 'reading', fraction: STARTS.reading, hypotheses: [] });
  const frame = await frameQuestion(talk, clauses);

  const onFound = (hypotheses: string[]): void => {
    const share = Math.min(1, hypotheses.length / HYPOTHESES.wanted);
    const fraction = STARTS.hypotheses + share * (STARTS.evidence - STARTS.hypotheses);
    report({ stage: 'hypotheses', fraction, hypotheses });
  };
  onFound([]);
  const hypotheses = await proposeHypotheses(talk, { frame, clauses, again, onFound });

  report({ stage: 'evidence', fraction: STARTS.evidence, hypotheses });
  const evidence = await gatherEvidence(talk, frame, clauses);

  const onRated = (share: number): void =>
    report({
      stage: 'ratings',
      fraction: STARTS.ratings + share * (1 - STARTS.ratings),
      hypotheses,
    });
  onRated(0);
  const facts = evidence.map((each) => each.title);
  return {
    title: frame.title,
    hypotheses,
    evidence,
    ratings: await rateCells(talk, hypotheses, facts, onRated),
  };
}

export function createDrafter(
  engine: Engine,
  { seed, timeoutMs = TIMEOUT_MS }: DrafterOptions = {},
): BoardDrafter {
  let lastText: string | undefined;
  return {
    async draft(text, signal, onProgress) {
      const problem = textProblem(DESCRIPTION_RULE, text);
      if (problem) throw new Error(problem);
      const again = text === lastText;
      lastText = text;

      const run = new AbortController();
      const stopListening = onAbort(signal, () => run.abort());
      const timer = Number.isFinite(timeoutMs)
        ? setTimeout(() => run.abort(), timeoutMs)
        : undefined;
      const talk = converse(engine, {
        signal: run.signal,
        seed: seed ?? Math.floor(Math.random() * 2 ** 30),
        timeoutMs,
      });
      try {
        return await draftBoard(talk, text, again, (progress) => onProgress?.(progress));
      } finally {
        clearTimeout(timer);
        stopListening();
      }
    },
  };
}
