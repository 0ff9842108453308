// The format: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md

/** More than the header of any small model, vocabulary included. */
export const HEADER_BYTES = 24 * 2 ** 20;

export type GgufProblem = 'notGguf' | 'cutOff' | 'damaged' | 'notLanguageModel';

const MAGIC = 'GGUF';
const VERSIONS = [2, 3];
const DEFAULT_ALIGNMENT = 32;
const MAX_KEY_BYTES = 1024;
const STRING = 8;
const ARRAY = 9;
/** By metadata type. */
const VALUE_BYTES = [1, 1, 2, 2, 4, 4, 4, 1, undefined, undefined, 8, 8, 8];
/** By tensor type: floats, the 32-value quantisations, then the 256-value ones. */
// prettier-ignore
const BITS_PER_WEIGHT: Record<number, number> = {
  0: 32, 1: 16, 30: 16,
  2: 4.5, 3: 5, 6: 5.5, 7: 6, 8: 8.5, 20: 4.5,
  10: 2.625, 11: 3.4375, 12: 4.5, 13: 5.5, 14: 6.5625, 23: 4.25,
};

class OutOfBytes extends Error {}

class Reader {
  position = 0;
  private readonly view: DataView;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  /** Returns where the skipped bytes start. */
  skip(length: number): number {
    if (length > this.bytes.length - this.position) throw new OutOfBytes();
    this.position += length;
    return this.position - length;
  }

  uint32(): number {
    return this.view.getUint32(this.skip(4), true);
  }

  uint64(): number {
    return this.uint32() + this.uint32() * 2 ** 32;
  }

  ascii(length: number): string {
    if (length > MAX_KEY_BYTES) throw new Error('Key too long');
    return String.fromCharCode(...this.bytes.subarray(this.skip(length), this.position));
  }

  skipValues(type: number, count: number): void {
    const size = VALUE_BYTES[type];
    if (size) return void this.skip(size * count);
    if (type !== STRING && type !== ARRAY) throw new Error('Unknown type');
    for (let index = 0; index < count; index += 1) {
      if (type === STRING) this.skip(this.uint64());
      else this.skipValues(this.uint32(), this.uint64());
    }
  }
}

/** Reads one tensor's entry. Of a rare type, only the first byte is vouched for. */
function tensorEnd(reader: Reader): number {
  reader.skip(reader.uint64());
  let weights = 1;
  for (let dimensions = reader.uint32(); dimensions > 0; dimensions -= 1)
    weights *= reader.uint64();
  const bits = BITS_PER_WEIGHT[reader.uint32()];
  return reader.uint64() + (bits ? (weights * bits) / 8 : 1);
}

function checkHeader(reader: Reader, fileBytes: number): GgufProblem | undefined {
  if (!VERSIONS.includes(reader.uint32())) return 'damaged';
  const [tensors, entries] = [reader.uint64(), reader.uint64()];
  let alignment = DEFAULT_ALIGNMENT;
  let hasVocabulary = false;
  for (let index = 0; index < entries; index += 1) {
    const [key, type] = [reader.ascii(reader.uint64()), reader.uint32()];
    hasVocabulary ||= key === 'tokenizer.ggml.tokens';
    if (key === 'general.alignment') alignment = reader.uint32();
    else reader.skipValues(type, 1);
  }
  let dataBytes = 0;
  for (let index = 0; index < tensors; index += 1)
    dataBytes = Math.max(dataBytes, tensorEnd(reader));
  if (!hasVocabulary || tensors === 0) return 'notLanguageModel';
  const dataStart = Math.ceil(reader.position / alignment) * alignment;
  return fileBytes < dataStart + dataBytes ? 'cutOff' : undefined;
}

/** Judges a file by its start and its size, without loading it. */
export function ggufProblem(start: Uint8Array, fileBytes: number): GgufProblem | undefined {
  const reader = new Reader(start);
  if (start.length < MAGIC.length || reader.ascii(MAGIC.length) !== MAGIC) return 'notGguf';
  try {
    return checkHeader(reader, fileBytes);
  } catch (error) {
    return error instanceof OutOfBytes && start.length === fileBytes ? 'cutOff' : 'damaged';
  }
}
