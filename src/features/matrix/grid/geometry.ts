export const GUTTER = 16;
export const CELL_GAP = 6;
export const GLIDE_MS = 260;

const NARROWEST_COLUMN = { phone: 70, wide: 116 };
const WIDEST_COLUMN = 240;
const WIDE_SCREEN = 700;
const LARGEST_COLUMN_SCALE = 1.8;

/** A board up to this size is mounted whole, so that scrolling it renders nothing. */
const SMALL_BOARD_CELLS = 150;
/** Rows and columns kept ready on each side of the view. */
const SPARE = 1;

export interface Columns {
  count: number;
  /** A cell and the gap after it. */
  pitch: number;
  /** The width of the screen's part of the grid. */
  viewWidth: number;
  contentWidth: number;
}

export function layOutColumns(count: number, viewWidth: number, textScale: number): Columns {
  const narrowest =
    NARROWEST_COLUMN[viewWidth < WIDE_SCREEN ? 'phone' : 'wide'] *
    Math.min(Math.max(1, textScale), LARGEST_COLUMN_SCALE);
  const margins = 2 * GUTTER - CELL_GAP;
  const filling = Math.min((viewWidth - margins) / count, WIDEST_COLUMN);
  const pitch = Math.floor(Math.max(narrowest, filling));
  return { count, pitch, viewWidth, contentWidth: Math.max(viewWidth, count * pitch + margins) };
}

/** From `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export function isSmall(rowCount: number, columnCount: number): boolean {
  return rowCount * columnCount <= SMALL_BOARD_CELLS;
}

/** What is on screen. It changes once a row or column, not once a pixel. */
export interface GridView {
  width: number;
  /** The first column that is not cut off at the left. */
  column: number;
  rows: Span;
}

export function firstColumnAt(scrollLeft: number, { pitch, count }: Columns): number {
  return Math.max(0, Math.min(count - 1, Math.ceil((scrollLeft - GUTTER) / pitch)));
}

/** The rows, of the given heights, that reach between two distances from the top of the first. */
export function rowsBetween(heights: number[], top: number, bottom: number): Span {
  const span = { start: 0, end: 0 };
  let edge = 0;
  for (const height of heights) {
    if (edge < bottom) span.end++;
    edge += height;
    if (edge <= top) span.start++;
  }
  return span;
}

export function sameView(a: GridView, b: GridView): boolean {
  return (
    a.width === b.width &&
    a.column === b.column &&
    a.rows.start === b.rows.start &&
    a.rows.end === b.rows.end
  );
}

/**
 * The rows and columns whose cells are worth mounting. When the view has jumped clear of `earlier`,
 * as in a fling, or nothing has been drawn yet, only those in sight are, so that they show sooner.
 */
export function spansToMount(
  view: GridView,
  earlier: GridView | undefined,
  rowCount: number,
  { count, pitch, viewWidth }: Columns,
): { rows: Span; columns: Span } {
  if (earlier && isSmall(rowCount, count)) {
    return { rows: { start: 0, end: rowCount }, columns: { start: 0, end: count } };
  }
  const near = (a: number, b: number): boolean => Math.abs(a - b) <= 2 * SPARE;
  const steady =
    earlier && near(view.column, earlier.column) && near(view.rows.start, earlier.rows.start);
  const spare = steady ? SPARE : 0;
  return {
    rows: { start: view.rows.start - spare, end: view.rows.end + spare },
    columns: {
      start: Math.max(0, view.column - 1 - spare),
      end: Math.min(count, view.column + Math.ceil(viewWidth / pitch) + spare),
    },
  };
}

/** The scroll position nearest to `scrollLeft` that shows the whole of a column. */
export function scrollToShow(column: number, scrollLeft: number, columns: Columns): number {
  const atLeftEdge = column * columns.pitch;
  const atRightEdge = atLeftEdge + columns.pitch - CELL_GAP + 2 * GUTTER - columns.viewWidth;
  return Math.min(atLeftEdge, Math.max(scrollLeft, atRightEdge));
}
