import { BOARD, SETTINGS_KEY, TEMPLATES_KEY } from '@/features/store/repository/keys';
import { originOf, type Trouble } from '@/features/store/repository/records';
import type { JournalState } from '@/features/store/state';

/** Whether the journal has a sound record in the place of one that was quarantined. */
export function isReplaced(trouble: Trouble, { summaries, templates }: JournalState): boolean {
  const origin = originOf(trouble);
  if (!origin) return false;
  if (origin.key === SETTINGS_KEY) return true;
  // Templates share one record, and only a safety copy or a backup can bring back an older one.
  if (origin.key === TEMPLATES_KEY) {
    return templates.some(({ createdAt }) => Date.parse(createdAt) < origin.movedAt);
  }
  return summaries.some(({ id }) => BOARD + id === origin.key);
}

/** How many records can't be read and have nothing in their place, so that an export lacks them. */
export function countLeftOut(state: JournalState): number {
  const missing = state.troubles.filter((trouble) => !isReplaced(trouble, state));
  return new Set(missing.map((trouble) => originOf(trouble)?.key ?? trouble.key)).size;
}
