import type { Device, PickedFile } from '../device/types';
import { formatSize } from './formatSize';
import type { GgufProblem } from './gguf';

/** Left free, so that a model never takes the room that the journal needs. */
const SPARE_BYTES = 50e6;
/** Those of the recommended models, which both engines know. */
const KNOWN_ARCHITECTURES = ['llama', 'smollm3'];

export const READ_FAILED = "Couldn't read that file. Check that it is still on this device.";
export const COPY_FAILED =
  "Couldn't copy that file. Check that it is still on this device, and that there is free space.";

export const HEADER_PROBLEMS: Record<GgufProblem, string> = {
  webPage:
    "That file is a saved web page, not the model itself. Use the download button on the model's page.",
  notGguf: "That file isn't a model: what it holds is not in the GGUF format.",
  cutOff: 'That file is cut off, so its download may not have finished. Download it again.',
  damaged: "That file is damaged, or in a version of GGUF that this app can't read.",
  split: 'That file is one part of a model that was split in several. Choose a model in one file.',
  notLanguageModel: "That file isn't a whole language model.",
};

export function sizeProblem(
  { bytes, isOwnCopy }: Pick<PickedFile, 'bytes' | 'isOwnCopy'>,
  { memory, storage }: Awaited<ReturnType<Device['room']>>,
): string | undefined {
  if (bytes > memory) {
    return `That file is too big to run here: it is ${formatSize(bytes - memory)} over the limit of ${formatSize(memory)}.`;
  }
  if (!isOwnCopy && bytes + SPARE_BYTES > storage) {
    const missing = formatSize(bytes + SPARE_BYTES - storage);
    return `There isn't enough free space for that ${formatSize(bytes)} file. Free ${missing} and try again.`;
  }
  return undefined;
}

/** The engines don't say why they refuse a file. */
export function loadProblem(architecture: string): string {
  return KNOWN_ARCHITECTURES.includes(architecture)
    ? "That model wouldn't run. The file may be cut off or damaged, or the device short of memory."
    : `That model wouldn't run. Its architecture, “${architecture.slice(0, 40)}”, may be one that this app doesn't know.`;
}
