import { z } from 'zod';

import { decode, encode } from './format';

/** Raise it whenever the index would hold something else for the same board. */
export const INDEX_VERSION = 4;

export function encodeIndex(entries: unknown[]): string {
  return encode({ indexVersion: INDEX_VERSION, entries });
}

/** The index holds nothing of its own, so one that is damaged or of another version is ignored. */
export function decodeIndex<Entry>(
  text: string | undefined,
  entry: z.ZodType<Entry>,
): Entry[] | undefined {
  const schema = z.object({ indexVersion: z.literal(INDEX_VERSION), entries: z.array(entry) });
  return decode(text ?? '', schema).value?.entries;
}
