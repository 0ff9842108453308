import { dayOf, type Day } from '@/utils/days';

import { falsifierState, hypothesisOf, isActive, requireOpen } from './board';
import { checkInDateProblem } from './checkInDates';
import { TEXT_RULES } from './limits';
import { checkedNote, checkedText, Refusal, refuseIf } from './refusal';
import { conclusionSchema, type Board, type Conclusion, type Outcome } from './schema';
import { tallyOf } from './scores';

export interface ConclusionInput extends Pick<
  Conclusion,
  'hypothesisId' | 'preMortem' | 'confidence' | 'checkInDate'
> {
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
    return 'Rate at least one {piece} before you conclude.';
  }
  if (!hypotheses.some(isActive)) return 'Every {hypothesis} is ruled out. Reinstate or add one.';
  return undefined;
}

export function conclude(board: Board, input: ConclusionInput, now: Date): Board {
  requireOpen(board);
  refuseIf(concludeProblem(board));
  const chosen = hypothesisOf(board, input.hypothesisId);
  if (!isActive(chosen)) throw new Refusal("A ruled-out {hypothesis} can't be the conclusion.");
  if (falsifierState(board, chosen) === 'observed' && !input.despiteFalsifier) {
    throw new Refusal('Its falsifier was observed. Confirm that you still choose it.');
  }
  if (!conclusionSchema.shape.confidence.safeParse(input.confidence).success) {
    throw new Refusal('Confidence is a whole number from 0 to 100.');
  }
  refuseIf(checkInDateProblem(input.checkInDate, dayOf(now)));
  return {
    ...board,
    lastPreMortem: undefined,
    conclusion: {
      hypothesisId: chosen.id,
      preMortem: checkedText(TEXT_RULES.argument, input.preMortem),
      confidence: input.confidence,
      checkInDate: input.checkInDate,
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

/** `bayesMode` is the current setting, which every open board follows. */
export function reopen(board: Board, bayesMode: boolean): Board {
  const { preMortem } = unresolvedConclusionOf(board);
  return { ...board, bayesMode, conclusion: undefined, lastPreMortem: preMortem };
}

export function postpone(board: Board, checkInDate: Day, now: Date): Board {
  const conclusion = unresolvedConclusionOf(board);
  refuseIf(checkInDateProblem(checkInDate, dayOf(now)));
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
