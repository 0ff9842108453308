import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { falsifierState } from '@/features/domain/board';
import type { Cell } from '@/features/domain/cells';
import { firstPlaced, rankRows } from '@/features/domain/rank';
import type { Board, Evidence } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import { cellBeingRated, type MatrixSheet, type Sheets } from '../sheets';
import { useShowsBayes } from '../useShowsBayes';
import { ColumnAxis, RowAxis } from './Axes';
import { ColumnHeadings } from './ColumnHeadings';
import { GridRow } from './GridRow';
import { Scroller } from './shell/Scroller';
import { useGridView } from './useGridView';

interface GridProps {
  board: Board;
  above: ReactNode;
  below: ReactNode;
  sheets: Sheets;
  onCellKey: (key: string, cell: Cell) => boolean;
}

/** The column that is being rated, or the newest while more are being added. */
function columnToShow(sheet: MatrixSheet | undefined, evidence: Evidence[]): number | undefined {
  if (sheet?.on === 'board' && sheet.kind === 'addEvidence') return evidence.length - 1;
  const cell = cellBeingRated(sheet);
  return cell && evidence.findIndex(({ id }) => id === cell.evidenceId);
}

export function Grid({ board, above, below, sheets, onCellKey }: GridProps): ReactNode {
  const words = useWords();
  const { evidence, hypotheses } = board;
  const { view, columns, mounted, onView } = useGridView(hypotheses.length, evidence.length);
  const { start, end } = mounted.columns;

  // Every row gets its heading, for screen readers, but those out of sight wait for the first paint.
  const rowLimit = useDeferredValue(Infinity, mounted.rows.end);
  const rows = rankRows(board).slice(0, rowLimit);
  const falsifiers = rows.map(({ hypothesis }) => falsifierState(board, hypothesis));
  const [leader, ...levelWithLeader] = firstPlaced(board);
  const bayes = useShowsBayes(board);
  const shownColumn = useStore(sheets, (sheet) => columnToShow(sheet, evidence));

  const onKey = useLatest((key: string, row: number, column: number) => {
    const [hypothesisId, evidenceId] = [rows[row]?.hypothesis.id, evidence[column]?.id];
    return Boolean(hypothesisId && evidenceId && onCellKey(key, { hypothesisId, evidenceId }));
  });

  return (
    <Scroller
      label={words.Matrix}
      columns={columns}
      rowIds={rows.map(({ hypothesis }) => hypothesis.id)}
      shownColumn={shownColumn}
      above={
        <>
          {above}
          <ColumnAxis count={evidence.length} />
        </>
      }
      columnHeadings={
        <ColumnHeadings
          board={board}
          start={start}
          end={end}
          pitch={columns.pitch}
          tabStop={view.column}
          open={sheets.open}
        />
      }
      rowAxis={<RowAxis />}
      below={below}
      onView={onView}
      onCellKey={onKey}
    >
      {rows.map((row, index) => {
        const { id } = row.hypothesis;
        const near = index >= mounted.rows.start && index < mounted.rows.end;
        return (
          <GridRow
            key={id}
            boardId={board.id}
            readOnly={board.conclusion !== undefined}
            hypothesis={row.hypothesis}
            rank={row.rank}
            tied={row.tied}
            leading={id === leader?.id && levelWithLeader.length === 0}
            bayes={bayes}
            falsifier={falsifiers[index] ?? 'notSet'}
            evidence={evidence}
            start={near ? start : 0}
            end={near ? end : 0}
            tabStop={near ? view.column : 0}
            columns={columns}
            sheets={sheets}
          />
        );
      })}
    </Scroller>
  );
}
