import type { Engine } from './engine';

/** The operating system's own model, if it is ready. Only iOS has one that stays offline. */
export function builtInEngine(): Engine | undefined {
  return undefined;
}
