// Expo's own TextDecoder reads only UTF-8, and Windows tools often save UTF-16.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

import { BadBackup } from './problems';
import { MAX_FILE_BYTES } from './records';

export const NOT_A_BACKUP = "This file isn't a backup from this app.";

export interface SourceFile {
  size: number;
  read(): Promise<Uint8Array>;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BadBackup(
      "The file isn't UTF-8 text. It may be another kind of file, cut off, or saved in another encoding.",
    );
  }
}

export async function readJson(file: SourceFile): Promise<unknown> {
  if (file.size > MAX_FILE_BYTES) {
    throw new BadBackup(`The file is too large. A backup is at most ${MAX_FILE_BYTES / 1e6} MB.`);
  }
  const text = decode(await file.read()).trim();
  if (!text) throw new BadBackup('The file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new BadBackup(
      text.startsWith('{')
        ? "The file isn't valid JSON. It may be cut off, damaged by an edit, or not saved as UTF-8."
        : NOT_A_BACKUP,
    );
  }
}
