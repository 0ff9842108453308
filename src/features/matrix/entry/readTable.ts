import type { RatingValue } from '@/features/domain/ratings';
import { quoted, textLength } from '@/utils/text';

import { markdownTable, plainTitle, spreadsheetCells } from './cells';
import { isUnreadable, readRating } from './readRating';

/** A pasted table, in its own order. */
export interface Table {
  across: string[];
  down: string[];
  /** A row for each of `down`, with a place for each of `across`. */
  ratings: (RatingValue | undefined)[][];
  /** What was in it and will not be added, a sentence each. */
  leftOut: string[];
}

/** A column of sources or weights may hold the odd "n/a" or "0" among this many other cells. */
const STRAY_RATING = 3;
const ROW_NUMBER = /^\d+\.?$/;
const SCORE = /^[-−+]?\d+(?:[.,]\d+)?%?$/;
const LIST_MARKER = /^(?:[^\p{L}\p{N}]|o|\(?\w{1,3}[.)])$/u;

/** Nothing unless the text has a rating in it, or only empty cells where its ratings would be. */
export function readTable(text: string): Table | undefined {
  const markdown = markdownTable(text);
  const rows = (markdown?.rows ?? spreadsheetCells(text))
    .map((cells) => cells.map(plainTitle))
    .filter((cells) => cells.some(Boolean));
  const top = rows.findIndex((cells) => cells.slice(1).some(Boolean));
  const [heading, ...body] = top < 0 ? [] : rows.slice(top);
  if (!heading || !isTable(heading, body)) return undefined;
  const outside = [...(markdown?.prose ?? []), ...rows.slice(0, top).map(([line = '']) => line)];
  const leftOut = outside.map((line) => `${quoted(line)} is outside the table.`);
  return tableOf(withCorner(heading, body), body, leftOut);
}

function isTable(heading: string[], body: string[][]): boolean {
  // Word puts a tab after each bullet, and a list of languages may well hold a "C".
  const isList = [heading, ...body].every((row) => {
    const [first = '', ...rest] = row.slice(row.findIndex(Boolean));
    return rest.length === 0 || (rest.length === 1 && LIST_MARKER.test(first));
  });
  if (isList || body.length === 0) return false;
  const cells = body.flatMap((row) => row.slice(1));
  if (cells.some(readRating)) return true;
  return !cells.some(Boolean) && (cells.length > 0 || (!heading[0] && heading.length > 2));
}

/** Trimming the text on its way here takes an empty corner with it. */
function withCorner(heading: string[], body: string[][]): string[] {
  const longer = body.filter((row) => row.length === heading.length + 1);
  return heading[0] && longer.length > body.length / 2 ? ['', ...heading] : heading;
}

/** The first column, unless that is empty or only numbers the rows. */
function titleColumn(heading: string[], body: string[][]): number {
  const column = (at: number): string[] => body.map((row) => row[at] ?? '').filter(Boolean);
  const isMargin = (at: number): boolean =>
    column(at).length === 0 ||
    (column(at + 1).some(isUnreadable) &&
      (column(at).every((cell) => ROW_NUMBER.test(cell)) ||
        /^(evidence|observations?)$/i.test(heading[at + 1] ?? '')));
  const found = heading.findIndex((_, at) => !isMargin(at));
  return Math.max(0, found);
}

function rowFault([title = '', ...rest]: string[], number: number): string | undefined {
  if (textLength(title) === 0) return `Row ${number} has no title.`;
  const cells = rest.filter(Boolean);
  const isTotal = cells.length > 1 && cells.every((cell) => SCORE.test(cell));
  if (isTotal && cells.some(isUnreadable)) return `The row ${quoted(title)} holds scores.`;
  return undefined;
}

function columnFault(title: string, cells: string[], number: number): string | undefined {
  if (textLength(title) === 0) return `Column ${number} has no heading.`;
  if (cells.filter(isUnreadable).length > STRAY_RATING * cells.filter(readRating).length) {
    return `The column ${quoted(title)} does not hold ratings.`;
  }
  return undefined;
}

function tableOf(heading: string[], body: string[][], leftOut: string[]): Table {
  const isSound = (fault: string | undefined): boolean => {
    if (fault) leftOut.push(fault);
    return !fault;
  };
  const side = titleColumn(heading, body);
  const rows = body.filter((row, index) => isSound(rowFault(row.slice(side), index + 2)));
  const width = body.reduce((most, row) => Math.max(most, row.length), heading.length);
  const columns = Array.from({ length: width }, (_, at) => at).filter((at) => {
    const title = heading[at] ?? '';
    const cells = rows.map((row) => row[at] ?? '');
    return (
      at > side && (title || cells.some(Boolean)) && isSound(columnFault(title, cells, at + 1))
    );
  });

  const ratings = rows.map((row) =>
    columns.map((at) => {
      const cell = row[at] ?? '';
      if (isUnreadable(cell)) {
        const place = `${quoted(row[side] ?? '')} under ${quoted(heading[at] ?? '')}`;
        leftOut.push(`${quoted(cell)} is not a rating: ${place}.`);
      }
      return readRating(cell);
    }),
  );
  return {
    across: columns.map((at) => heading[at] ?? ''),
    down: rows.map((row) => row[side] ?? ''),
    ratings,
    leftOut,
  };
}
