import { useDeferredValue, type ReactNode } from 'react';

import { falsifierState } from '@/features/journal/board';
import type { Cell } from '@/features/journal/cells';
import { formatPosterior, posteriorsOf } from '@/features/journal/posteriors';
import { leadersOf, rankRows } from '@/features/journal/rank';
import type { Board } from '@/features/journal/schema';
import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import type { OpenSheet } from '../sheets';
import { useShowsBayes } from '../useShowsBayes';
import { ColumnAxis, RowAxis } from './Axes';
import { ColumnHeadings } from './ColumnHeadings';
import { spansToMount } from './geometry';
import { GridRow } from './GridRow';
import { Scroller } from './shell/Scroller';
import { useGridView } from './useGridView';

interface GridProps {
  board: Board;
  /** The board as it was when the rating began, which sets the order so that rows hold still. */
  settled: Board;
  /** The cell that is being rated. */
  current: Cell | undefined;
  /** Keeps the newest column in view. */
  followEnd: boolean;
  above: ReactNode;
  below: ReactNode;
  open: OpenSheet;
  onCellKey: (key: string, cell: Cell) => boolean;
}

export function Grid({
  board,
  settled,
  current,
  followEnd,
  above,
  below,
  open,
  onCellKey,
}: GridProps): ReactNode {
  const words = useWords();
  const { evidence, hypotheses } = board;
  const { view, columns, onView } = useGridView(evidence.length);
  const mounted = spansToMount(view, hypotheses.length, columns);
  const { start, end } = mounted.columns;

  // Every row gets its heading, for screen readers, but those out of sight wait for the first paint.
  const rowLimit = useDeferredValue(Infinity, mounted.rows.end);
  const rows = rankRows(settled).slice(0, rowLimit);
  const falsifiers = rows.map(({ hypothesis }) => falsifierState(settled, hypothesis));
  const [leader, ...levelWithLeader] = leadersOf(settled);
  const posteriors = useShowsBayes(board) ? posteriorsOf(board) : undefined;
  const currentColumn = current && evidence.findIndex(({ id }) => id === current.evidenceId);

  const onKey = useLatest((key: string, row: number, column: number) => {
    const [hypothesisId, evidenceId] = [rows[row]?.hypothesis.id, evidence[column]?.id];
    return Boolean(hypothesisId && evidenceId && onCellKey(key, { hypothesisId, evidenceId }));
  });

  return (
    <Scroller
      label={words.Matrix}
      columns={columns}
      rowIds={rows.map(({ hypothesis }) => hypothesis.id)}
      shownColumn={followEnd ? evidence.length - 1 : currentColumn}
      above={
        <>
          {above}
          <ColumnAxis count={evidence.length} />
        </>
      }
      columnHeadings={
        <ColumnHeadings
          board={settled}
          start={start}
          end={end}
          pitch={columns.pitch}
          tabStop={view.column}
          open={open}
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
        const posterior = posteriors?.get(id);
        return (
          <GridRow
            key={id}
            boardId={board.id}
            readOnly={board.conclusion !== undefined}
            hypothesis={hypotheses.find((each) => each.id === id) ?? row.hypothesis}
            settled={row.tally}
            rank={row.rank}
            tied={row.tied}
            leading={id === leader?.id && levelWithLeader.length === 0}
            posterior={
              posteriors && posterior !== undefined
                ? formatPosterior(posterior, posteriors.size)
                : undefined
            }
            falsifier={falsifiers[index] ?? 'notSet'}
            evidence={evidence}
            start={near ? start : 0}
            end={near ? end : 0}
            tabStop={near ? view.column : 0}
            currentColumn={current?.hypothesisId === id ? currentColumn : undefined}
            columns={columns}
            open={open}
          />
        );
      })}
    </Scroller>
  );
}
