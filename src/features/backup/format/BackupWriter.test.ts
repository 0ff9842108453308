import { textFile } from '@test/backups';
import { NOW } from '@test/builders';
import { generateBoard, generateJournal, seededRandom } from '@test/generate';

import { rateCell } from '@/features/domain/cells';
import {
  MAX_EARLIER_CALLS,
  MAX_EVIDENCE,
  MAX_HYPOTHESES,
  MAX_RATING_NOTES_LENGTH,
  TEXT_RULES,
} from '@/features/domain/limits';
import { boardSchema } from '@/features/domain/schema';

import { BackupWriter } from './BackupWriter';
import { flatten } from './flatten';
import { readBackup } from './readBackup';
import { MAX_FILE_BYTES } from './records';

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

test('the largest board that the rules allow fits in one file', () => {
  // JSON spells a control character in six bytes, the most that any takes.
  const text = '\u0001'.repeat(TEXT_RULES.note.max);
  const plain = generateBoard(seededRandom(1), MAX_HYPOTHESES, MAX_EVIDENCE);
  const notesEach = MAX_RATING_NOTES_LENGTH / text.length / 10;
  const ratingNotes = Object.fromEntries(
    plain.evidence.slice(0, notesEach).map(({ id }) => [id, text]),
  );
  const full = {
    ...plain,
    earlierCalls: Array.from({ length: MAX_EARLIER_CALLS }, () => ({
      ...{
        hypothesisId: plain.id,
        hypothesisTitle: 'A',
        confidence: 50,
        checkInDate: '2026-07-01',
      },
      ...{ concludedAt: plain.createdAt, reopenedAt: plain.createdAt },
      ...{ preMortem: text, rightIf: text, reason: text, reopenNote: text },
    })),
    evidence: plain.evidence.map((item) => ({ ...item, source: text })),
    hypotheses: plain.hypotheses.map((hypothesis, row) => ({
      ...hypothesis,
      ...{ notes: text, falsifier: text, steelMan: text },
      ratingNotes: row < 10 ? ratingNotes : undefined,
    })),
  };
  // The titles and the board's own texts add under 1 MB at their longest.
  expect(JSON.stringify(flatten(full)).length).toBeLessThan(MAX_FILE_BYTES - 1e6);

  const cell = { hypothesisId: full.hypotheses[10].id, evidenceId: full.evidence[0].id };
  expect(() => rateCell(full, cell, 'for', 'x')).toThrow('at most 10,000,000 characters');
  full.hypotheses[10].ratingNotes = { [cell.evidenceId]: 'x' };
  expect(() => boardSchema.parse(full)).toThrow('at most 10,000,000 characters');
});
