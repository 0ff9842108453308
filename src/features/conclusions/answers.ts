import { z } from 'zod';

import { falsifyingEvidence, isActive } from '@/features/domain/board';
import { checkInDateProblem } from '@/features/domain/checkInDates';
import type { ConclusionInput } from '@/features/domain/conclusion';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import type { Board, Hypothesis } from '@/features/domain/schema';
import type { Day } from '@/utils/days';

export const STEPS = ['Choose', 'Falsifier review', 'Pre-mortem', 'Confidence'] as const;

/** The Conclude flow's draft. The board can change beneath it, so nothing here is trusted. */
export const answersSchema = z.object({
  step: z.int().min(0).max(3),
  hypothesisId: z.string().optional(),
  /** The `warningKey` that the user confirmed. */
  confirmed: z.string().optional(),
  preMortem: z.string(),
  confidence: z.number().optional(),
  checkInDate: z.string().optional(),
});

export type Answers = z.infer<typeof answersSchema>;

export interface StepProps {
  board: Board;
  answers: Answers;
  onChange: (changes: Partial<Answers>) => void;
}

export function chosenIn(board: Board, { hypothesisId }: Answers): Hypothesis | undefined {
  return board.hypotheses.find((each) => each.id === hypothesisId && isActive(each));
}

/**
 * Names the observed falsifier, if there is one, so that a confirmation covers neither another
 * choice nor evidence linked later.
 */
export function warningKey(board: Board, chosen: Hypothesis): string | undefined {
  const linked = falsifyingEvidence(board, chosen.id);
  return linked.length > 0 ? [chosen, ...linked].map(({ id }) => id).join(' ') : undefined;
}

/** For each step, what keeps it from being finished. The messages need the vocabulary. */
export function stepProblems(board: Board, answers: Answers, today: Day): (string | undefined)[] {
  const chosen = chosenIn(board, answers);
  const warning = chosen && warningKey(board, chosen);
  return [
    chosen ? undefined : 'Choose a {hypothesis} to go on.',
    warning && warning !== answers.confirmed ? 'Confirm the warning to go on.' : undefined,
    textProblem(TEXT_RULES.argument, answers.preMortem),
    forecastProblem(answers, today),
  ];
}

function forecastProblem({ confidence, checkInDate }: Answers, today: Day): string | undefined {
  if (confidence === undefined) return 'Set your confidence to save.';
  if (!checkInDate) return 'Choose a check-in date to save.';
  return checkInDateProblem(checkInDate, today) && 'Change the check-in date to save.';
}

/** Where the user left off, or an earlier step whose answer no longer holds. */
export function stepToShow(problems: (string | undefined)[], { step }: Answers): number {
  const unfinished = problems.findIndex(Boolean);
  return unfinished < 0 ? step : Math.min(step, unfinished);
}

/** A missing answer becomes one that the journal refuses. */
export function inputFrom(answers: Answers): ConclusionInput {
  const { hypothesisId = '', preMortem, confidence = NaN, checkInDate = '', confirmed } = answers;
  return { hypothesisId, preMortem, confidence, checkInDate, despiteFalsifier: Boolean(confirmed) };
}
