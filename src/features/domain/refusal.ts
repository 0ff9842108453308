import { cleanText } from '@/utils/text';

import { TEXT_RULES, textProblem, type TextRule } from './limits';

/**
 * An edit that the rules don't allow. The message is for the user, once the vocabulary has filled
 * in words in braces such as `{hypotheses}`. It never quotes the user's text.
 */
export class Refusal extends Error {}

export function refuseIf(problem: string | undefined): void {
  if (problem) throw new Refusal(problem);
}

export function checkedText(rule: TextRule, text: string): string {
  refuseIf(textProblem(rule, text));
  return cleanText(text);
}

/** Blank optional text is stored as absent. */
export function checkedNote(text: string = ''): string | undefined {
  return checkedText(TEXT_RULES.note, text) || undefined;
}
