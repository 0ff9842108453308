import ASCIIFolder from 'fold-to-ascii';

/** The form in which text is measured and stored. */
export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Each line break, with the space around it, becomes one space. */
export function oneLine(text: string): string {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** What a text takes up, in code points, seen or not. */
export function storedLength(text: string): number {
  const cleaned = cleanText(text);
  // Not `Array.from`, which needs gigabytes for a text that fills an imported file.
  let length = 0;
  for (let at = 0; at < cleaned.length; length++) {
    at += (cleaned.codePointAt(at) ?? 0) > 0xffff ? 2 : 1;
  }
  return length;
}

// They are never removed from a text: emoji, Persian and Thai need some of them.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\0-\x08\x0e-\x1f\x7f-\x9f\u2800]+/gu;

/** Length in code points, so that an emoji counts once, and padding and the invisible not at all. */
export function textLength(text: string): number {
  return storedLength(text.replace(INVISIBLE, ''));
}

/** Drops case, accents and typographic forms, for searching. Other scripts keep their letters. */
export function foldText(text: string): string {
  return text
    .replace(/[^\0-\x7f]+/g, (run) =>
      ASCIIFolder.foldMaintaining(run.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')),
    )
    .toLowerCase()
    .replace(/ς/g, 'σ');
}

const readingOrder = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Orders text as a person reads it: apple, Émile, H2, H10, Zebra. */
export function compareText(a: string, b: string): number {
  return readingOrder.compare(a, b);
}

const grouping = new Intl.NumberFormat('en-US');

/** 10000 becomes "10,000". */
export function formatCount(count: number): string {
  return grouping.format(count);
}

/** 49.5 becomes "50%". */
export function percent(value: number): string {
  return `${Math.round(value)}%`;
}

/** "1 board", "2 boards". */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listOf(items: (string | number)[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Someone's words for use within an English line, which Hebrew or Arabic would turn around. */
export function embedded(text: string): string {
  // A left-to-right mark settles the line's direction, and the isolate gives the words their own.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

export function quoted(text: string): string {
  return `“${embedded(text)}”`;
}
