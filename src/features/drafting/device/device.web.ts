import { grammarEngine } from '../engines/grammarEngine';
import { loadWllama } from '../engines/wllama';
import { pickFile, removeFiles, storedFile } from './browserFiles';
import type { Device } from './types';

/** wllama's limit for one file. */
const MAX_BYTES = 2e9;

/** An empty module that declares a 64-bit memory. */
const MEMORY_64 = new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0, 5, 3, 1, 4, 1]);

export const device: Device = {
  caveat:
    'In a browser, a model this size needs a graphics card (WebGPU) to finish in time. Without one, choose a much smaller model, such as SmolLM2-360M-Instruct.',
  canRunModel: () =>
    typeof WebAssembly === 'object' &&
    'Suspending' in WebAssembly &&
    WebAssembly.validate(MEMORY_64) &&
    'FileSystemWritableFileStream' in globalThis,
  needsFile: () => true,
  async room() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return { memory: MAX_BYTES, storage: quota - usage };
  },
  async findFile() {
    const file = await storedFile();
    return file && { name: file.name, bytes: file.size };
  },
  pickFile,
  removeFile: () => removeFiles(),
  async loadEngine(loading) {
    const file = await storedFile();
    if (!file) throw new Error('There is no model file');
    return grammarEngine(await loadWllama(file, loading));
  },
};
