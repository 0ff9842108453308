import { BadBackup } from './problems';
import { MAX_FILE_BYTES } from './records';

const BYTE_ORDER_MARK = '\uFEFF';

export const NOT_A_BACKUP = "This file isn't a backup from this app.";
const NOT_UTF8 = "The file isn't UTF-8 text. Use the original export, or save it as UTF-8.";

export interface TextFile {
  bytes: number;
  read(): Promise<string>;
}

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Readers put U+FFFD in place of bytes that they can't decode, which changes the length. */
function lostCharacters(text: string, bytes: number): boolean {
  if (!text.includes('\uFFFD')) return false;
  const difference = bytes - utf8Length(text);
  return difference !== 0 && difference !== utf8Length(BYTE_ORDER_MARK);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // UTF-16 read as UTF-8.
    if (/^\uFFFD*\0?\{\0/.test(text)) throw new BadBackup(NOT_UTF8);
    if (!text.startsWith('{')) throw new BadBackup(NOT_A_BACKUP);
    throw new BadBackup("The file isn't valid JSON. It may be cut off, or damaged by an edit.");
  }
}

export async function readJson(file: TextFile): Promise<unknown> {
  if (file.bytes > MAX_FILE_BYTES) {
    throw new BadBackup(`The file is too large. A backup is at most ${MAX_FILE_BYTES / 1e6} MB.`);
  }
  const text = await file.read();
  // Trimming drops a byte-order mark too.
  const json = text.trim();
  if (!json) throw new BadBackup('The file is empty.');
  const value = parseJson(json);
  if (lostCharacters(text, file.bytes)) throw new BadBackup(NOT_UTF8);
  return value;
}
