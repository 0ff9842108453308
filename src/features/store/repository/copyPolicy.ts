import { boardSchema } from '@/features/domain/schema';
import { templatesSchema } from '@/features/domain/template';

import type { Change } from '../storage/keyValue';
import type { CopyPolicy } from '../storage/reconcile';
import { decode, type Fault } from './format';
import {
  BOARD,
  UNSAVED,
  INDEX_KEY,
  namesUnder,
  QUARANTINE,
  SETTINGS_KEY,
  TEMPLATES_KEY,
} from './keys';
import { settingsSchema } from './settingsSchema';

function faultIn(key: string, text: string): Fault | undefined {
  if (key === TEMPLATES_KEY) return decode(text, templatesSchema).fault;
  if (key === SETTINGS_KEY) return decode(text, settingsSchema).fault;
  return decode(text, boardSchema, ({ id }) => key === BOARD + id).fault;
}

/** The index, and the unsaved text about any board that is deleted again. */
function staleAfter(repairs: Change[], keys: string[]): string[] {
  if (!repairs.some(([key]) => key.startsWith(BOARD))) return [];
  const removed = repairs.filter(([, value]) => value === null).map(([key]) => key);
  const ids = namesUnder(BOARD, removed);
  const unsaved = keys.filter(
    (key) => key.startsWith(UNSAVED) && ids.some((id) => key.includes(id)),
  );
  return [INDEX_KEY, ...unsaved];
}

export const SAFETY_COPY_POLICY: CopyPolicy = {
  isCopied: (key) =>
    [BOARD, TEMPLATES_KEY, SETTINGS_KEY, QUARANTINE].some((start) => key.startsWith(start)),
  isIntact: (key, text) => key.startsWith(QUARANTINE) || faultIn(key, text) !== 'unreadable',
  staleAfter,
};
