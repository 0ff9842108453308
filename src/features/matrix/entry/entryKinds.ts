import type { NewId } from '@/features/domain/board';
import { addEvidence, evidenceRoomProblem } from '@/features/domain/evidence';
import { addHypotheses, hypothesisRoomProblem } from '@/features/domain/hypotheses';
import { TEXT_RULES, textProblem, type TextRule } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { kindWords } from '@/features/vocabulary/kindWords';

import { titlesProblem } from './addTable';

/** What differs between adding rows and adding columns. Words in braces go through the vocabulary. */
export interface EntryKind {
  on: 'hypothesis' | 'evidence';
  sheet: 'addHypotheses' | 'addEvidence';
  title: string;
  placeholder: (board: Board) => string;
  plural: string;
  rule: TextRule;
  itemsOf: (board: Board) => { id: string; title: string }[];
  roomProblem: (board: Board, adding: number) => string | undefined;
  add: (board: Board, items: { title: string }[], newId: NewId) => Board;
}

export const HYPOTHESIS_ENTRY: EntryKind = {
  on: 'hypothesis',
  sheet: 'addHypotheses',
  title: 'Add {hypothesis}',
  placeholder: ({ kind }) => kindWords(kind).aHypothesis,
  plural: '{hypotheses}',
  rule: TEXT_RULES.hypothesisTitle,
  itemsOf: (board) => board.hypotheses,
  roomProblem: hypothesisRoomProblem,
  add: addHypotheses,
};

export const EVIDENCE_ENTRY: EntryKind = {
  on: 'evidence',
  sheet: 'addEvidence',
  title: 'Add {evidence}',
  placeholder: () => 'One thing that you know',
  plural: '{pieces}',
  rule: TEXT_RULES.evidenceTitle,
  itemsOf: (board) => board.evidence,
  roomProblem: evidenceRoomProblem,
  add: addEvidence,
};

/** Why these titles can't be added. A list is taken whole or not at all. */
export function entryProblem(kind: EntryKind, board: Board, titles: string[]): string | undefined {
  const noRoom = kind.roomProblem(board, Math.max(1, titles.length));
  if (titles.length < 2) return noRoom ?? textProblem(kind.rule, titles[0] ?? '');
  if (noRoom) return `${noRoom} This list has ${titles.length}.`;
  return titlesProblem('Item', kind.rule, titles);
}
