import {
  copyFileSync,
  mkdirSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const ARCHITECTURE_KEY = 'general.architecture';
/** Between a key and its text: the value's type and the text's length. */
const VALUE_HEADER_BYTES = 12;

/** Copies of a model whose headers look whole, so that only an engine can refuse them. */
export function brokenCopies(
  model: string,
  folder: string,
): { cutOff: string; unknownArchitecture: string } {
  mkdirSync(folder, { recursive: true });
  const cutOff = join(folder, 'cut-off.gguf');
  copyFileSync(model, cutOff);
  truncateSync(cutOff, statSync(model).size - 1000);

  const unknownArchitecture = join(folder, 'unknown.gguf');
  const bytes = readFileSync(model);
  bytes.write(
    'xyz',
    bytes.indexOf(ARCHITECTURE_KEY) + ARCHITECTURE_KEY.length + VALUE_HEADER_BYTES,
  );
  writeFileSync(unknownArchitecture, bytes);
  return { cutOff, unknownArchitecture };
}
