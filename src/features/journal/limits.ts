import { formatCount, plural, textLength } from '@/utils/text';

export const MAX_BOARDS = 10_000;
export const MAX_HYPOTHESES = 30;
export const MAX_EVIDENCE = 300;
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
