import { useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Cell } from '@/features/domain/cells';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { tallyOf, type Tally } from '@/features/domain/scores';
import { useJournalState } from '@/features/store/state';

import { cellFacts, hasCell, type CellFacts } from './rating/cellFacts';
import { rowsOf, sameHeadings, type Row } from './rows';
import { cellBeingRated, createSheets, type MatrixSheet, type Sheets } from './sheets';
import { viewsByKey, type Readable } from './viewsByKey';

export interface MatrixState {
  /** Always the latest. */
  board: Board;
  hypotheses: ReadonlyMap<string, Hypothesis>;
  /** They keep their places while a cell is being rated, and through a run of keys. */
  rows: Row[];
  sheet: MatrixSheet | undefined;
  /** The cell being rated. */
  cell: Cell | undefined;
  /** Of that cell, for as long as it is on the board. */
  facts: CellFacts | undefined;
  /** Cells are being rated by key. */
  typing: boolean;
}

/** What one matrix screen shows. Each part selects its own, so that a tap renders only those. */
export interface Matrix extends StoreApi<MatrixState> {
  boardId: string;
  sheets: Sheets;
  /** For a row's own cells, tally and verdict. Whatever depends on other rows reads the whole. */
  ofRow: (id: string) => Readable<MatrixState>;
  setTyping: (typing: boolean) => void;
  /** Lets `work` change both the board and the sheet, and tells the parts once. */
  together: <Result>(work: () => Result) => Result;
  setBoard: (board: Board) => void;
}

type Sources = Pick<MatrixState, 'board' | 'sheet' | 'typing'>;

function stateOf({ board, sheet, typing }: Sources, before?: MatrixState): MatrixState {
  const cell = cellBeingRated(sheet);
  const holdStill = cell !== undefined || typing;
  const unchanged = before && holdStill && sameHeadings(before.board, board);
  return {
    board,
    hypotheses: new Map(board.hypotheses.map((each) => [each.id, each])),
    rows: unchanged ? before.rows : rowsOf(board, before?.rows, holdStill),
    sheet,
    cell,
    facts: cell && hasCell(board, cell) ? cellFacts(board, cell) : undefined,
    typing,
  };
}

function concernsRow(id: string, state: MatrixState, before: MatrixState): boolean {
  return (
    state.hypotheses.get(id) !== before.hypotheses.get(id) ||
    state.cell?.hypothesisId === id ||
    before.cell?.hypothesisId === id ||
    state.board.evidence !== before.board.evidence ||
    state.board.conclusion !== before.board.conclusion ||
    state.board.kind !== before.board.kind
  );
}

export function loadedBoard(boardId: string): Board | undefined {
  return useJournalState.getState().loaded[boardId]?.board;
}

function createMatrix(boardId: string): Matrix {
  const board = loadedBoard(boardId);
  if (!board) throw new Error('A matrix needs a board that is loaded');
  const store = createStore(() => stateOf({ board, sheet: undefined, typing: false }));
  let gathered: Partial<Sources> | undefined;
  const update = (change: Partial<Sources>): void => {
    if (gathered) Object.assign(gathered, change);
    else store.setState((before) => stateOf({ ...before, ...change }, before), true);
  };
  const sheets = createSheets();
  sheets.subscribe((sheet) => update({ sheet }));
  return {
    ...store,
    boardId,
    sheets,
    ofRow: viewsByKey(store, concernsRow),
    setBoard: (latest) => update({ board: latest }),
    setTyping: (typing) => update({ typing }),
    together: (work) => {
      const changes = (gathered = {});
      try {
        return work();
      } finally {
        gathered = undefined;
        update(changes);
      }
    },
  };
}

/** Makes a screen's store, and keeps it up with the board. Key the screen by `boardId`. */
export function useMatrix(boardId: string): Matrix {
  const [matrix] = useState(() => createMatrix(boardId));
  useLayoutEffect(() => {
    const follow = (): void => {
      const board = loadedBoard(boardId);
      if (board && board !== matrix.getState().board) matrix.setBoard(board);
    };
    follow();
    return useJournalState.subscribe(follow);
  }, [boardId, matrix]);
  return matrix;
}

/** Many cells are being rated in a row, and nothing that could move the rows may change size. */
export function inRun({ sheet, typing }: MatrixState): boolean {
  return typing || sheet?.on === 'pass';
}

/** A row's figures, or nothing in the moment between its deletion and its unmounting. */
export function tallyIn({ board, hypotheses }: MatrixState, id: string): Tally | undefined {
  const hypothesis = hypotheses.get(id);
  return hypothesis && tallyOf(board, hypothesis);
}
