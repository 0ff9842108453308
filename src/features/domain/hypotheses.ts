import { hypothesisOf, requireOpen, type NewId } from './board';
import { MAX_HYPOTHESES, ratingNotesProblem, roomProblem, TEXT_RULES } from './limits';
import { rebalancePriors } from './priors';
import { UNRATED } from './ratings';
import { checkedNote, checkedText, refuseIf } from './refusal';
import type { Board, Hypothesis } from './schema';

export type HypothesisText = Pick<Hypothesis, 'title' | 'notes' | 'falsifier'>;

function checked(
  { title, notes, falsifier }: HypothesisText,
  saved?: HypothesisText,
): HypothesisText {
  return {
    title: checkedText(TEXT_RULES.hypothesisTitle, title, saved?.title),
    notes: checkedNote(notes, saved?.notes),
    falsifier: checkedNote(falsifier, saved?.falsifier),
  };
}

export function changeHypothesis(
  board: Board,
  id: string,
  change: (hypothesis: Hypothesis) => Partial<Hypothesis>,
): Board {
  requireOpen(board);
  const before = hypothesisOf(board, id);
  const after = { ...before, ...change(before) };
  return { ...board, hypotheses: board.hypotheses.map((each) => (each === before ? after : each)) };
}

export function hypothesisRoomProblem(board: Board, adding: number): string | undefined {
  return roomProblem(MAX_HYPOTHESES, '{hypotheses}', board.hypotheses.length, adding);
}

export function addHypotheses(board: Board, texts: HypothesisText[], newId: NewId): Board {
  return addSavedHypotheses(
    board,
    texts.map((text) => checked(text)),
    newId,
  );
}

/** For texts that are already stored, such as a template's, which the rules for new text spare. */
export function addSavedHypotheses(board: Board, texts: HypothesisText[], newId: NewId): Board {
  requireOpen(board);
  refuseIf(hypothesisRoomProblem(board, texts.length));
  // An imported row may hold the highest order that can be stored.
  const kept = board.hypotheses.map((each, order) =>
    each.order === order ? each : { ...each, order },
  );
  const added = texts.map((text, index): Hypothesis => ({
    id: newId(),
    ...checked(text, text),
    status: 'active',
    order: kept.length + index,
    ratings: UNRATED.repeat(board.evidence.length),
  }));
  return { ...board, hypotheses: rebalancePriors([...kept, ...added]) };
}

/** Fields left out keep their text. */
export function editHypothesis(board: Board, id: string, text: Partial<HypothesisText>): Board {
  return changeHypothesis(board, id, (hypothesis) =>
    checked({ ...hypothesis, ...text }, hypothesis),
  );
}

/** A copy with the ratings, notes and falsifier links, in play, so that one can be split in two. */
export function duplicateHypothesis(
  board: Board,
  id: string,
  title: string,
  copyId: string,
): Board {
  const { notes, falsifier, ratings, ratingNotes } = hypothesisOf(board, id);
  const added = addHypotheses(board, [{ title }], () => copyId);
  const copied = changeHypothesis(added, copyId, () => ({
    notes,
    falsifier,
    ratings,
    ratingNotes,
  }));
  refuseIf(ratingNotesProblem(copied.hypotheses));
  return {
    ...copied,
    evidence: board.evidence.map((item) =>
      item.falsifiesHypothesisIds.includes(id)
        ? { ...item, falsifiesHypothesisIds: [...item.falsifiesHypothesisIds, copyId] }
        : item,
    ),
  };
}

export function deleteHypothesis(board: Board, id: string): Board {
  requireOpen(board);
  const deleted = hypothesisOf(board, id);
  return {
    ...board,
    hypotheses: rebalancePriors(board.hypotheses.filter((each) => each !== deleted)),
    evidence: board.evidence.map((item) =>
      item.falsifiesHypothesisIds.includes(id)
        ? { ...item, falsifiesHypothesisIds: item.falsifiesHypothesisIds.filter((x) => x !== id) }
        : item,
    ),
  };
}

export function ruleOut(board: Board, id: string, steelMan: string, now: Date): Board {
  return changeHypothesis(board, id, (saved) => ({
    status: 'ruledOut',
    steelMan: checkedText(TEXT_RULES.argument, steelMan, saved.steelMan),
    ruledOutAt: now.toISOString(),
  }));
}

/** The steel-man stays, as the starting text should it be ruled out again. */
export function reinstate(board: Board, id: string): Board {
  return changeHypothesis(board, id, () => ({ status: 'active', ruledOutAt: undefined }));
}
