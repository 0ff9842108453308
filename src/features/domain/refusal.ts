import { textLength } from '@/utils/text';

import { asEntered, TEXT_RULES, textProblem, type TextRule } from './limits';

/**
 * An edit that the rules don't allow. The message is for the user, once the vocabulary has filled
 * in words in braces such as `{hypotheses}`. It never quotes the user's text.
 */
export class Refusal extends Error {}

export function refuseIf(problem: string | undefined): void {
  if (problem) throw new Refusal(problem);
}

/** The text to store. One that is still as it was `saved` is left alone. */
export function checkedText(rule: TextRule, text: string, saved?: string): string {
  if (saved && text === saved) return saved;
  refuseIf(textProblem(rule, text));
  return asEntered(rule, text);
}

/** Blank optional text is stored as absent. */
export function checkedNote(text: string = '', saved?: string): string | undefined {
  const note = checkedText(TEXT_RULES.note, text, saved);
  return note === saved || textLength(note) > 0 ? note : undefined;
}
