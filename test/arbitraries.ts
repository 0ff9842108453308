import fc from 'fast-check';

import { renameBoard, setKind, setQuestion } from '@/features/domain/board';
import { clearCell, rateCell } from '@/features/domain/cells';
import {
  addEvidence,
  deleteEvidence,
  editEvidence,
  setEvidenceAside,
} from '@/features/domain/evidence';
import {
  addHypotheses,
  deleteHypothesis,
  editHypothesis,
  reinstate,
  ruleOut,
} from '@/features/domain/hypotheses';
import { setPriors } from '@/features/domain/priors';
import { RATING_VALUES } from '@/features/domain/ratings';
import { Refusal } from '@/features/domain/refusal';
import { boardSchema, type Board } from '@/features/domain/schema';
import type { Edit } from '@/features/store/edits';

import { ARGUMENT, NOW, testId } from './builders';
import { generateBoard, pick, seededRandom, type Random } from './generate';

const TEXTS = [
  ...['Émile', 'H10', 'H2', 'apple', '👍 שלום', '<b>bold</b>', 'a "quoted" \\ line'],
  // Text that normalising, trimming or an encoder might change.
  ...[' \u0301e\u0301\u2000', 'half \ud83d', 'nul \0 \u2028 \ufffd', '\u0344'.repeat(40)],
];

/** One of the edits of an open board. It may be one that the rules refuse. */
export function randomEdit(random: Random, board: Board): Edit {
  const hypothesisId = pick(random, board.hypotheses)?.id;
  const evidenceId = pick(random, board.evidence)?.id;
  const cell = { hypothesisId, evidenceId };
  const [title, value] = [pick(random, TEXTS), pick(random, RATING_VALUES)];
  const priors = board.hypotheses.map(() => 0.05 + random() * 0.9);
  const id = testId();
  const on = random() < 0.7;
  return pick<Edit>(random, [
    (b) => rateCell(b, cell, value),
    (b) => rateCell(b, cell, value, title),
    (b) => clearCell(b, cell),
    (b) => addHypotheses(b, [{ title }], () => id),
    (b) => editHypothesis(b, hypothesisId, { falsifier: title }),
    (b) => deleteHypothesis(b, hypothesisId),
    (b, now) => ruleOut(b, hypothesisId, ARGUMENT, now),
    (b) => reinstate(b, hypothesisId),
    (b) => addEvidence(b, [{ title, observedAt: '2026-02-28' }], () => id),
    (b) => editEvidence(b, evidenceId, { falsifiesHypothesisIds: [hypothesisId] }),
    (b) => deleteEvidence(b, evidenceId),
    (b) => setEvidenceAside(b, evidenceId, on),
    (b) => setKind(b, on ? 'choice' : undefined),
    (b) => setPriors(b, priors),
    (b) => renameBoard(b, title),
    (b) => setQuestion(b, title),
  ]);
}

/** The board after that many random edits, less those that the rules refuse. */
export function randomlyEdited(random: Random, board: Board, edits: number): Board {
  for (let step = 0; step < edits; step++) {
    try {
      board = randomEdit(random, board)(board, NOW);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return board;
}

/** The board with some of what its origin, its calls and its changes would have left on it. */
export function withRandomHistory(random: Random, board: Board): Board {
  const maybe = <T>(value: T): T | undefined => (random() < 0.5 ? value : undefined);
  const text = (): string | undefined => maybe(pick(random, TEXTS));
  const earlierCalls = Array.from({ length: pick(random, [1, 2, 5]) }, () => ({
    hypothesisId: maybe(board.hypotheses[0]?.id) ?? testId(),
    hypothesisTitle: pick(random, TEXTS),
    confidence: Math.floor(random() * 101),
    preMortem: ARGUMENT,
    checkInDate: '2026-07-01',
    concludedAt: board.createdAt,
    reopenedAt: NOW.toISOString(),
    rightIf: text(),
    reason: text(),
    reopenNote: text(),
  }));
  return boardSchema.parse({
    ...board,
    description: text(),
    exampleId: maybe('doctor'),
    revision: maybe(Math.floor(random() * 500)),
    conclusion: board.conclusion && { ...board.conclusion, rightIf: text(), reason: text() },
    earlierCalls: maybe(earlierCalls),
  });
}

export const anyRandom = fc.integer().map(seededRandom);

/** Few columns, so that ties are common. */
export const anyBoard = fc
  .tuple(anyRandom, fc.integer({ min: 1, max: 8 }), fc.integer({ min: 0, max: 5 }))
  .map(([random, rows, columns]) => generateBoard(random, rows, columns, 0.8));
