import { textFile } from '@test/backups';
import { NOW } from '@test/builders';
import { generateJournal, seededRandom } from '@test/generate';

import { BackupWriter } from './BackupWriter';
import { flatten } from './flatten';
import { readBackup } from './readBackup';

const header = {
  exportedAt: NOW.toISOString(),
  settings: { plainEnglish: true, strictBayes: false },
};
// Four bytes to a character, so that counting characters would overshoot the limit.
const boards = generateJournal(seededRandom(1), 12).map((board) => ({
  ...board,
  question: '🔭'.repeat(2000),
}));

async function write(maxBytes?: number) {
  const files: { text: string; part?: number }[] = [];
  const writer = new BackupWriter(
    header,
    async (text, part) => void files.push({ text, part }),
    maxBytes,
  );
  for (const board of boards) await writer.add(flatten(board));
  expect(await writer.finish()).toBe(files.length);
  return files;
}

test('a journal within the limit is one file, with no part number', async () => {
  expect((await write()).map(({ part }) => part)).toEqual([undefined]);
});

test('a journal past the limit becomes several files, each complete and within it', async () => {
  const files = await write(50_000);
  expect(files.length).toBeGreaterThan(3);
  expect(files.map(({ part }) => part)).toEqual(files.map((_, index) => index + 1));
  expect(Math.max(...files.map(({ text }) => Buffer.byteLength(text)))).toBeLessThanOrEqual(50_000);

  const backups = await Promise.all(files.map(({ text }) => readBackup(textFile(text))));
  for (const backup of backups) expect(backup).toMatchObject(header);
  expect(backups.flatMap((backup) => backup.boards)).toEqual(boards);
});
