import { isUnreadable, isYesOrNo, readRating } from './readRating';

/** What the column of titles is headed. */
const CORNER = /^(?:(?:evidence|observations?|hypothes[ie]s)\W*)+$/i;
/** What published matrices say of the evidence itself. Their grades can look like ratings. */
export const ABOUT_EVIDENCE =
  /^(?:source|date|type|weight|credibility|relevance|reliability|diagnosticity|note|comment)s?$/i;
/** "3.", "E3" or "H2", which stand for titles that are given elsewhere. */
const CODE = /^[EH]?\d{1,3}\.?$/i;

function filled(row: string[]): string[] {
  return row.slice(1).filter(Boolean);
}

/** The row of headings, or -1. A caption or a row of codes may stand above it. */
export function headingRow(rows: string[][]): number {
  return rows.findIndex((row, at) => {
    const cells = filled(row);
    const next = rows[at + 1] ?? [];
    const nextTitles = filled(next).filter(isUnreadable).length;
    const isCaption = cells.length === 1 && nextTitles > 1;
    const isCodes =
      cells.every((cell) => CODE.test(cell)) &&
      nextTitles >= cells.length &&
      (!next[0] || CORNER.test(next[0]));
    return cells.length > 0 && !isCaption && !isCodes;
  });
}

/** Trimming a spreadsheet's text takes an empty corner with it, and moves each heading left. */
export function withCorner(heading: string[], body: string[][]): string[] {
  const [corner] = heading;
  const beyond = body.flatMap((row) => row[heading.length] ?? []);
  if (!corner || CORNER.test(corner) || beyond.some(isUnreadable)) return heading;
  return beyond.some(readRating) || beyond.length > body.length / 2 ? ['', ...heading] : heading;
}

/** Empty, or only numbering the rows. */
export function isMargin(cells: string[]): boolean {
  return cells.every((cell) => !cell || CODE.test(cell));
}

/** The column headed "Evidence", or else the first with words in it. */
export function titleColumn(heading: string[], body: string[][]): number {
  const columns = heading.map((_, at) => body.map((row) => row[at] ?? ''));
  const firstRated = columns.findIndex(
    (cells) =>
      !isYesOrNo(cells) && cells.filter(readRating).length > cells.filter(isUnreadable).length,
  );
  const places = columns.map((_, at) => at).filter((at) => firstRated < 0 || at < firstRated);
  const worded = places.filter(
    (at) =>
      !isMargin(columns[at] ?? []) &&
      !isYesOrNo(columns[at] ?? []) &&
      !ABOUT_EVIDENCE.test(heading[at] ?? ''),
  );
  const headed = worded.find((at) => CORNER.test(heading[at] ?? ''));
  return headed ?? worded[0] ?? places.find((at) => columns[at]?.some(Boolean)) ?? 0;
}

/** A long table may repeat its headings on each page. */
export function repeatsHeadings(heading: string[], row: string[]): boolean {
  return filled(row).some(isUnreadable) && filled(row).join('\t') === filled(heading).join('\t');
}

/** Other headings begin another table, whose ratings don't belong under these. */
export function beginsAnotherTable(heading: string[], row: string[]): boolean {
  const titles = filled(row).filter((cell) => isUnreadable(cell) && /\p{L}/u.test(cell));
  return titles.length > 1 && row[0] === heading[0] && !repeatsHeadings(heading, row);
}
