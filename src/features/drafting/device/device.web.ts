import { loadWllamaModel } from '../engines/wllamaModel.web';
import { RECOMMENDED_MODELS } from '../pipeline/recommendedModels';
import { findFile, pickFile, recordTrial, removeFiles, storedFile } from './browserFiles.web';
import type { Device } from './types';

/** wllama's limit for one file. */
const MAX_BYTES = 2e9;

/** An empty module that declares a 64-bit memory. */
const MEMORY_64 = new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0, 5, 3, 1, 4, 1]);

/** A fallback adapter is the processor standing in for a graphics card. */
async function hasGraphicsCard(): Promise<boolean> {
  const adapter = await navigator.gpu?.requestAdapter().catch(() => null);
  return adapter ? !adapter.info.isFallbackAdapter : false;
}

export const device: Device = {
  unloadsInBackground: false,
  canRunModel: () =>
    typeof WebAssembly === 'object' &&
    'Suspending' in WebAssembly &&
    WebAssembly.validate(MEMORY_64) &&
    'FileSystemWritableFileStream' in globalThis,
  needsFile: () => true,
  recommend: async () => RECOMMENDED_MODELS[(await hasGraphicsCard()) ? 'large' : 'small'],
  async room() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return { memory: MAX_BYTES, storage: quota - usage };
  },
  findFile,
  recordTrial,
  pickFile,
  removeFile: () => removeFiles(),
  async loadModel(loading) {
    const file = await storedFile();
    if (!file) throw new Error('There is no model file');
    return loadWllamaModel(file, loading);
  },
};
