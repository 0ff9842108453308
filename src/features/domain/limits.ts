import { cleanText, formatCount, oneLine, plural, storedLength, textLength } from '@/utils/text';

export const MAX_BOARDS = 10_000;
export const MAX_HYPOTHESES = 30;
export const MAX_EVIDENCE = 300;
export const MAX_EARLIER_CALLS = 50;
/** All of a board's rating notes together, so that any board fits in one backup file. */
export const MAX_RATING_NOTES_LENGTH = 10_000_000;
/** Invisible characters don't count, but can't make a text endless. */
const MAX_INVISIBLE = 1000;
export const MIN_PRIOR = 0.01;

export interface TextRule {
  min: number;
  max: number;
  /** A line break typed into it becomes a space. */
  isTitle?: boolean;
}

export const TEXT_RULES = {
  boardTitle: { min: 1, max: 80, isTitle: true },
  hypothesisTitle: { min: 1, max: 120, isTitle: true },
  evidenceTitle: { min: 1, max: 300, isTitle: true },
  templateName: { min: 1, max: 80, isTitle: true },
  /** A steel-man or a pre-mortem. */
  argument: { min: 30, max: 10_000 },
  /** Every optional text. */
  note: { min: 0, max: 10_000 },
} as const satisfies Record<string, TextRule>;

/** New text as it would be stored. */
export function asEntered({ isTitle }: TextRule, text: string): string {
  return cleanText(isTitle ? oneLine(text) : text);
}

/**
 * What to tell the user beside the field, or nothing when the text is fine. Text that is still as
 * it was `saved` always is, since it may be older than these rules.
 */
export function textProblem(rule: TextRule, text: string, saved?: string): string | undefined {
  if (saved && text === saved) return undefined;
  const entered = asEntered(rule, text);
  return tooLong(rule, entered) ?? tooShort(rule, textLength(entered));
}

/** For text read from the store or a backup, where invisible characters may make up the minimum. */
export function storedTextProblem(rule: TextRule, text: string): string | undefined {
  const length = storedLength(text);
  return length > rule.max ? tooLong(rule, text) : tooShort(rule, length);
}

function tooLong({ max }: TextRule, text: string): string | undefined {
  const over = Math.max(textLength(text), storedLength(text) - MAX_INVISIBLE) - max;
  if (over <= 0) return undefined;
  return `${plural(over, 'character')} too long. The limit is ${formatCount(max)}.`;
}

function tooShort({ min }: TextRule, length: number): string | undefined {
  if (length >= min) return undefined;
  return min === 1
    ? "This can't be empty."
    : `${plural(min - length, 'more character')} needed. The minimum is ${min}.`;
}

export function roomProblem(
  most: number,
  things: string,
  held: number,
  adding: number,
): string | undefined {
  const room = most - held;
  if (adding <= room) return undefined;
  return `A board holds at most ${most} ${things}. There is room for ${room || 'no'} more.`;
}

export function ratingNotesProblem(
  rows: { ratingNotes?: Record<string, string> }[],
): string | undefined {
  const notes = rows.flatMap(({ ratingNotes }) => Object.values(ratingNotes ?? {}));
  const length = notes.reduce((total, note) => total + storedLength(note), 0);
  if (length <= MAX_RATING_NOTES_LENGTH) return undefined;
  return `A board's rating notes hold at most ${formatCount(MAX_RATING_NOTES_LENGTH)} characters in all.`;
}
