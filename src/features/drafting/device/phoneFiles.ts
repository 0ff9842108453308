import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { unlessAborted } from '@/utils/abort';

import type { Loading } from '../engines/engine';
import type { PickedFile } from './types';

const PROGRESS_MS = 200;
const PARTIAL = 'incoming.partial';

/** plugins/withModelFolder.ts keeps this folder out of iCloud backup. */
const folder = (): Directory => new Directory(Paths.document, 'models');

function files(): File[] {
  return folder().exists
    ? folder()
        .list()
        .filter((entry) => entry instanceof File)
    : [];
}

export function storedFile(): File | undefined {
  return files().find(({ name }) => name.endsWith('.gguf'));
}

/** Empties the folder but leaves it, since the backup exclusion is set on it. */
export function removeFiles(except?: string): void {
  for (const file of files()) if (file.name !== except) file.delete();
}

/** llama.rn takes a URI for a path without decoding it, so the name must need no escapes. */
function plainName(name: string): string {
  return `${name
    .replace(/\.gguf$/i, '')
    .replace(/[^\w.-]+/g, '_')
    .slice(0, 100)}.gguf`;
}

/** The copy is native and can't be stopped: Cancel stops waiting, and deletes what it writes to. */
async function copy(from: File, to: File, { signal, onProgress }: Loading): Promise<void> {
  const total = from.size;
  const watch = setInterval(() => to.exists && onProgress(to.size / total), PROGRESS_MS);
  try {
    await unlessAborted(from.copy(to, { overwrite: true }), signal);
  } finally {
    clearInterval(watch);
  }
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets?.[0]) return undefined;
  const { uri, name } = assets[0];
  const source = new File(uri);
  // iOS hands over a temporary copy, which can be moved. Android hands over the user's own file.
  const isOwnCopy = Platform.OS === 'ios';
  return {
    name,
    bytes: source.size,
    isOwnCopy,
    async readStart(length) {
      const reader = source.open(FileMode.ReadOnly);
      try {
        return reader.readBytes(Math.min(length, source.size));
      } finally {
        reader.close();
      }
    },
    async keep(loading) {
      folder().create({ idempotent: true });
      const whole = isOwnCopy ? new File(uri) : new File(folder(), PARTIAL);
      if (!isOwnCopy) await copy(source, whole, loading);
      await whole.move(new File(folder(), plainName(name)), { overwrite: true });
      removeFiles(plainName(name));
    },
    release() {
      const leftover = isOwnCopy ? source : new File(folder(), PARTIAL);
      if (leftover.exists) leftover.delete();
    },
  };
}
