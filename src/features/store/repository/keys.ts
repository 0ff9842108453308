import { z } from 'zod';

import type { Change } from '../storage/keyValue';
import type { CopyPolicy } from '../storage/safetyCopy';
import { decode } from './format';

export const INDEX_KEY = 'boards';
export const TEMPLATES_KEY = 'templates';
export const SETTINGS_KEY = 'settings';

/** Followed by a board's id: the whole board. */
export const BOARD = 'hypotheses:';
/** Followed by a board's id: the index may be behind that board. */
export const DIRTY = 'dirty:';
/** Followed by a scope and a name: text typed but not saved. */
export const DRAFT = 'draft:';
/** Followed by a time and the original key: a record that could not be read. */
export const SET_ASIDE = 'setAside:';

/** What follows `prefix` in each key that has it. */
export function namesUnder(prefix: string, keys: string[]): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** The index, and the drafts about any board that is deleted again. */
function staleAfter(repairs: Change[], keys: string[]): string[] {
  const removed = repairs.filter(([, value]) => value === null).map(([key]) => key);
  const ids = namesUnder(BOARD, removed);
  const drafts = keys.filter((key) => key.startsWith(DRAFT) && ids.some((id) => key.includes(id)));
  return [INDEX_KEY, ...drafts];
}

export const SAFETY_COPY_POLICY: CopyPolicy = {
  isCopied: (key) =>
    [BOARD, SET_ASIDE, TEMPLATES_KEY, SETTINGS_KEY].some((prefix) => key.startsWith(prefix)),
  isIntact: (text) => decode(text, z.unknown()).fault !== 'unreadable',
  staleAfter,
};
