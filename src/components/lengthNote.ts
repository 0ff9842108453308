import { formatCount, plural, textLength } from '@/utils/text';

/** The share of a limit from which the count shows. */
const NEAR_LIMIT = 0.8;

export interface LengthLimits {
  /** Shows how many characters are missing. */
  minLength?: number;
  /** Shows a count near and past the limit. The text is never cut. */
  maxLength?: number;
  /** Shows the count however far off the limit is. */
  alwaysCount?: boolean;
}

export function lengthNote(
  text: string,
  { minLength = 0, maxLength = Infinity, alwaysCount }: LengthLimits,
): { text: string; over: boolean } | undefined {
  const length = textLength(text);
  if (length < minLength)
    return { text: plural(minLength - length, 'more character'), over: false };
  if (length > maxLength) {
    return { text: `${plural(length - maxLength, 'character')} too many`, over: true };
  }
  if (!alwaysCount && length < maxLength * NEAR_LIMIT) return undefined;
  return { text: `${formatCount(length)} / ${formatCount(maxLength)}`, over: false };
}
