import type { BoardToRate, Suggestions } from '../pipeline/contract';
import type { Proposal, ProposedEvidence, ProposedHypothesis } from './proposal';

/** What the model was asked, with the ids by which its answers find their cells. */
export interface SuggestionRequest {
  board: BoardToRate;
  hypothesisIds: string[];
  evidenceIds: string[];
}

const NOT_A_STATEMENT = /^to check:|[?？؟][!"'”’)]*$/i;

function isFact({ origin, title }: ProposedEvidence): boolean {
  return origin === 'sentence' && !NOT_A_STATEMENT.test(title);
}

/** What is left to ask the model, if anything. */
export function nextRequest(proposal: Proposal): SuggestionRequest | undefined {
  const { title, kind, hypotheses, evidence } = proposal;
  const facts = evidence.filter((each) => isFact(each) && !each.answered);
  const hasRivals = hypotheses.length > 1 && hypotheses.some((each) => each.takesSuggestions);
  if (!hasRivals || facts.length === 0) return undefined;
  return {
    board: {
      question: title,
      kind,
      hypotheses: hypotheses.map((each) => each.title),
      facts: facts.map((each) => each.title),
    },
    hypothesisIds: hypotheses.map(({ id }) => id),
    evidenceIds: facts.map(({ id }) => id),
  };
}

/** Places one fact's answers. The proposal may have changed in any way since the request. */
export function withSuggestions(
  proposal: Proposal,
  { board, hypothesisIds, evidenceIds }: SuggestionRequest,
  fact: number,
  suggestions: Suggestions,
): Proposal {
  const item = proposal.evidence.find(({ id }) => id === evidenceIds[fact]);
  const leftOut = proposal.hypotheses.some(
    ({ id, takesSuggestions }) => takesSuggestions && !hypothesisIds.includes(id),
  );
  if (!item || leftOut || board.kind !== proposal.kind) return proposal;

  const place = (row: ProposedHypothesis): ProposedHypothesis => {
    const { [item.id]: cell, ...others } = row.cells;
    if (!row.takesSuggestions || cell === null || cell?.suggested === false) return row;
    const value = suggestions[hypothesisIds.indexOf(row.id)];
    return { ...row, cells: value ? { ...others, [item.id]: { value, suggested: true } } : others };
  };
  return {
    ...proposal,
    hypotheses: proposal.hypotheses.map(place),
    evidence: proposal.evidence.map((each) => (each === item ? { ...each, answered: true } : each)),
  };
}

export function countCells({ hypotheses, evidence }: Proposal): {
  suggested: number;
  unrated: number;
} {
  const all = hypotheses.flatMap(({ cells }) => evidence.map(({ id }) => cells[id]));
  return {
    suggested: all.filter((cell) => cell?.suggested).length,
    unrated: all.filter((cell) => !cell).length,
  };
}
