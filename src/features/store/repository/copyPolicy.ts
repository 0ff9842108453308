import { z } from 'zod';

import { boardSchema } from '@/features/domain/schema';
import { templatesSchema } from '@/features/domain/template';

import type { Change } from '../storage/keyValue';
import type { CopyPolicy } from '../storage/safetyCopy';
import { decode } from './format';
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

const COPIED: [prefix: string, schema: z.ZodType][] = [
  [BOARD, boardSchema],
  [TEMPLATES_KEY, templatesSchema],
  [SETTINGS_KEY, settingsSchema],
  [QUARANTINE, z.unknown()],
];

function schemaOf(key: string): z.ZodType | undefined {
  return COPIED.find(([prefix]) => key.startsWith(prefix))?.[1];
}

/** The index, and the drafts about any board that is deleted again. */
function staleAfter(repairs: Change[], keys: string[]): string[] {
  const removed = repairs.filter(([, value]) => value === null).map(([key]) => key);
  const ids = namesUnder(BOARD, removed);
  const drafts = keys.filter(
    (key) => key.startsWith(UNSAVED) && ids.some((id) => key.includes(id)),
  );
  return [INDEX_KEY, ...drafts];
}

export const SAFETY_COPY_POLICY: CopyPolicy = {
  isCopied: (key) => schemaOf(key) !== undefined,
  isIntact: (key, text) => decode(text, schemaOf(key) ?? z.never()).fault !== 'unreadable',
  staleAfter,
};
