import type { LanguageModel } from './model';

/** The operating system's own model, if it is ready. Only iOS has one that stays offline. */
export function systemModel(): LanguageModel | undefined {
  return undefined;
}
