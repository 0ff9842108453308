import { textFile } from '@test/backups';

import { readJson } from './fileText';

const value = { title: 'Café 🍞 \uFFFD' };
const marked = `\uFEFF${JSON.stringify(value)}`;

test.each([
  ['UTF-8', Buffer.from(marked.slice(1))],
  ['marked UTF-8', Buffer.from(marked)],
  ['UTF-16LE', Buffer.from(marked, 'utf16le')],
  ['UTF-16BE', Buffer.from(marked, 'utf16le').swap16()],
])('a phone reads %s', async (_name, bytes) => {
  expect(await readJson(textFile(bytes))).toEqual(value);
});

test.each([
  ['Latin-1', Buffer.from('{"title":"Café"}', 'latin1')],
  ['a broken emoji', Buffer.from('{"title":"\xf0\x9f\x8d"}', 'latin1')],
  ['half a UTF-16 pair', Buffer.from('\uFEFF{"title":"\ud83c"}', 'utf16le')],
  ['UTF-16 cut at an odd byte', Buffer.from(marked, 'utf16le').subarray(0, -1)],
])('a phone refuses %s', async (_name, bytes) => {
  await expect(readJson(textFile(bytes))).rejects.toThrow("isn't UTF-8");
});
