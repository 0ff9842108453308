const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

// A marker needs a space after it, so "-5% margin" and "3.5 stars" stay whole. Four digits are a year.
const BULLET = /^(?:[•◦▪▫‣⁃●○■□·☐☑✓✔]\s*|[-*+–—>](?:\s+|$))/;
const NUMBER = /^(?:\d{1,3}(?:\.\d{1,3})*[.)]|\(\d{1,3}\))(?:\s+|$)/;
const LETTER = /^(?:[a-z]\.|\(?(?:[a-zA-Z]|[ivx]{2,4})\))\s+/;
const CHECKBOX = /^\[[ xX]?\](?:\s+|$)/;

/** The items in typed or pasted text: one a line, without list markers. A lone line stays as it is. */
export function splitList(text: string): string[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length < 2) return lines;
  return lines
    .map((line) =>
      [BULLET, NUMBER, LETTER, CHECKBOX].reduce((rest, marker) => rest.replace(marker, ''), line),
    )
    .filter(Boolean);
}
