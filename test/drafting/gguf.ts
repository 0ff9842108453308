const uint32 = (value: number) => Buffer.from(new Uint32Array([value]).buffer);
const uint64 = (value: number) => Buffer.from(new BigUint64Array([BigInt(value)]).buffer);
const text = (value: string) => Buffer.concat([uint64(value.length), Buffer.from(value)]);

const UINT16 = 2;
const STRING = 8;
const ARRAY = 9;
const FLOAT32_TENSOR = 0;
const TENSOR_BYTES = 4096;

const tensor = (name: string, at: number) => [
  ...[text(name), uint32(1), uint64(TENSOR_BYTES / 4)],
  ...[uint32(FLOAT32_TENSOR), uint64(at * TENSOR_BYTES)],
];

/** A well-formed GGUF file with two tensors of zeros. No engine could run it. */
export function ggufFile({
  architecture = 'llama',
  parts = 1,
  vocabulary = 'tokenizer.ggml.tokens',
} = {}): Buffer {
  const header = Buffer.concat([
    ...[Buffer.from('GGUF'), uint32(3), uint64(2), uint64(3)],
    ...[text('general.architecture'), uint32(STRING), text(architecture)],
    ...[text(vocabulary), uint32(ARRAY), uint32(STRING), uint64(2), text('a'), text('b')],
    ...[text('split.count'), uint32(UINT16), uint32(parts).subarray(0, 2)],
    ...tensor('token_embd.weight', 0),
    ...tensor('output.weight', 1),
  ]);
  // The tensors begin at a multiple of 32 bytes.
  return Buffer.concat([header, Buffer.alloc((-header.length & 31) + 2 * TENSOR_BYTES)]);
}
