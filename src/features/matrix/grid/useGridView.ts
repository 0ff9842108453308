import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';

import {
  isSmall,
  layOutColumns,
  sameView,
  spansToMount,
  type Columns,
  type GridView,
} from './geometry';

/** For guessing what is in view before anything is measured. */
const TYPICAL = { row: 114, aboveAndBelow: 300 };

interface GridViewState {
  columns: Columns;
  mounted: ReturnType<typeof spansToMount>;
  onView: (view: GridView) => void;
}

export function useGridView(rowCount: number, columnCount: number): GridViewState {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const [view, setView] = useState<GridView>({
    width,
    column: 0,
    rows: { start: 0, end: Math.max(1, Math.ceil((height - TYPICAL.aboveAndBelow) / TYPICAL.row)) },
  });
  // Most scroll events change nothing, and even an unchanged state can cost a render.
  const reported = useRef(view);
  const onView = (next: GridView): void => {
    if (isSmall(rowCount, columnCount) && next.width === reported.current.width) return;
    if (!sameView(reported.current, next)) setView((reported.current = next));
  };

  // It catches up once a view is on screen, which mounts the cells that the first paint or a jump left out.
  const [drawn, setDrawn] = useState<GridView>();
  useEffect(() => startTransition(() => setDrawn(view)), [view]);

  // The compiler would rebuild it with each scroll, and so render every row.
  const columns = useMemo(
    () => layOutColumns(columnCount, view.width, textScale),
    [columnCount, view.width, textScale],
  );
  return { columns, mounted: spansToMount(view, drawn, rowCount, columns), onView };
}
