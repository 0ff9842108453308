import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Board } from '@/features/domain/schema';
import { RenameSheet } from '@/features/forms/RenameSheet';
import { FalsifierPrompt } from '@/features/ratings/FalsifierPrompt';

import { BoardMenu } from './board/BoardMenu';
import { AddMenu } from './board/FooterActions';
import { DescriptionSheet } from './board/DescriptionSheet';
import { KindSheet } from './board/KindSheet';
import { TemplateSheet } from './board/TemplateSheet';
import { BiasSheet } from './details/BiasSheet';
import { EvidenceDetails } from './details/EvidenceDetails';
import { FalsifierSheet } from './details/FalsifierSheet';
import { HypothesisDetails } from './details/HypothesisDetails';
import { DeleteEvidenceSheet, DeleteHypothesisSheet } from './editors/DeleteSheets';
import { EvidenceEditor } from './editors/EvidenceEditor';
import { HypothesisEditor } from './editors/HypothesisEditor';
import { SteelManSheet } from './editors/SteelManSheet';
import { EVIDENCE_ENTRY, HYPOTHESIS_ENTRY } from './entry/entryKinds';
import { EntrySheet } from './entry/EntrySheet';
import { hasCell } from './rating/cellFacts';
import { CellSheet } from './rating/CellSheet';
import {
  type BoardSheetKind,
  type BoardSheetProps,
  type EvidenceSheetKind,
  type EvidenceSheetProps,
  type HypothesisSheetKind,
  type HypothesisSheetProps,
  type MatrixSheet,
  type OpenSheet,
  type Sheets,
} from './sheets';
import { WhySheet } from './why/WhySheet';

const BOARD_SHEETS: Record<BoardSheetKind, ComponentType<BoardSheetProps>> = {
  menu: BoardMenu,
  rename: RenameSheet,
  kind: KindSheet,
  description: DescriptionSheet,
  template: TemplateSheet,
  why: WhySheet,
  add: AddMenu,
  addHypotheses: (props) => <EntrySheet kind={HYPOTHESIS_ENTRY} {...props} />,
  addEvidence: (props) => <EntrySheet kind={EVIDENCE_ENTRY} {...props} />,
};

const HYPOTHESIS_SHEETS: Record<HypothesisSheetKind, ComponentType<HypothesisSheetProps>> = {
  details: HypothesisDetails,
  edit: HypothesisEditor,
  bias: BiasSheet,
  falsifier: FalsifierSheet,
  setFalsifier: FalsifierPrompt,
  ruleOut: SteelManSheet,
  delete: DeleteHypothesisSheet,
};

const EVIDENCE_SHEETS: Record<EvidenceSheetKind, ComponentType<EvidenceSheetProps>> = {
  details: EvidenceDetails,
  edit: EvidenceEditor,
  delete: DeleteEvidenceSheet,
};

interface SheetHostProps {
  board: Board;
  sheets: Sheets;
}

function fromTheBottom(sheet: MatrixSheet | undefined): MatrixSheet[] {
  return sheet ? [...fromTheBottom(sheet.back), sheet] : [];
}

/** Draws the open sheets. One beneath another stays mounted, and so keeps its place. */
export function SheetHost({ board, sheets }: SheetHostProps): ReactNode {
  return fromTheBottom(useStore(sheets)).map((sheet, depth) => (
    <OneSheet key={depth} {...{ board, sheets, sheet }} />
  ));
}

/** Draws nothing once what it is about has left the board. */
function OneSheet({ board, sheets, sheet }: SheetHostProps & { sheet: MatrixSheet }): ReactNode {
  const { back } = sheet;
  const onClose = (): void => {
    // A late close, as after a slow save, must not bring back a sheet that has gone.
    if (fromTheBottom(sheets.getState()).includes(sheet)) sheets.open(back);
  };
  const open: OpenSheet = (next) =>
    sheets.open(next?.on === 'pass' ? next : next && { ...next, back });
  const openOver = (next: MatrixSheet): void => sheets.open({ ...next, back: sheet });
  const props = { board, open, openOver, onClose };
  switch (sheet.on) {
    case 'board': {
      const Content = BOARD_SHEETS[sheet.kind];
      return <Content {...props} />;
    }
    case 'hypothesis': {
      const Content = HYPOTHESIS_SHEETS[sheet.kind];
      const hypothesis = board.hypotheses.find(({ id }) => id === sheet.id);
      return hypothesis && <Content key={sheet.id} hypothesis={hypothesis} {...props} />;
    }
    case 'evidence': {
      const Content = EVIDENCE_SHEETS[sheet.kind];
      const evidence = board.evidence.find(({ id }) => id === sheet.id);
      return evidence && <Content key={sheet.id} evidence={evidence} {...props} />;
    }
    case 'cell':
      return hasCell(board, sheet.cell) && <CellSheet cell={sheet.cell} {...props} />;
    case 'pass':
      return null;
  }
}
