import type { ReactNode } from 'react';

import { useCellDrawing, type CellDrawing } from './useCellDrawing';

/** A rating as it is drawn everywhere. Give it a width, or a share of a row, in `style`. */
export function RatingCell(props: CellDrawing): ReactNode {
  return useCellDrawing(props);
}
