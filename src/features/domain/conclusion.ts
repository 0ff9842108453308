import { dayOf, type Day } from '@/utils/days';

import { falsifyingEvidence, hypothesisOf, isActive, requireOpen } from './board';
import { checkInDateProblem, laterDateProblem } from './checkInDates';
import { MAX_EARLIER_CALLS, TEXT_RULES } from './limits';
import { checkedNote, checkedText, Refusal, refuseIf } from './refusal';
import {
  conclusionSchema,
  earlierCallSchema,
  type Board,
  type Conclusion,
  type Outcome,
} from './schema';
import { tallyOf } from './scores';

export interface ConclusionInput extends Pick<
  Conclusion,
  'hypothesisId' | 'preMortem' | 'confidence' | 'checkInDate' | 'rightIf' | 'reason'
> {
  /** The Bayes setting, which the board keeps from here on. */
  bayesMode?: boolean;
  /** The user has confirmed the choice although its falsifier was observed. */
  despiteFalsifier?: boolean;
}

export interface OutcomeInput extends Pick<
  Conclusion,
  'outcomeNote' | 'falsifierAppeared' | 'trueHypothesis'
> {
  outcome: Outcome;
}

export function reminderIdOf(boardId: string): string {
  return `check-in:${boardId}`;
}

/** Why the board can't be concluded yet, if it can't. */
export function concludeProblem(board: Board): string | undefined {
  const { hypotheses } = board;
  if (hypotheses.length < 2) return 'Add at least two rival {hypotheses} before you conclude.';
  if (!hypotheses.some((hypothesis) => tallyOf(board, hypothesis).rated > 0)) {
    return board.evidence.some(({ setAside }) => setAside)
      ? 'Rate at least one {piece} that is not set aside before you conclude.'
      : 'Rate at least one {piece} before you conclude.';
  }
  if (!hypotheses.some(isActive)) return 'Every {hypothesis} is ruled out. Reinstate or add one.';
  return undefined;
}

export function conclude(board: Board, input: ConclusionInput, now: Date): Board {
  requireOpen(board);
  refuseIf(concludeProblem(board));
  const chosen = hypothesisOf(board, input.hypothesisId);
  if (!isActive(chosen)) throw new Refusal("A ruled-out {hypothesis} can't be the conclusion.");
  if (falsifyingEvidence(board, chosen.id).length > 0 && !input.despiteFalsifier) {
    throw new Refusal('Its falsifier was observed. Confirm that you still choose it.');
  }
  if (!conclusionSchema.shape.confidence.safeParse(input.confidence).success) {
    throw new Refusal('Confidence is a whole number from 0 to 100.');
  }
  refuseIf(checkInDateProblem(input.checkInDate, dayOf(now)));
  return {
    ...board,
    bayesMode: input.bayesMode ?? false,
    lastPreMortem: undefined,
    conclusion: {
      hypothesisId: chosen.id,
      preMortem: checkedText(TEXT_RULES.argument, input.preMortem),
      confidence: input.confidence,
      checkInDate: input.checkInDate,
      rightIf: checkedNote(input.rightIf),
      reason: checkedNote(input.reason),
      reminderId: reminderIdOf(board.id),
      concludedAt: now.toISOString(),
    },
  };
}

function conclusionOf({ conclusion }: Board): Conclusion {
  if (!conclusion) throw new Refusal('This board has no conclusion yet.');
  return conclusion;
}

function unresolvedConclusionOf(board: Board): Conclusion {
  const conclusion = conclusionOf(board);
  if (conclusion.outcome) throw new Refusal('This board is resolved. Only its outcome can change.');
  return conclusion;
}

/** A full history refuses, since dropping a call from it would flatter the score. */
export function reopenProblem({ earlierCalls = [] }: Board): string | undefined {
  if (earlierCalls.length < MAX_EARLIER_CALLS) return undefined;
  return `A board keeps at most ${MAX_EARLIER_CALLS} earlier calls, and this one is full. To think again, duplicate it.`;
}

/** Deletes the conclusion, and keeps its call in the board's history. */
export function reopen(board: Board, now: Date, note?: string): Board {
  const call = unresolvedConclusionOf(board);
  refuseIf(reopenProblem(board));
  // Parsing drops what belongs only to a standing conclusion, such as its reminder.
  const withdrawn = earlierCallSchema.parse({
    ...call,
    hypothesisTitle: hypothesisOf(board, call.hypothesisId).title,
    reopenedAt: now.toISOString(),
    reopenNote: checkedNote(note),
  });
  return {
    ...board,
    conclusion: undefined,
    earlierCalls: [...(board.earlierCalls ?? []), withdrawn],
  };
}

export function postpone(board: Board, checkInDate: Day, now: Date): Board {
  const conclusion = unresolvedConclusionOf(board);
  refuseIf(laterDateProblem(checkInDate, dayOf(now), conclusion.checkInDate));
  const firstCheckInDate = conclusion.firstCheckInDate ?? conclusion.checkInDate;
  return { ...board, conclusion: { ...conclusion, checkInDate, firstCheckInDate } };
}

/** Logs the outcome, or corrects it. A correction keeps the first check-in's place in time. */
export function resolve(board: Board, input: OutcomeInput, now: Date): Board {
  const conclusion = conclusionOf(board);
  const trueHypothesis = input.outcome === 'wrong' ? input.trueHypothesis : undefined;
  if (trueHypothesis && trueHypothesis !== 'none') {
    if (hypothesisOf(board, trueHypothesis).id === conclusion.hypothesisId) {
      throw new Refusal("The conclusion can't be both wrong and the one that was true.");
    }
  }
  return {
    ...board,
    conclusion: {
      ...conclusion,
      outcome: input.outcome,
      outcomeNote: checkedNote(input.outcomeNote),
      falsifierAppeared: input.falsifierAppeared,
      trueHypothesis,
      reminderId: undefined,
      resolvedAt: conclusion.resolvedAt ?? now.toISOString(),
    },
  };
}
