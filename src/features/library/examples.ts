import { exampleSchema, type Example } from '@/features/domain/example';
import type { Board } from '@/features/domain/schema';
import { boardFromSeed } from '@/features/domain/seed';

import bundled from './examples.json';

let examples: Example[] | undefined;

/** Checked on first use, so that a launch does not pay for it. */
export function starterExamples(): Example[] {
  return (examples ??= exampleSchema.array().parse(bundled));
}

/** The board that Use would make, for scoring and showing. It is never stored. */
export function previewBoard({ seed }: Example): Board {
  let count = 0;
  const context = { now: new Date(0), newId: (): string => String(count++) };
  return boardFromSeed(seed, 'library', context);
}
