import { isDay } from '@/utils/days';

import { columnOf, hypothesisOf, requireOpen, type NewId } from './board';
import { notesWith } from './cells';
import { MAX_EVIDENCE, roomProblem, TEXT_RULES } from './limits';
import { spliceRow, UNRATED } from './ratings';
import { checkedNote, checkedText, Refusal, refuseIf } from './refusal';
import type { Board, Evidence } from './schema';

type EvidenceDetails = Omit<Evidence, 'id'>;
export type EvidenceInput = Partial<EvidenceDetails> & Pick<Evidence, 'title'>;

function checked(board: Board, input: EvidenceInput): EvidenceDetails {
  if (input.observedAt && !isDay(input.observedAt)) throw new Refusal('That is not a real date.');
  return {
    ...input,
    title: checkedText(TEXT_RULES.evidenceTitle, input.title),
    source: checkedNote(input.source),
    observedAt: input.observedAt || undefined,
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

/** Fields left out keep their value. Linking a falsifier changes no rating. */
export function editEvidence(board: Board, id: string, input: Partial<EvidenceInput>): Board {
  requireOpen(board);
  const column = columnOf(board, id);
  return {
    ...board,
    evidence: board.evidence.map((item, index) =>
      index === column ? { ...checked(board, { ...item, ...input }), id } : item,
    ),
  };
}

export function setEvidenceAside(board: Board, id: string, aside: boolean): Board {
  return editEvidence(board, id, { setAside: aside || undefined });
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
