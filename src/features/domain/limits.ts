import { formatCount, plural, textLength } from '@/utils/text';

export const MAX_BOARDS = 10_000;
export const MAX_HYPOTHESES = 30;
export const MAX_EVIDENCE = 300;
export const MAX_EARLIER_CALLS = 100;
/** All of a board's rating notes together, so that any board fits in one backup file. */
export const MAX_RATING_NOTES_LENGTH = 10_000_000;
export const MIN_PRIOR = 0.01;

export interface TextRule {
  min: number;
  max: number;
}

export const TEXT_RULES = {
  boardTitle: { min: 1, max: 80 },
  hypothesisTitle: { min: 1, max: 120 },
  evidenceTitle: { min: 1, max: 300 },
  templateName: { min: 1, max: 80 },
  /** A steel-man or a pre-mortem. */
  argument: { min: 30, max: 10_000 },
  /** Every optional text. */
  note: { min: 0, max: 10_000 },
} as const satisfies Record<string, TextRule>;

/** What to tell the user beside the field, or nothing when the text is fine. */
export function textProblem({ min, max }: TextRule, text: string): string | undefined {
  const length = textLength(text);
  if (length > max) {
    return `${plural(length - max, 'character')} too long. The limit is ${formatCount(max)}.`;
  }
  if (length >= min) return undefined;
  return min === 1
    ? "This can't be empty."
    : `${plural(min - length, 'more character')} needed. The minimum is ${min}.`;
}

/** A rule as the props of a field that checks its own text. */
export function checksFor(rule: TextRule): {
  maxLength: number;
  validate: (text: string) => string | undefined;
} {
  return { maxLength: rule.max, validate: (text) => textProblem(rule, text) };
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
  const length = notes.reduce((total, note) => total + textLength(note), 0);
  if (length <= MAX_RATING_NOTES_LENGTH) return undefined;
  return `A board's rating notes hold at most ${formatCount(MAX_RATING_NOTES_LENGTH)} characters in all.`;
}
