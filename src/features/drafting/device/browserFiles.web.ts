import { getDocumentAsync } from 'expo-document-picker';

import type { Loading } from '../engines/model';
import { loadWllamaModel } from '../engines/wllamaModel.web';
import { trialMark, withTrial } from './trialMark';
import type { ModelFile, PickedFile } from './types';

/** In the origin's private file system, which holds gigabytes and reads them piecemeal. */
async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('models', { create: true });
}

async function files(): Promise<File[]> {
  const found: File[] = [];
  for await (const entry of (await folder()).values()) {
    // The browser lists a write in progress as a swap file.
    if (entry.kind === 'file' && !entry.name.endsWith('.crswap')) found.push(await entry.getFile());
  }
  return found;
}

/** A file stays empty until its copy is complete, so an interrupted copy is never taken. */
export async function storedFile(): Promise<File | undefined> {
  return (await files()).find(({ size }) => size > 0);
}

export async function findFile(): Promise<ModelFile | undefined> {
  const file = await storedFile();
  const names = (await files()).map(({ name }) => name);
  return file && withTrial({ name: file.name, bytes: file.size }, names);
}

export async function recordTrial(rates: boolean): Promise<void> {
  const file = await findFile();
  if (file) await (await folder()).getFileHandle(trialMark(file, rates), { create: true });
}

export async function removeFiles(except?: string): Promise<void> {
  for (const { name } of await files()) {
    if (name !== except) await (await folder()).removeEntry(name);
  }
}

async function keep(file: File, { signal, onProgress }: Loading): Promise<void> {
  const target = await (await folder()).getFileHandle(file.name, { create: true });
  let copied = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      copied += chunk.length;
      onProgress(copied / file.size);
      output.enqueue(chunk);
    },
  });
  await file
    .stream()
    .pipeThrough(counter)
    .pipeTo(await target.createWritable(), { signal });
  await removeFiles(file.name);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return undefined;
  const { file, uri } = assets[0];
  return {
    name: file.name,
    bytes: file.size,
    isOwnCopy: false,
    // The engine reads it where it is, so a file that is refused is never copied.
    stage: async () => {},
    load: (loading) => loadWllamaModel(file, loading),
    readStart: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    keep: (loading) => keep(file, loading),
    release: () => URL.revokeObjectURL(uri),
  };
}
