import { z } from 'zod';

import { falsifyingEvidence, hypothesisOf, isActive } from '@/features/domain/board';
import { checkInDateProblem } from '@/features/domain/checkInDates';
import type { ConclusionInput } from '@/features/domain/conclusion';
import { hypothesisCalled } from '@/features/domain/hindsight';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import type { Board, Hypothesis } from '@/features/domain/schema';
import type { Form } from '@/features/forms/useForm';
import type { Day } from '@/utils/days';

export const STEPS = ['Choose', 'Falsifier review', 'Pre-mortem', 'Confidence'] as const;

/** What is written about one hypothesis, and is true of no other. */
const writingSchema = z.object({ preMortem: z.string(), rightIf: z.string(), reason: z.string() });
type Writing = z.infer<typeof writingSchema>;

/** The Conclude flow's unsaved form. The board can change beneath it, so nothing here is trusted. */
export const answersSchema = writingSchema.extend({
  step: z.int().min(0).max(3),
  hypothesisId: z.string().optional(),
  /** As it read when it was chosen. */
  title: z.string().optional(),
  /** The `warningKey` that the user confirmed. */
  confirmed: z.string().optional(),
  confidence: z.number().optional(),
  checkInDate: z.string().optional(),
  /** What was written for the hypotheses chosen before this one, the latest last. */
  passedOver: z.array(writingSchema.extend({ hypothesisId: z.string() })),
});

export type Answers = z.infer<typeof answersSchema>;

export const NO_ANSWERS: Answers = {
  step: 0,
  preMortem: '',
  rightIf: '',
  reason: '',
  passedOver: [],
};

export const ANSWER_RULES = {
  reason: TEXT_RULES.note,
  preMortem: TEXT_RULES.argument,
  rightIf: TEXT_RULES.note,
};

export interface StepProps {
  board: Board;
  form: Form<Answers>;
}

export interface ChosenStepProps extends StepProps {
  chosen: Hypothesis;
}

/** One that has been rewritten since may say something else, so it must be chosen again. */
export function chosenIn(board: Board, { hypothesisId, title }: Answers): Hypothesis | undefined {
  const chosen = board.hypotheses.find((each) => each.id === hypothesisId && isActive(each));
  return title === undefined || title === chosen?.title ? chosen : undefined;
}

function writingOf({ preMortem = '', rightIf = '', reason = '' }: Partial<Writing> = {}): Writing {
  return { preMortem, rightIf, reason };
}

/** A confidence belongs to one hypothesis, and so does the text: each gets back only its own. */
export function choosing(board: Board, answers: Answers, hypothesisId: string): Answers {
  if (chosenIn(board, answers)?.id === hypothesisId) return answers;
  const left = answers.hypothesisId;
  const written = writingOf(answers);
  const leaving =
    left && Object.values(written).some(Boolean) ? [{ ...written, hypothesisId: left }] : [];
  const kept = [...answers.passedOver, ...leaving];
  const before =
    kept.find((each) => each.hypothesisId === hypothesisId) ??
    board.earlierCalls?.filter((call) => hypothesisCalled(board, call)?.id === hypothesisId).pop();
  return {
    ...answers,
    ...writingOf(before),
    // Kept answers may have stood further on, and this one's review is still to come.
    step: 0,
    hypothesisId,
    title: hypothesisOf(board, hypothesisId).title,
    confidence: undefined,
    passedOver: kept.filter((each) => each.hypothesisId !== hypothesisId),
  };
}

export interface EarlierPreMortem {
  text: string;
  /** The title of the hypothesis that it was about, where that is known. */
  about?: string;
}

/** The latest pre-mortem written before the present one, to offer and never to fill in. */
export function earlierPreMortem(board: Board, answers: Answers): EarlierPreMortem | undefined {
  const titleOf = (id: string): string | undefined =>
    board.hypotheses.find((each) => each.id === id)?.title;
  return [
    { text: board.lastPreMortem ?? '' },
    ...(board.earlierCalls ?? []).map((call) => ({
      text: call.preMortem,
      about: call.hypothesisTitle,
    })),
    ...answers.passedOver.map((each) => ({
      text: each.preMortem,
      about: titleOf(each.hypothesisId),
    })),
  ]
    .filter(({ text }) => text.trim())
    .pop();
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
    chosen
      ? textProblem(ANSWER_RULES.reason, answers.reason) && 'Shorten your reason to go on.'
      : 'Choose a {hypothesis} to go on.',
    warning && warning !== answers.confirmed ? 'Confirm the warning to go on.' : undefined,
    textProblem(ANSWER_RULES.preMortem, answers.preMortem),
    forecastProblem(answers, today),
  ];
}

function forecastProblem(
  { confidence, rightIf, checkInDate }: Answers,
  today: Day,
): string | undefined {
  if (confidence === undefined) return 'Set your confidence to save.';
  if (textProblem(ANSWER_RULES.rightIf, rightIf)) return 'Shorten what counts as right to save.';
  if (!checkInDate) return 'Choose a check-in date to save.';
  return checkInDateProblem(checkInDate, today) && 'Change the check-in date to save.';
}

/** Where the user left off, or an earlier step whose answer no longer holds. */
export function stepToShow(problems: (string | undefined)[], { step }: Answers): number {
  const unfinished = problems.findIndex(Boolean);
  return unfinished < 0 ? step : Math.min(step, unfinished);
}

/** A missing answer becomes one that the domain refuses. */
export function inputFrom(answers: Answers): ConclusionInput {
  const { hypothesisId = '', confidence = NaN, checkInDate = '', confirmed } = answers;
  const despiteFalsifier = Boolean(confirmed);
  return { ...writingOf(answers), hypothesisId, confidence, checkInDate, despiteFalsifier };
}
