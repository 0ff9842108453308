import Papa from 'papaparse';

import { LINE_BREAK } from '@/utils/text';

// A spreadsheet copies `"Never," said Ann` as it stands. A space keeps that from opening a quoted cell.
const OWN_QUOTE = /(^|\t)"(?![^"]*(?:""[^"]*)*"(?:\t|$))/gm;

/** Tab-separated rows, as a spreadsheet copies them. A cell may hold line breaks. */
export function spreadsheetCells(text: string): string[][] {
  const tidy = text.replace(/\r\n?/g, '\n').replace(OWN_QUOTE, '$1 "');
  return Papa.parse<string[]>(tidy, { delimiter: '\t', newline: '\n' }).data;
}

/** A Markdown divider or code fence, which says nothing. */
export const ORNAMENT = /^\s*(?:[-*_=]{3,}|```\w*)\s*$/;

const RULE_ROW = /^\|?\s*:?-+:?\s*(?:\|\s*:?-+:?\s*)+\|?$/;

/** A Markdown table's rows and the lines around it, or nothing when the text holds none. */
export function markdownTable(text: string): { rows: string[][]; prose: string[] } | undefined {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line && !ORNAMENT.test(line));
  const rule = lines.findIndex((line) => RULE_ROW.test(line));
  if (rule < 1 && !lines.every((line) => line.startsWith('|'))) return undefined;
  // A second rule stands under the headings of a second table.
  const next = lines.findIndex((line, index) => index > rule + 1 && RULE_ROW.test(line));
  const inTable = (line: string, index: number): boolean =>
    line.includes('|') && (next < 0 || index < next - 1);
  const rows = lines
    .filter((line, index) => inTable(line, index) && !RULE_ROW.test(line))
    .map((line) =>
      line
        .replace(/^\||(?<!\\)\|$/g, '')
        .split(/(?<!\\)\|/)
        .map((cell) => cell.replace(/<br\s*\/?>/gi, ' ').replace(/\\([|+*_-])/g, '$1')),
    );
  return {
    rows,
    prose: lines.filter((line, index) => !inTable(line, index) && !RULE_ROW.test(line)),
  };
}

// Marks that hug their words and stand apart from others, so that 2*3*4 and snake_case stay whole.
const EMPHASIS =
  /(^|[\s([“"'])(\*{1,3}|_{1,3}|`)([^\s*_`](?:.{0,600}?\S)??)\2(?=$|[\s.,;:!?)\]”"'])/g;

/** A pasted title: on one line, with no tab and no Markdown emphasis. */
export function plainTitle(text: string): string {
  return text
    .replace(/[\s\u0085]+/g, (gap) => (/^[ \u00a0\u202f\u3000]+$/.test(gap) ? gap : ' '))
    .replace(EMPHASIS, '$1$3')
    .replace(EMPHASIS, '$1$3')
    .trim();
}
