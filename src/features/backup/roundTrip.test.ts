import fc from 'fast-check';

import { renameBoard } from '@/features/domain/board';
import { bayesModeOf } from '@/features/domain/posteriors';
import type { Board } from '@/features/domain/schema';
import { templateFromBoard } from '@/features/domain/template';
import { readBoards } from '@/features/store/boards';
import { editOnceSaved, undo } from '@/features/store/edits';
import { deleteEverything, openJournal } from '@/features/store/journal';
import { updateSettings } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { renameTemplate } from '@/features/store/templates';
import { anyRandom, randomlyEdited, withRandomHistory } from '@test/arbitraries';
import { backupText, contentOf, textFile } from '@test/backups';
import { boardOf, NOW, storedRecords, testId, type JournalContents } from '@test/builders';
import versionOne from '@test/fixtures/backup-v1.json';
import fixture from '@test/fixtures/backup-v2.json';
import { generateJournal } from '@test/generate';
import { memoryStore } from '@test/memoryStore';

import { exportJournal, exportTroubles } from './exportJournal';
import { readBackup } from './format/readBackup';
import { applyImport, differingCopies, planImport } from './importPlan';
import { previewLines, resultMessage } from './importWords';

const state = useJournalState.getState;

async function open(contents: JournalContents = {}, beforeChange?: () => void) {
  const data = new Map(storedRecords(contents));
  await openJournal({ store: memoryStore(data, beforeChange), restored: 0 });
  return data;
}

function fakeFiles() {
  return { offer: jest.fn(async (_name: string, _text: string) => {}), clearCache: jest.fn() };
}

async function exported() {
  const files = fakeFiles();
  await exportJournal(files);
  return files.offer.mock.calls[0][1];
}

const planFor = async (text: string) => planImport(await readBackup(textFile(text)), 'backup.json');
const importText = async (text: string) => applyImport(await planFor(text), new Set());

test('export, wipe and import leave any journal as it was', async () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 20 });
  const anySettings = fc.record({ plainEnglish: fc.boolean(), strictBayes: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(
      anyRandom,
      fc.nat(8),
      anyText,
      anySettings,
      async (random, count, text, settings) => {
        const titled = renameBoard(boardOf({ H1: '+' }), `Is it ${text}`);
        const boards = [
          titled,
          ...generateJournal(random, count, 0.3).map((b) =>
            withRandomHistory(random, randomlyEdited(random, b, 25)),
          ),
        ];
        const templates = [templateFromBoard(titled, `${text}!`, testId(), NOW)];
        await open({ boards, templates, settings });
        const before = await exported();

        await deleteEverything();
        expect(state().summaries).toEqual([]);
        expect(await importText(before)).toBe(true);

        expect(await readBoards(boards.map(({ id }) => id))).toEqual(
          boards.map((board) => ({
            ...board,
            bayesMode: bayesModeOf(board, settings.strictBayes),
            branches:
              board.revision === undefined
                ? undefined
                : [{ id: expect.any(String), from: board.revision }],
          })),
        );
        expect(state()).toMatchObject({ settings });
        expect(state().templates).toEqual(templates);
        expect(contentOf(await exported())).toEqual(contentOf(before));
      },
    ),
    { numRuns: 50 },
  );
});

test('an export holds every board of a journal that is read in several batches', async () => {
  const board = boardOf({});
  const boards = Array.from({ length: 201 }, () => ({ ...board, id: testId() }));
  await open({ boards });
  expect((await readBackup(textFile(await exported()))).boards).toEqual(boards);
});

test('a journal that holds only a template keeps its settings', async () => {
  await open({ templates: [templateFromBoard(boardOf({ H1: '' }), 'Mine', testId(), NOW)] });
  await importText(backupText());
  expect([state().summaries.length, state().settings.plainEnglish]).toEqual([3, false]);
});

test('a version 1 file opens unchanged', async () => {
  await open();
  await importText(JSON.stringify(versionOne));
  expect(contentOf(await exported())).toEqual(
    contentOf(JSON.stringify({ ...versionOne, version: 2, earlierCalls: [] })),
  );
});

test('the version 2 fixture exports again as it came', async () => {
  await open();
  await importText(backupText());
  expect(contentOf(await exported())).toEqual(contentOf(backupText()));
});

test('a preview changes nothing, and importing twice adds nothing', async () => {
  const data = await open();
  const empty = new Map(data);
  expect(previewLines(await planFor(backupText()))).toEqual([
    'To add: 3 boards and 1 template',
    "The backup's settings will apply",
  ]);
  expect(data).toEqual(empty);

  await importText(backupText());
  const once = new Map(data);
  const again = await planFor(backupText());
  expect(previewLines(again)).toContain('Already here: 3 boards and 1 template');
  await applyImport(again, differingCopies(again));
  expect(data).toEqual(once);
});

test.each([
  ['device', 'Mine', 'Mine', "Kept this device's copy of 1 board and 1 template."],
  [
    'backup',
    fixture.boards[0].title,
    fixture.templates[0].name,
    'Replaced 1 board and 1 template.',
  ],
])("where copies differ, the %s's stays when chosen", async (prefer, title, name, message) => {
  const { id } = fixture.boards[0];
  await open();
  await importText(backupText());
  await editOnceSaved(id, (board) => renameBoard(board, 'Mine'));
  await renameTemplate(fixture.templates[0].id, 'Mine');
  await updateSettings({ plainEnglish: false });

  const plan = await planFor(backupText());
  const replacing = prefer === 'backup' ? differingCopies(plan) : new Set<Board>();
  await applyImport(plan, replacing);

  expect(resultMessage(plan, replacing)).toContain(message);
  expect((await readBoards([id]))[0].title).toBe(title);
  expect(state().loaded[id]?.board.title).toBe(title);
  expect(state().templates.map((each) => each.name)).toEqual([name]);
  expect(state().settings.plainEnglish).toBe(false);
});

test('each copy that differs is chosen by itself', async () => {
  const ids = fixture.boards.map(({ id }) => id);
  await open();
  await importText(backupText());
  for (const id of ids) await editOnceSaved(id, (board) => renameBoard(board, 'Mine'));

  const plan = await planFor(backupText());
  const replacing = new Set([plan.boards.differing[1].backup]);
  await applyImport(plan, replacing);

  expect((await readBoards(ids)).map(({ title }) => title)).toEqual([
    'Mine',
    fixture.boards[1].title,
    'Mine',
  ]);
  expect(resultMessage(plan, replacing)).toBe(
    "Nothing new to add. Replaced 1 board. Kept this device's copy of 2 boards.",
  );
});

test('a plan that is applied twice leaves a journal that can still be exported and imported', async () => {
  await open();
  const plan = await planFor(backupText());
  await Promise.all([applyImport(plan, new Set()), applyImport(plan, new Set())]);
  expect(contentOf(await exported())).toEqual(contentOf(backupText()));
});

test('an import interrupted at any write is finished by running it again', async () => {
  let interruptions = 0;
  for (let allowed = 0; ; allowed++) {
    let left = allowed;
    const data = await open({}, () => {
      if (left-- <= 0) throw new Error('Disk full');
    });
    if (await importText(backupText())) break;
    interruptions++;
    await openJournal({ store: memoryStore(data), restored: 0 });
    // The first write is the mark, so no change goes without it.
    expect(state().settings.unfinishedImports).toEqual(
      allowed > 0 ? [expect.objectContaining({ name: 'backup.json' })] : undefined,
    );
    expect(await importText(backupText())).toBe(true);
    expect(state().settings.unfinishedImports).toEqual([]);
    expect(contentOf(await exported())).toEqual(contentOf(backupText()));
  }
  expect(interruptions).toBeGreaterThanOrEqual(5);
});

test('importing another part of the same export does not hide an unfinished import', async () => {
  const otherPart = backupText().replace(/000000000(?=\d{3}")/g, '000000009');
  const { file } = await planFor(otherPart);
  await open({ settings: { unfinishedImports: [file] } });
  await importText(backupText());
  expect(state().settings.unfinishedImports).toEqual([file]);
  await importText(otherPart);
  expect(state().settings.unfinishedImports).toEqual([]);
});

test('the Bayes switch shows in the export of an open board, and makes no board differ', async () => {
  const modesIn = (text: string) => JSON.parse(text).boards.map((each: Board) => each.bayesMode);
  await open();
  await importText(backupText());
  const before = await exported();
  await updateSettings({ strictBayes: false });
  expect([modesIn(before), modesIn(await exported())]).toEqual([
    [true, false, false],
    [false, false, false],
  ]);
  await updateSettings({ strictBayes: true });
  expect(modesIn(await exported())).toEqual([true, false, false]);

  const switchedOff = await planFor(backupText((b) => (b.boards[0].bayesMode = false)));
  expect(switchedOff.boards).toMatchObject({ same: 3, differing: [] });
});

test('a change that was undone makes no board differ', async () => {
  const { id } = fixture.boards[0];
  await open();
  await importText(backupText());
  await editOnceSaved(id, (board) => renameBoard(board, 'Mine'));
  await undo(id);
  expect((await planFor(backupText())).boards).toMatchObject({ same: 3, differing: [] });
});

test('an import that would pass 10,000 boards is refused', async () => {
  const board = boardOf({});
  await open({ boards: Array.from({ length: 9_998 }, () => ({ ...board, id: testId() })) });
  await expect(planFor(backupText())).rejects.toThrow('Delete 1 board to make room');
});

test("a newer version's board is not overwritten, is missed by an export, and comes out raw", async () => {
  const key = `hypotheses:${fixture.boards[0].id}`;
  const text = '{"version":3,"data":"from the future"}';
  const data = new Map([[key, text]]);
  await openJournal({ store: memoryStore(data), restored: 0 });

  const plan = await planFor(backupText());
  expect(plan.blocked).toBe(1);
  expect(await applyImport(plan, differingCopies(plan))).toBe(true);
  expect(state().summaries).toHaveLength(2);
  expect(data.get(key)).toBe(text);

  const files = fakeFiles();
  expect(await exportJournal(files)).toEqual({ files: 1, leftOut: 1 });
  await exportTroubles(files);
  expect(JSON.parse(files.offer.mock.calls[1][1])).toEqual({
    records: [{ key, fault: 'newer', text }],
  });
});

test('only an export that was handed over is dated', async () => {
  await open();
  const files = fakeFiles();
  files.offer.mockRejectedValueOnce(new Error('Disk full'));
  await expect(exportJournal(files)).rejects.toThrow('Disk full');
  expect(state().settings.lastExportAt).toBeUndefined();
  await exportJournal(files);
  expect(state().settings.lastExportAt).toBe(JSON.parse(files.offer.mock.calls[1][1]).exportedAt);
});
