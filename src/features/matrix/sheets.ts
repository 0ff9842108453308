import { createStore, type StoreApi } from 'zustand';

import type { Cell } from '@/features/domain/cells';
import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';

import { currentCell, type Pass } from './rating/pass';

export type BoardSheetKind =
  | 'menu'
  | 'rename'
  | 'kind'
  | 'description'
  | 'template'
  | 'why'
  | 'add'
  | 'addHypotheses'
  | 'addEvidence';

export type HypothesisSheetKind =
  'details' | 'edit' | 'bias' | 'falsifier' | 'setFalsifier' | 'ruleOut' | 'delete';

export type EvidenceSheetKind = 'details' | 'edit' | 'delete';

type SheetSubject =
  | { on: 'board'; kind: BoardSheetKind }
  | { on: 'hypothesis'; id: string; kind: HypothesisSheetKind }
  | { on: 'evidence'; id: string; kind: EvidenceSheetKind }
  | { on: 'cell'; cell: Cell }
  | { on: 'pass'; pass: Pass };

/** The uppermost sheet over the matrix. `back` stays open beneath it. */
export type MatrixSheet = SheetSubject & { back?: MatrixSheet };

/** Replaces the open sheet, or with `undefined` closes it. */
export type OpenSheet = (sheet: MatrixSheet | undefined) => void;

/** The open sheet. It is a store, so that opening one or moving on in a pass renders no grid. */
export interface Sheets extends StoreApi<MatrixSheet | undefined> {
  open: OpenSheet;
}

export function createSheets(): Sheets {
  const store = createStore<MatrixSheet | undefined>(() => undefined);
  return { ...store, open: (sheet) => store.setState(sheet, true) };
}

export interface BoardSheetProps {
  board: Board;
  open: OpenSheet;
  /** Opens a sheet over this one, so that closing it returns here. */
  openOver: (sheet: MatrixSheet) => void;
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
