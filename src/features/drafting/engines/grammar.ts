import type { ReplyShape } from './engine';

const MIN_LINE = 6;
// Enough for a line in any script; the grammar is what ends it.
const TOKENS_PER_CHARACTER = 1;
const TOKENS_PER_ITEM = 4;

const literal = (text: string | number): string => JSON.stringify(String(text));
const series = (item: string, count: number, separator: string): string =>
  Array.from({ length: count }, () => item).join(` ${literal(separator)} `);

/** The shape in GBNF, llama.cpp's grammar notation. */
export function grammarFor(shape: ReplyShape): string {
  switch (shape.kind) {
    case 'lines': {
      const rest = `[^\\n]{${MIN_LINE},${shape.maxLength - shape.lead.length}}`;
      return `root ::= ${series('line', shape.count, '\n')}\nline ::= ${literal(shape.lead)} ${rest}`;
    }
    case 'words': {
      const word = shape.options.map(literal).join(' | ');
      return `root ::= ${series('word', shape.count, ' ')}\nword ::= ${word}`;
    }
    case 'numbers': {
      // from-N starts at the Nth option or a later one, so no number can come twice.
      const rules = shape.options.map((option, index) => {
        const next = `from-${index + 1}`;
        const later = index + 1 < shape.options.length ? ` (" " ${next})? | ${next}` : '';
        return `from-${index} ::= ${literal(option)}${later}`;
      });
      return ['root ::= from-0', ...rules].join('\n');
    }
  }
}

export function tokenLimit(shape: ReplyShape): number {
  switch (shape.kind) {
    case 'lines':
      return shape.count * shape.maxLength * TOKENS_PER_CHARACTER;
    case 'words':
      // A lone word is known by its first token.
      return shape.count === 1 ? 1 : shape.count * TOKENS_PER_ITEM;
    case 'numbers':
      return shape.max * TOKENS_PER_ITEM;
  }
}

/** The items in a reply. While it is `unfinished`, the last may be partial and is left out. */
export function readItems(shape: ReplyShape, text: string, unfinished: boolean): string[] {
  const parts = text.split(shape.kind === 'lines' ? '\n' : ' ');
  const items = (unfinished ? parts.slice(0, -1) : parts)
    .map((part) => part.trim())
    .filter(Boolean);
  if (shape.kind !== 'words') return items;
  return items.map((item) => shape.options.find((option) => option.startsWith(item)) ?? item);
}
