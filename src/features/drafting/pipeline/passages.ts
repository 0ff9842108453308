/** A list item or a stretch of prose, however many lines it was wrapped over. */
export interface Passage {
  /** After any bullet. */
  start: number;
  end: number;
  marker: 'bullet' | 'hash' | undefined;
  followsBlankLine: boolean;
  indent: number;
}

const LINE = /[^\r\n\u2028\u2029]+/g;
const MARKER =
  /^\s*(?:[•◦▪\uf0a7\uf0b7]\s*|(?:[-*–—]|#+|\(?\d{1,2}[.)]|\(?[a-z]\))\s+|-(?=\p{L}))?/u;
const CLOSED = /[.!?…:。！？：؟।]["'”’)*」]*$/;
/** A line can't end an item on one of these. */
const DANGLES =
  /(?:[,;，、(]|\b(?:no|not|never|nor|without|any|the|an|of|to|for|from|with|at|by|than|that|if|unless|and|or|but|my|our|is|are|was|were|has|have|had)|n['’]t| a)$/;
const FOUND_NO = /(?:\bnot|n['’]?t|\bnever) (?:show|find|detect|reveal|see|have|include)$/;
const CARRIES_ON = /^(?:of|or|nor|than|which|unless|except)\b/;
/** Text is seldom wrapped narrower than this. */
const WRAP_WIDTH = 50;

/** In doubt, lines join: two facts in one do less harm than half of a fact. */
function isWrapped(above: string, line: string, rest: string): boolean {
  if (CLOSED.test(above)) return /\b(?:Dr|Mrs?|Ms|Prof|vs|e\.g|i\.e)\.$/.test(above);
  if (DANGLES.test(above) || FOUND_NO.test(above) || CARRIES_ON.test(line)) return true;
  const isPunctuated = /\.(?:\s|$)|。/.test(rest.split(/\n\s*(?:\n|[-*•])/)[0] ?? '');
  if (/^[\p{Lu}\p{N}]/u.test(line)) return isPunctuated && above.length >= WRAP_WIDTH;
  return isPunctuated || (/^\p{Lu}/u.test(above) && /^\p{Ll}/u.test(line));
}

export function splitPassages(text: string): Passage[] {
  const passages: Passage[] = [];
  let above = '';
  for (const { 0: raw, index } of text.matchAll(LINE)) {
    const lead = MARKER.exec(raw)?.[0] ?? '';
    const line = raw.slice(lead.length).trimEnd();
    if (!line) continue;
    const start = index + lead.length;
    const end = start + line.length;
    const last = passages.at(-1);
    const followsBlankLine = /\n\s*\n/.test(text.slice(last?.end ?? start, start));
    const marker = lead.includes('#') ? 'hash' : lead.trim() ? 'bullet' : undefined;
    const hangs = last?.marker === 'bullet' && lead !== '';
    const isApart = followsBlankLine && !(DANGLES.test(above) && /^\p{Ll}/u.test(line));
    const mayContinue = last && last.marker !== 'hash' && !marker && !isApart;
    if (mayContinue && (hangs || isWrapped(above, line, text.slice(start)))) last.end = end;
    else passages.push({ start, end, marker, followsBlankLine, indent: raw.search(/\S/) });
    above = line;
  }
  return passages;
}
