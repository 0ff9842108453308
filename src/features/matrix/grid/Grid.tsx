import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import { useCellKeys } from '../keys/useCellKeys';
import type { Matrix, MatrixState } from '../matrixStore';
import { useBayesRule } from '../useShowsBayes';
import { ColumnAxis, RowAxis } from './Axes';
import { ColumnHeadings } from './ColumnHeadings';
import { GridRow } from './GridRow';
import { Scroller } from './shell/Scroller';
import type { ScrollerHandle } from './shell/types';
import { useGridView } from './useGridView';

interface GridProps {
  matrix: Matrix;
  readOnly: boolean;
  above: ReactNode;
  below: ReactNode;
}

/** The evidence that is being rated, or the newest while more is being added. */
function evidenceToShow({ board, sheet, cell }: MatrixState): string | undefined {
  const adding = sheet?.on === 'board' && sheet.kind === 'addEvidence';
  return adding ? board.evidence.at(-1)?.id : cell?.evidenceId;
}

export function Grid({ matrix, readOnly, above, below }: GridProps): ReactNode {
  const words = useWords();
  const showsBayes = useBayesRule();
  const bayes = useStore(matrix, ({ board }) => showsBayes(board));
  const evidence = useStore(matrix, ({ board }) => board.evidence);
  const allRows = useStore(matrix, (state) => state.rows);
  const { columns, mounted, onView } = useGridView(allRows.length, evidence.length);
  const { start, end } = mounted.columns;

  // Every row gets its heading, for screen readers, but those out of sight wait for the first paint.
  const rows = allRows.slice(0, useDeferredValue(Infinity, mounted.rows.end));

  const scroller = useRef<ScrollerHandle>(null);
  useEffect(() => {
    const show = (state: MatrixState, before?: MatrixState): void => {
      const wanted = evidenceToShow(state);
      if (!wanted || (before && wanted === evidenceToShow(before))) return;
      const column = evidence.findIndex(({ id }) => id === wanted);
      if (column >= 0) scroller.current?.showColumn(column);
    };
    show(matrix.getState());
    return matrix.subscribe(show);
  }, [matrix, evidence]);

  const onCellKey = useCellKeys(matrix);
  const onKey = useLatest((key: string, row: number, column: number) => {
    const [hypothesisId, evidenceId] = [rows[row]?.id, evidence[column]?.id];
    return Boolean(hypothesisId && evidenceId && onCellKey(key, { hypothesisId, evidenceId }));
  });

  return (
    <Scroller
      ref={scroller}
      label={words.Matrix}
      columns={columns}
      rowIds={rows.map(({ id }) => id)}
      above={
        <>
          {above}
          <ColumnAxis count={evidence.length} />
        </>
      }
      columnHeadings={
        <ColumnHeadings {...{ matrix, evidence, start, end }} pitch={columns.pitch} />
      }
      rowAxis={<RowAxis />}
      below={below}
      onView={onView}
      onCellKey={onKey}
    >
      {rows.map((row, index) => {
        const near = index >= mounted.rows.start && index < mounted.rows.end;
        return (
          <GridRow
            key={row.id}
            {...{ matrix, row, readOnly, bayes, evidence, columns }}
            start={near ? start : 0}
            end={near ? end : 0}
          />
        );
      })}
    </Scroller>
  );
}
