import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Board } from '@/features/domain/schema';

import { BoardMenu } from './board/BoardMenu';
import { AddMenu } from './board/FooterActions';
import { RenameSheet } from './board/RenameSheet';
import { TemplateSheet } from './board/TemplateSheet';
import { BiasSheet } from './details/BiasSheet';
import { EvidenceDetails } from './details/EvidenceDetails';
import { FalsifierSheet } from './details/FalsifierSheet';
import { HypothesisDetails } from './details/HypothesisDetails';
import { DeleteEvidenceSheet, DeleteHypothesisSheet } from './editors/DeleteSheets';
import { EvidenceEditor } from './editors/EvidenceEditor';
import { FalsifierEditor } from './editors/FalsifierEditor';
import { HypothesisEditor } from './editors/HypothesisEditor';
import { SteelManSheet } from './editors/SteelManSheet';
import { EVIDENCE_ENTRY, HYPOTHESIS_ENTRY } from './entry/entryKinds';
import { EntrySheet } from './entry/EntrySheet';
import { hasCell } from './rating/cellFacts';
import { CellSheet } from './rating/CellSheet';
import { PassSheet } from './rating/PassSheet';
import {
  cellBeingRated,
  type BoardSheetKind,
  type BoardSheetProps,
  type EvidenceSheetKind,
  type EvidenceSheetProps,
  type HypothesisSheetKind,
  type HypothesisSheetProps,
  type Sheets,
} from './sheets';
import { WhySheet } from './why/WhySheet';

const BOARD_SHEETS: Record<BoardSheetKind, ComponentType<BoardSheetProps>> = {
  menu: BoardMenu,
  rename: RenameSheet,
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
  setFalsifier: FalsifierEditor,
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

/** Draws the open sheet, unless what it is about has left the board. */
export function SheetHost({ board, sheets }: SheetHostProps): ReactNode {
  const sheet = useStore(sheets);
  const { open } = sheets;
  const onClose = (): void => open(undefined);
  const props = { board, open, onClose };
  switch (sheet?.on) {
    case undefined:
      return null;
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
    case 'pass': {
      const cell = cellBeingRated(sheet);
      if (!cell || !hasCell(board, cell)) return null;
      if (sheet.on === 'cell') return <CellSheet cell={cell} {...props} />;
      return <PassSheet pass={sheet.pass} cell={cell} {...{ board, sheets, onClose }} />;
    }
  }
}
