import type { Device, PickedFile } from '../device/types';
import { formatSize } from './describeFile';
import { ggufProblem, HEADER_BYTES, type GgufProblem } from './gguf';

/** Left free, so that a model never takes the room that the journal needs. */
const SPARE_BYTES = 50e6;

const PROBLEMS: Record<GgufProblem, string> = {
  notGguf: "That isn't a GGUF file. Choose a model whose name ends in .gguf.",
  cutOff: 'That file is cut off, so its download may not have finished. Download it again.',
  damaged: "That GGUF file is damaged, or in a version that this app can't read.",
  notLanguageModel: "That GGUF file isn't a whole language model.",
};

/** Why the file can't be used, or nothing when it can. */
export async function fileProblem(
  file: PickedFile,
  { memory, storage }: Awaited<ReturnType<Device['room']>>,
): Promise<string | undefined> {
  const problem = ggufProblem(await file.readStart(HEADER_BYTES), file.bytes);
  if (problem) return PROBLEMS[problem];
  const size = formatSize(file.bytes);
  if (file.bytes > memory) {
    return `That model is too big for this device: it is ${size}, and the limit here is ${formatSize(memory)}.`;
  }
  if (!file.isOwnCopy && file.bytes + SPARE_BYTES > storage) {
    const missing = formatSize(file.bytes + SPARE_BYTES - storage);
    return `There isn't enough free space for that ${size} model. Free ${missing} and try again.`;
  }
  return undefined;
}
