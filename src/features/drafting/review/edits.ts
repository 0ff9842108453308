import type { RatingValue } from '@/features/domain/ratings';
import { newId } from '@/utils/ids';

import type { Sentence } from '../pipeline/sentences';
import { evidenceOf, type Proposal, type ProposedHypothesis } from './proposal';

// Items are named by id, so an edit that comes twice or late finds its own item or none.

export type Axis = 'hypotheses' | 'evidence';

export interface CellAddress {
  hypothesisId: string;
  evidenceId: string;
}

function mapRows(
  proposal: Proposal,
  change: (row: ProposedHypothesis) => ProposedHypothesis,
): Proposal {
  return { ...proposal, hypotheses: proposal.hypotheses.map(change) };
}

function withoutSuggestions(row: ProposedHypothesis): ProposedHypothesis {
  const own = Object.entries(row.cells).filter(([, cell]) => !cell?.suggested);
  return { ...row, cells: Object.fromEntries(own) };
}

export function retitle(proposal: Proposal, title: string): Proposal {
  return title === proposal.title ? proposal : { ...proposal, title };
}

/** The model is asked about options in other words than about causes, so it is asked again. */
export function changeKind(proposal: Proposal, kind: Proposal['kind']): Proposal {
  if (kind === proposal.kind) return proposal;
  const evidence = proposal.evidence.map((each) => ({ ...each, answered: false }));
  return { ...mapRows(proposal, withoutSuggestions), kind, evidence };
}

export function addHypothesis(proposal: Proposal, title: string): Proposal {
  const added = { id: newId(), title, takesSuggestions: false, cells: {} };
  return { ...proposal, hypotheses: [...proposal.hypotheses, added] };
}

export function remove(proposal: Proposal, axis: Axis, id: string): Proposal {
  const left = proposal[axis].filter((each) => each.id !== id);
  return left.length === proposal[axis].length ? proposal : { ...proposal, [axis]: left };
}

/** Evidence keeps the description's order, with the model's questions last. */
export function toggleSentence(proposal: Proposal, sentence: Sentence): Proposal {
  const item = evidenceOf(sentence);
  const { evidence } = proposal;
  if (evidence.some(({ id }) => id === item.id)) return remove(proposal, 'evidence', item.id);
  if (sentence.isTooLong) return proposal;
  const later = evidence.findIndex(({ start = Infinity }) => start > sentence.start);
  const at = later < 0 ? evidence.length : later;
  return { ...proposal, evidence: [...evidence.slice(0, at), item, ...evidence.slice(at)] };
}

/** It becomes a new item with the person's own ratings, and its sentence is free to use again. */
function rewordEvidence(proposal: Proposal, id: string, title: string): Proposal {
  const next = newId();
  const evidence = proposal.evidence.map((each) =>
    each.id === id ? { id: next, title, origin: 'person' as const, start: each.start } : each,
  );
  return mapRows({ ...proposal, evidence }, (row) => {
    const { [id]: cell, ...others } = row.cells;
    return { ...row, cells: cell && !cell.suggested ? { ...others, [next]: cell } : others };
  });
}

/** What was suggested for the old words goes, and nothing is suggested for the new. */
export function reword(proposal: Proposal, axis: Axis, id: string, title: string): Proposal {
  const item = proposal[axis].find((each) => each.id === id);
  if (!item || item.title === title) return proposal;
  if (axis === 'evidence') return rewordEvidence(proposal, id, title);
  return mapRows(proposal, (row) =>
    row.id === id ? { ...withoutSuggestions(row), title, takesSuggestions: false } : row,
  );
}

/** Choosing a rating makes it the person's own, even the one that was suggested. */
export function rate(
  proposal: Proposal,
  { hypothesisId, evidenceId }: CellAddress,
  value: RatingValue | null,
): Proposal {
  const cell = value && { value, suggested: false };
  return mapRows(proposal, (row) =>
    row.id === hypothesisId ? { ...row, cells: { ...row.cells, [evidenceId]: cell } } : row,
  );
}

/** No more arrive afterwards. */
export function clearSuggestions(proposal: Proposal): Proposal {
  return mapRows(proposal, (row) => ({ ...withoutSuggestions(row), takesSuggestions: false }));
}
