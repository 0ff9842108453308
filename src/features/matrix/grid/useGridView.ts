import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/components/platform/textSize';

import { layOutColumns, sameView, type Columns, type GridView } from './geometry';

/** For guessing what is in view before anything is measured. */
const TYPICAL_ROW_HEIGHT = 140;

interface GridViewState {
  view: GridView;
  columns: Columns;
  onView: (view: GridView) => void;
}

export function useGridView(columnCount: number): GridViewState {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const [view, setView] = useState<GridView>({
    width,
    column: 0,
    rows: { start: 0, end: Math.ceil(height / TYPICAL_ROW_HEIGHT) },
  });
  // Most scroll events change nothing, and even an unchanged state can cost a render.
  const reported = useRef(view);
  const onView = (next: GridView): void => {
    if (!sameView(reported.current, next)) setView((reported.current = next));
  };
  return {
    view,
    columns: layOutColumns(columnCount, view.width, textScale),
    onView,
  };
}
