/** ARIA counts from 1, and the row's heading comes first. */
export const FIRST_COLUMN_INDEX = 2;
export const HEADING_ROW = -1;

const PAGE_ROWS = 5;

export interface Position {
  row: number;
  column: number;
}

const MOVES: Record<string, Position> = {
  ArrowLeft: { row: 0, column: -1 },
  ArrowRight: { row: 0, column: 1 },
  ArrowUp: { row: -1, column: 0 },
  ArrowDown: { row: 1, column: 0 },
  Home: { row: 0, column: -Infinity },
  End: { row: 0, column: Infinity },
  PageUp: { row: -PAGE_ROWS, column: 0 },
  PageDown: { row: PAGE_ROWS, column: 0 },
};

/** Where a key takes the focus, or nothing if it is not a key that moves. */
export function positionAfterKey(
  key: string,
  { row, column }: Position,
  rowCount: number,
  columnCount: number,
): Position | undefined {
  const move = MOVES[key];
  return (
    move && {
      row: Math.max(HEADING_ROW, Math.min(rowCount - 1, row + move.row)),
      column: Math.max(0, Math.min(columnCount - 1, column + move.column)),
    }
  );
}
