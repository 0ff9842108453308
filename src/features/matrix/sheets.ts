import type { Cell } from '@/features/journal/cells';
import type { Board, Evidence, Hypothesis } from '@/features/journal/schema';

import { currentCell, type Pass } from './rating/pass';

export type BoardSheetKind =
  'menu' | 'rename' | 'template' | 'why' | 'add' | 'addHypotheses' | 'addEvidence';

export type HypothesisSheetKind =
  'details' | 'edit' | 'bias' | 'falsifier' | 'setFalsifier' | 'ruleOut' | 'delete';

export type EvidenceSheetKind = 'details' | 'edit' | 'delete';

/** The one sheet that is open over the matrix. */
export type MatrixSheet =
  | { on: 'board'; kind: BoardSheetKind }
  | { on: 'hypothesis'; id: string; kind: HypothesisSheetKind }
  | { on: 'evidence'; id: string; kind: EvidenceSheetKind }
  | { on: 'cell'; cell: Cell }
  | { on: 'pass'; pass: Pass };

/** Replaces the open sheet, or with `undefined` closes it. */
export type OpenSheet = (sheet: MatrixSheet | undefined) => void;

export interface BoardSheetProps {
  board: Board;
  open: OpenSheet;
  onClose: () => void;
}

export interface HypothesisSheetProps extends BoardSheetProps {
  hypothesis: Hypothesis;
}

export interface EvidenceSheetProps extends BoardSheetProps {
  evidence: Evidence;
}

export function cellBeingRated(sheet: MatrixSheet | undefined): Cell | undefined {
  if (sheet?.on === 'pass') return currentCell(sheet.pass);
  return sheet?.on === 'cell' ? sheet.cell : undefined;
}
