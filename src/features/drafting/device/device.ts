import { supportedCpuArchitectures, totalMemory } from 'expo-device';
import { Paths } from 'expo-file-system';
import { initLlama } from 'llama.rn';

import { builtInEngine } from '../engines/builtIn';
import { grammarEngine } from '../engines/grammarEngine';
import { loadLlama } from '../engines/llama';
import { pickFile, removeFiles, storedFile } from './phoneFiles';
import type { Device } from './types';

/** A phone sold as 4 GB reports a little less. */
const MIN_MEMORY = 3.4e9;
/** Both systems kill an app well before it takes half of the memory. */
const MODEL_SHARE = 0.35;

function canRunLlama(): boolean {
  const is64Bit = supportedCpuArchitectures?.some((name) => name.includes('64')) ?? false;
  return is64Bit && (totalMemory ?? 0) >= MIN_MEMORY;
}

export const device: Device = {
  canRunModel: () => builtInEngine() !== undefined || canRunLlama(),
  needsFile: () => builtInEngine() === undefined,
  room: async () => ({
    memory: (totalMemory ?? 0) * MODEL_SHARE,
    storage: Paths.availableDiskSpace,
  }),
  async findFile() {
    const file = storedFile();
    return file && { name: file.name, bytes: file.size };
  },
  pickFile,
  removeFile: async () => removeFiles(),
  async loadEngine(loading) {
    const builtIn = builtInEngine();
    if (builtIn) return builtIn;
    const file = storedFile();
    if (!file) throw new Error('There is no model file');
    return grammarEngine(await loadLlama(initLlama, file.uri, loading));
  },
};
