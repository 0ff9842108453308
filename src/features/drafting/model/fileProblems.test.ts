import fc from 'fast-check';

import { ggufFile } from '@test/drafting/gguf';

import { sizeProblem } from './fileProblems';
import { inspectGguf } from './gguf';

const whole = ggufFile();
const inspect = (file: Uint8Array) => inspectGguf(file, file.length);

test('a whole file passes, and one that stops before its last tensor is known to be cut off', () => {
  expect(inspect(whole)).toEqual({ architecture: 'llama' });
  for (const length of [...Array(400).keys(), 4096]) {
    expect(inspect(whole.subarray(0, length))).toEqual({ problem: 'cutOff' });
  }
});

test.each([
  ['webPage', Buffer.from('\ufeff<!doctype html>')],
  ['webPage', Buffer.from('\n\n<HTML lang="en">')],
  ['notGguf', Buffer.from('Just some notes')],
  ['split', ggufFile({ parts: 3 })],
  ['split', ggufFile({ parts: 3, vocabulary: 'none' })],
  ['notLanguageModel', ggufFile({ vocabulary: 'clip.vision.layers' })],
  ['damaged', ggufFile().fill(99, 52, 53)],
])('%s is told apart', (problem, file) => {
  expect(inspect(file)).toEqual({ problem });
});

test('a damaged header never throws or hangs', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(255), (index, byte) => {
      const damaged = Uint8Array.from(whole).fill(byte, index, index + 4);
      expect(() => inspect(damaged)).not.toThrow();
    }),
  );
});

test('a file that is too big says by how much, however little', () => {
  const problem = (bytes: number) =>
    sizeProblem({ bytes, isOwnCopy: false }, { memory: 2e9, storage: 9e9 });
  expect(problem(2e9)).toBeUndefined();
  expect(problem(2e9 + 1)).toMatch('it is 1 MB over the limit of 2.0 GB');
  expect(problem(2.04e9)).toMatch('it is 40 MB over the limit of 2.0 GB');
});

test('a copy needs free space, unless the picker has already made it', () => {
  const room = { memory: 2e9, storage: 1.5e9 };
  expect(sizeProblem({ bytes: 1.8e9, isOwnCopy: false }, room)).toMatch(/free space.*Free 350 MB/);
  expect(sizeProblem({ bytes: 1.8e9, isOwnCopy: true }, room)).toBeUndefined();
});
