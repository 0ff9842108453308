import { supportedCpuArchitectures, totalMemory } from 'expo-device';
import { Paths } from 'expo-file-system';
import { initLlama } from 'llama.rn';

import { loadLlamaModel } from '../engines/llamaModel';
import { systemModel } from '../engines/systemModel';
import { RECOMMENDED_MODELS } from '../pipeline/recommendedModels';
import { findFile, pickFile, recordTrial, removeFiles, storedFile } from './phoneFiles';
import type { Device } from './types';

/** A phone sold as 4 GB reports a little less. */
const MIN_MEMORY = 3.4e9;
/** Both systems kill an app well before it takes half of the memory. */
const MODEL_SHARE = 0.35;

function canRunLlama(): boolean {
  const is64Bit = supportedCpuArchitectures?.some((name) => name.includes('64')) ?? false;
  return is64Bit && (totalMemory ?? 0) >= MIN_MEMORY;
}

const largestModel = (): number => (totalMemory ?? 0) * MODEL_SHARE;

export const device: Device = {
  unloadsInBackground: true,
  canRunModel: () => systemModel() !== undefined || canRunLlama(),
  needsFile: () => systemModel() === undefined,
  async recommend() {
    const { large, medium } = RECOMMENDED_MODELS;
    return large.bytes <= largestModel() ? large : medium;
  },
  room: async () => ({ memory: largestModel(), storage: Paths.availableDiskSpace }),
  findFile: async () => findFile(),
  recordTrial: async (rates) => recordTrial(rates),
  pickFile,
  removeFile: async () => removeFiles(),
  async loadModel(loading) {
    const builtIn = systemModel();
    if (builtIn) return builtIn;
    const file = storedFile();
    if (!file) throw new Error('There is no model file');
    return loadLlamaModel(initLlama, file.uri, loading);
  },
};
