const uint32 = (value: number) => Buffer.from(new Uint32Array([value]).buffer);
const uint64 = (value: number) => Buffer.from(new BigUint64Array([BigInt(value)]).buffer);
const text = (value: string) => Buffer.concat([uint64(value.length), Buffer.from(value)]);

const STRING = 8;
const ARRAY = 9;
const Q8_0 = 8;

/** A well-formed GGUF file with one tensor of zeros. No engine could run it. */
export function ggufFile({ version = 3, vocabulary = 'tokenizer.ggml.tokens' } = {}): Buffer {
  const header = Buffer.concat([
    ...[Buffer.from('GGUF'), uint32(version), uint64(1), uint64(2)],
    ...[text('general.architecture'), uint32(STRING), text('llama')],
    ...[text(vocabulary), uint32(ARRAY), uint32(STRING), uint64(2), text('a'), text('b')],
    ...[text('token_embd.weight'), uint32(2), uint64(32), uint64(2), uint32(Q8_0), uint64(0)],
  ]);
  // Padding to 32 bytes, then two blocks of 34.
  return Buffer.concat([header, Buffer.alloc((-header.length & 31) + 68)]);
}
