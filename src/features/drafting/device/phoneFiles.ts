import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { initLlama } from 'llama.rn';
import { Platform } from 'react-native';

import { unlessAborted } from '@/utils/abort';

import { loadLlamaModel } from '../engines/llamaModel';
import type { Loading } from '../engines/model';
import { trialMark, withTrial } from './trialMark';
import type { ModelFile, PickedFile } from './types';

const PROGRESS_MS = 200;

/** plugins/withModelFolder.ts keeps this folder out of iCloud backup. */
const folder = (): Directory => new Directory(Paths.document, 'models');

/** Where a file waits while it is checked and tried. */
const incoming = (): File => new File(folder(), 'incoming.partial');

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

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

export function findFile(): ModelFile | undefined {
  deleteIfThere(incoming());
  const file = storedFile();
  const names = files().map(({ name }) => name);
  return file && withTrial({ name: file.name, bytes: file.size }, names);
}

export function recordTrial(rates: boolean): void {
  const file = storedFile();
  if (!file) return;
  const mark = trialMark({ name: file.name, bytes: file.size }, rates);
  new File(folder(), mark).create({ overwrite: true });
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
  // iOS hands over a temporary copy, which can be moved. Android hands over the user's own file.
  const isOwnCopy = Platform.OS === 'ios';
  return {
    name,
    bytes: new File(uri).size,
    isOwnCopy,
    async stage(loading) {
      folder().create({ idempotent: true });
      if (isOwnCopy) await new File(uri).move(incoming(), { overwrite: true });
      else await copy(new File(uri), incoming(), loading);
    },
    // From the copy: Android can close a handle on a content:// address in the middle of a read.
    async readStart(length) {
      const file = incoming();
      const reader = file.open(FileMode.ReadOnly);
      try {
        return reader.readBytes(Math.min(length, file.size));
      } finally {
        reader.close();
      }
    },
    load: (loading) => loadLlamaModel(initLlama, incoming().uri, loading),
    async keep() {
      await incoming().move(new File(folder(), plainName(name)), { overwrite: true });
      removeFiles(plainName(name));
    },
    release() {
      deleteIfThere(incoming());
      if (isOwnCopy) deleteIfThere(new File(uri));
    },
  };
}
