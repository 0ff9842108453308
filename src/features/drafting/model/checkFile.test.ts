import fc from 'fast-check';

import { ggufFile } from '@test/drafting/gguf';

import type { PickedFile } from '../device/types';
import { fileProblem } from './checkFile';
import { ggufProblem } from './gguf';

const whole = ggufFile();
const judge = (file: Uint8Array) => ggufProblem(file, file.length);

test('a whole file passes, and one cut off at any byte is known for it', () => {
  expect(judge(whole)).toBeUndefined();
  for (let length = 4; length < whole.length; length += 1) {
    expect(judge(whole.subarray(0, length))).toBe('cutOff');
  }
});

test('other files are told apart', () => {
  expect(judge(Buffer.alloc(0))).toBe('notGguf');
  expect(judge(Buffer.from('<!doctype html>'))).toBe('notGguf');
  expect(judge(ggufFile({ version: 9 }))).toBe('damaged');
  expect(judge(ggufFile({ vocabulary: 'clip.vision.layers' }))).toBe('notLanguageModel');
});

test('a damaged header never throws or hangs', () => {
  fc.assert(
    fc.property(fc.nat(whole.length - 1), fc.nat(255), (index, byte) => {
      const damaged = Uint8Array.from(whole).fill(byte, index, index + 4);
      expect(() => judge(damaged)).not.toThrow();
    }),
  );
});

test('a file that is too big for memory or for the free space says which', async () => {
  const file: PickedFile = {
    name: 'm.gguf',
    bytes: 1.8e9,
    isOwnCopy: false,
    readStart: async () => whole,
    keep: async () => {},
    release() {},
  };
  expect(await fileProblem(file, { memory: 1.3e9, storage: 9e9 })).toBe(
    'That model is too big for this device: it is 1.8 GB, and the limit here is 1.3 GB.',
  );
  expect(await fileProblem(file, { memory: 2e9, storage: 1.5e9 })).toMatch(
    /free space.*Free 350 MB/,
  );
  expect(
    await fileProblem({ ...file, isOwnCopy: true }, { memory: 2e9, storage: 0 }),
  ).toBeUndefined();
});
