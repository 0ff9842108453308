import { LINE_BREAK, textLength } from '@/utils/text';

import { ORNAMENT, plainTitle, spreadsheetCells } from './cells';

/** What can only be a bullet. Word's lower levels are an `o`, a `§` or a private character. */
const BULLET = /^(?:[•◦▪▫‣⁃●○■□·☐➢➤►❖\uf020-\uf0ff]\s*|[o§](?:\t|\s\s)\s*)/;
// These need a space after them, so "-5% margin" and "3.5 stars" stay whole. Four digits are a year.
const SIGN = /^([-*+–—>☑✓✔])(?:\s+|$)/;
const COUNTER =
  /^(?:\d{1,3}(?:\.\d{1,3})*[.)]|\(\d{1,3}\)|\(?(?:[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})[.)])(?:\s+|$)/;
const CHECKBOX = /^\[[ xX]?\](?:\s+|$)/;

export function withoutBullet(text: string): string {
  return text.replace(BULLET, '');
}

/** The items in typed or pasted text, without the markers that only make it a list. */
export function splitList(text: string): string[] {
  const lines = linesOf(text).filter((line) => textLength(line) > 0 && !ORNAMENT.test(line));
  const [only] = lines;
  const items = only !== undefined && lines.length === 1 ? cellsOf(only) : unmarked(joined(lines));
  return items.map((item) => plainTitle(item.replace(CHECKBOX, ''))).filter(Boolean);
}

/** A column copied from a spreadsheet quotes any cell that holds a line break. */
function linesOf(text: string): string[] {
  const rows = spreadsheetCells(text).map((cells) => cells.join('\t'));
  return rows.some((row) => row.includes('\n')) ? rows : text.split(LINE_BREAK);
}

/** A lone line keeps a sign or a number, which is as likely its own: "1. FC Köln wins". */
function cellsOf(line: string): string[] {
  const rest = withoutBullet(line.trim());
  if (!rest.includes('\t')) return [rest];
  const [cells = []] = spreadsheetCells(rest);
  return cells.filter((cell) => cell.replace(SIGN, '').replace(COUNTER, '') !== '');
}

/** An indented line with no marker continues the item above. */
function joined(lines: string[]): string[] {
  const items: string[] = [];
  let itemIndent = Infinity;
  for (const line of lines) {
    const words = line.trim();
    const indent = line.search(/\S/);
    if (indent > itemIndent && ![BULLET, SIGN, COUNTER].some((marker) => marker.test(words))) {
      items.push(`${items.pop()} ${words}`);
    } else {
      items.push(words);
      itemIndent = indent;
    }
  }
  return items;
}

/** A sign, a letter or a number is a marker only when most items begin alike. */
function unmarked(items: string[]): string[] {
  const most = (test: (item: string) => boolean): boolean =>
    items.filter(test).length > items.length / 2;
  const signOf = (item: string): string | undefined => SIGN.exec(item)?.[1];
  const sign = [...new Set(items.map(signOf))].find(
    (each) => each && most((item) => signOf(item) === each),
  );
  const letters = new Set(items.map(letterOf));
  const isCounter = (item: string): boolean => COUNTER.test(item) && !isInitial(item, letters);
  const counted = most(isCounter);
  return items.map((item) => {
    if (sign && signOf(item) === sign) return item.replace(SIGN, '');
    return item.replace(counted && isCounter(item) ? COUNTER : BULLET, '');
  });
}

/** The place in the alphabet of an item's letter, from 1, or 0 when it has none. */
function letterOf(item: string): number {
  const letter = /^\(?([a-z])[.)]/.exec(item.toLowerCase())?.[1];
  return letter ? letter.charCodeAt(0) - 'a'.charCodeAt(0) + 1 : 0;
}

/** "E. coli" beside "S. aureus" is no lettered list: its letter neither starts nor continues one. */
function isInitial(item: string, letters: Set<number>): boolean {
  const letter = letterOf(item);
  return /^[b-hj-z]\.\s+\S/i.test(item) && !letters.has(letter - 1) && !letters.has(letter + 1);
}
