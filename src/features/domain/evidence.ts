import { dayOf, isDay, type Day } from '@/utils/days';

import { columnOf, hypothesisOf, requireOpen, type NewId } from './board';
import { notesWith } from './cells';
import { MAX_EVIDENCE, roomProblem, TEXT_RULES } from './limits';
import { spliceRow, UNRATED } from './ratings';
import { checkedNote, checkedText, refuseIf } from './refusal';
import type { Board, Evidence } from './schema';

type EvidenceDetails = Omit<Evidence, 'id'>;
export type EvidenceInput = Partial<EvidenceDetails> & Pick<Evidence, 'title'>;

function checked(board: Board, input: EvidenceInput, saved?: Evidence): EvidenceDetails {
  return {
    ...input,
    title: checkedText(TEXT_RULES.evidenceTitle, input.title, saved?.title),
    source: checkedNote(input.source, saved?.source),
    falsifiesHypothesisIds: [...new Set(input.falsifiesHypothesisIds)].map(
      (id) => hypothesisOf(board, id).id,
    ),
  };
}

export function evidenceRoomProblem(board: Board, adding: number): string | undefined {
  return roomProblem(MAX_EVIDENCE, '{pieces}', board.evidence.length, adding);
}

export function addEvidence(board: Board, inputs: EvidenceInput[], newId: NewId): Board {
  requireOpen(board);
  refuseIf(evidenceRoomProblem(board, inputs.length));
  const added = inputs.map((input) => ({ ...checked(board, input), id: newId() }));
  return {
    ...board,
    evidence: [...board.evidence, ...added],
    hypotheses: board.hypotheses.map((hypothesis) => ({
      ...hypothesis,
      ratings: hypothesis.ratings + UNRATED.repeat(added.length),
    })),
  };
}

export function changeEvidence(
  board: Board,
  id: string,
  change: (evidence: Evidence) => Partial<Evidence>,
): Board {
  requireOpen(board);
  const column = columnOf(board, id);
  return {
    ...board,
    evidence: board.evidence.map((item, at) =>
      at === column ? { ...item, ...change(item) } : item,
    ),
  };
}

/** Fields left out keep their value. Linking a falsifier changes no rating. */
export function editEvidence(
  board: Board,
  id: string,
  input: Partial<Omit<EvidenceInput, 'observedAt'>>,
): Board {
  return changeEvidence(board, id, (saved) => checked(board, { ...saved, ...input }, saved));
}

/** A day that is still as it was `saved` is fine, since it may be older than this rule. */
export function dateObservedProblem(day: Day, today: Day, saved?: Day): string | undefined {
  if (!day || day === saved) return undefined;
  if (!isDay(day)) return 'That is not a real date.';
  return day > today ? "The date observed can't be after today." : undefined;
}

/** An empty `day` clears it. */
export function setDateObserved(board: Board, id: string, day: Day, now: Date): Board {
  return changeEvidence(board, id, ({ observedAt }) => {
    refuseIf(dateObservedProblem(day, dayOf(now), observedAt));
    return { observedAt: day || undefined };
  });
}

export function setEvidenceAside(board: Board, id: string, aside: boolean): Board {
  return changeEvidence(board, id, () => ({ setAside: aside || undefined }));
}

export function deleteEvidence(board: Board, id: string): Board {
  requireOpen(board);
  const column = columnOf(board, id);
  return {
    ...board,
    evidence: board.evidence.filter((item) => item.id !== id),
    hypotheses: board.hypotheses.map((hypothesis) => ({
      ...hypothesis,
      ratings: spliceRow(hypothesis.ratings, column, ''),
      ratingNotes: notesWith(hypothesis, id, undefined),
    })),
  };
}
