import type { RatingValue } from '@/features/domain/ratings';
import { quoted, textLength } from '@/utils/text';

import { markdownTable, ORNAMENT, plainTitle, spreadsheetCells } from './cells';
import { isUnreadable, isYesOrNo, readRating } from './readRating';
import { withoutBullet } from './splitList';
import {
  ABOUT_EVIDENCE,
  beginsAnotherTable,
  headingRow,
  isMargin,
  repeatsHeadings,
  titleColumn,
  withCorner,
} from './tableLayout';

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
const SCORE = /^[-−+]?\d+(?:[.,]\d+)?%?$/;
const LIST_MARKER = /^(?:[^\p{L}\p{N}]|o|\(?\w{1,3}[.)])$/u;

/** Nothing unless the text has a rating in it, or only empty cells where its ratings would be. */
export function readTable(text: string): Table | undefined {
  const markdown = markdownTable(text);
  const rows = (markdown?.rows ?? spreadsheetCells(text))
    .map((cells) => cells.map(plainTitle))
    .filter((cells) => cells.some(Boolean) && !ORNAMENT.test(cells.join(' ')));
  const top = headingRow(rows);
  const [first, ...below] = top < 0 ? [] : rows.slice(top);
  if (!first || !isTable(first, below)) return undefined;
  const heading = markdown ? first : withCorner(first, below);
  const end = below.findIndex((row, at) => at > 0 && beginsAnotherTable(heading, row));
  const body = end < 0 ? below : below.slice(0, end);
  const above = rows.slice(0, top).map((cells) => cells.filter(Boolean).join(' '));
  const leftOut = [...(markdown?.prose ?? []), ...above].map(
    (line) => `${quoted(line)} is outside the table.`,
  );
  if (end >= 0) leftOut.push('A second table follows. Paste it by itself.');
  return tableOf(heading, body, leftOut, top + 2);
}

/** For text that is no table, but that its writer may take for one. */
export function resemblesTable(text: string): boolean {
  const rows = markdownTable(text)?.rows ?? spreadsheetCells(text);
  return rows.filter((cells) => cells.filter(Boolean).length > 2).length > 1;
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

function rowFault([title = '', ...rest]: string[], number: number): string | undefined {
  if (textLength(title) === 0) return `Row ${number} has no title.`;
  const cells = rest.filter(Boolean);
  const isTotal = cells.length > 1 && cells.every((cell) => SCORE.test(cell));
  if (isTotal && cells.some(isUnreadable)) return `The row ${quoted(title)} holds scores.`;
  return undefined;
}

function columnFault(title: string, cells: string[], at: number, side: number): string | undefined {
  if (textLength(title) === 0) return `Column ${at + 1} has no heading.`;
  const [ratings, others] = [cells.filter(readRating).length, cells.filter(isUnreadable).length];
  const isAboutEvidence = ABOUT_EVIDENCE.test(title) && (others > 0 || ratings === 0);
  if (at < side || isAboutEvidence || isYesOrNo(cells) || others > STRAY_RATING * ratings) {
    return `The column ${quoted(title)} does not hold ratings.`;
  }
  return undefined;
}

/** A table that is to be swapped has its yes-or-no answers in a row. */
function answersFault(title: string, cells: string[]): string | undefined {
  const isAnswers = cells.length > 1 && isYesOrNo(cells);
  return isAnswers ? `The row ${quoted(title)} does not hold ratings.` : undefined;
}

function tableOf(heading: string[], body: string[][], leftOut: string[], firstRow: number): Table {
  const isSound = (fault: string | undefined): boolean => {
    if (fault) leftOut.push(fault);
    return !fault;
  };
  const side = titleColumn(heading, body);
  const titled = body.filter(
    (row, index) =>
      !repeatsHeadings(heading, row) && isSound(rowFault(row.slice(side), firstRow + index)),
  );
  const width = body.reduce((most, row) => Math.max(most, row.length), heading.length);
  const columns = Array.from({ length: width }, (_, at) => at).filter((at) => {
    const title = heading[at] ?? '';
    const cells = titled.map((row) => row[at] ?? '');
    if (at === side || (at < side ? isMargin(cells) : !title && !cells.some(Boolean))) return false;
    return isSound(columnFault(title, cells, at, side));
  });
  const cellsOf = (row: string[]): string[] => columns.map((at) => row[at] ?? '');
  const rows = titled.filter((row) => isSound(answersFault(row[side] ?? '', cellsOf(row))));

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
    down: rows.map((row) => withoutBullet(row[side] ?? '')),
    ratings,
    leftOut,
  };
}
