import { ggufMetadata } from 'hyllama';

/** More than the header of any small model, vocabulary included. */
export const HEADER_BYTES = 24 * 2 ** 20;

export type GgufProblem =
  'webPage' | 'notGguf' | 'cutOff' | 'damaged' | 'split' | 'notLanguageModel';

/** Names the faults that a file's start shows. Only loading it proves that it has no other. */
export function inspectGguf(
  start: Uint8Array,
  fileBytes: number,
): { problem: GgufProblem } | { architecture: string } {
  const opening = String.fromCharCode(...start.subarray(0, 512));
  if (!'GGUF'.startsWith(opening.slice(0, 4))) {
    return { problem: /<(!doctype|html|head)/i.test(opening) ? 'webPage' : 'notGguf' };
  }
  try {
    const { metadata, tensorInfos } = ggufMetadata(new Uint8Array(start).buffer);
    if (metadata['split.count'] > 1) return { problem: 'split' };
    if (!metadata['tokenizer.ggml.tokens'] || tensorInfos.length === 0) {
      return { problem: 'notLanguageModel' };
    }
    if (tensorInfos.some(({ offset }) => Number(offset) >= fileBytes)) return { problem: 'cutOff' };
    return { architecture: String(metadata['general.architecture']) };
  } catch (error) {
    const ranOut = (error as Error).name === 'RangeError' && start.length === fileBytes;
    return { problem: ranOut ? 'cutOff' : 'damaged' };
  }
}
