import browserStore from '@test/fixtures/browser-store-v1.json';
import phoneFiles from '@test/fixtures/phone-files-v1.json';
import version1 from '@test/fixtures/stored-journal-v1.json';
import version2 from '@test/fixtures/stored-journal-v2.json';
import { memoryStore } from '@test/memoryStore';
import { PhoneDisk } from '@test/phoneDisk';

import { ratingAt } from '@/features/domain/ratings';
import {
  boardSchema,
  conclusionSchema,
  earlierCallSchema,
  evidenceSchema,
  hypothesisSchema,
} from '@/features/domain/schema';
import { templateSchema } from '@/features/domain/template';

import { readBoards } from './boards';
import { journal, openJournal } from './journal';
import { settingsSchema } from './repository/settingsSchema';
import { useJournalState } from './state';

const fileOf = (records: object) => new Map<string, string>(Object.entries(records));
const dataUnder = (prefix, records) =>
  [...fileOf(records)]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, text]) => JSON.parse(text).data);

// The fixtures are what a released app wrote. Never edit one: migrate it.
test('a journal stored by version 1 opens whole', async () => {
  const disk = new PhoneDisk();
  for (const [key, record] of Object.entries(version1)) disk.main.set(key, JSON.stringify(record));
  await disk.launch();

  const { summaries, templates, settings } = useJournalState.getState();
  const boards = await readBoards(summaries.map(({ id }) => id));
  expect(useJournalState.getState().troubles).toEqual([]);
  expect(boards.map(({ title }) => title)).toEqual([
    'Why is the bread flat? 🍞',
    'Will the flat sell?',
    'Why won’t the car start?',
  ]);
  for (const board of boards) expect(board).toEqual(version1[`hypotheses:${board.id}`].data);
  expect([templates, settings]).toEqual([version1.templates.data, version1.settings.data]);

  const [first, second] = boards[0].hypotheses;
  expect([0, 1, 2, 3, 4, 5].map((column) => ratingAt(first.ratings, column).value)).toEqual([
    'strongAgainst',
    'against',
    'neutral',
    'for',
    'strongFor',
    'na',
  ]);
  expect([1, 2].map((column) => ratingAt(second.ratings, column))).toEqual([
    { value: 'strongFor', suggested: true },
    undefined,
  ]);
});

test('a journal stored by version 2 opens whole, and uses every field', async () => {
  const disk = new PhoneDisk();
  for (const [key, record] of Object.entries(version2)) disk.main.set(key, JSON.stringify(record));
  await disk.launch();

  const { summaries, templates, settings } = useJournalState.getState();
  const boards = await readBoards(summaries.map(({ id }) => id));
  expect(boards).toHaveLength(3);
  for (const board of boards) expect(board).toEqual(version2[`hypotheses:${board.id}`].data);
  expect([templates, settings]).toEqual([version2.templates.data, version2.settings.data]);
  const [form] = dataUnder('draft:', Object.fromEntries(disk.main));
  expect(journal().unsaved.read(form).text.typed).toBe('A warm night changes nothing');

  const parts = (name) => boards.flatMap((board) => board[name] ?? []);
  for (const [schema, records] of [
    [boardSchema, boards],
    [hypothesisSchema, parts('hypotheses')],
    [evidenceSchema, parts('evidence')],
    [conclusionSchema, parts('conclusion')],
    [earlierCallSchema, parts('earlierCalls')],
    [templateSchema, templates],
    [settingsSchema, [settings]],
  ]) {
    const used = records.flatMap((record) => Object.keys(JSON.parse(JSON.stringify(record))));
    expect(new Set(used)).toEqual(new Set(Object.keys(schema.shape)));
  }
});

test('what version 1 left in a browser opens whole, with its unsaved text', async () => {
  await openJournal({ store: memoryStore(fileOf(browserStore)), restored: 0 });
  const { summaries, settings, troubles } = useJournalState.getState();
  const boards = await readBoards(summaries.map(({ id }) => id));
  expect(boards.map(({ title }) => title)).toEqual([
    'Damp wall',
    'Why won’t the café’s oven heat?',
  ]);
  expect(new Set(boards)).toEqual(new Set(dataUnder('hypotheses:', browserStore)));
  expect([[settings], troubles]).toMatchObject([dataUnder('settings', browserStore), []]);
  expect(
    journal().unsaved.read({ name: 'add-evidence', owner: { board: boards[0].id } }),
  ).toMatchObject({
    text: { typed: 'The plaster is salty' },
  });
});

describe("a phone's two files, as version 1 left them,", () => {
  const { firstCheckpoint, secondCheckpoint, killedAfterEdits } = phoneFiles;

  async function expectToHold(disk, records) {
    await disk.launch();
    const { summaries, templates, settings } = useJournalState.getState();
    const boards = await readBoards(summaries.map(({ id }) => id));
    expect(new Set(boards)).toEqual(new Set(dataUnder('hypotheses:', records)));
    expect([templates]).toEqual(dataUnder('templates', records));
    expect([settings]).toMatchObject(dataUnder('settings', records));
    expect(useJournalState.getState().troubles).toEqual([]);
    expect(JSON.stringify([[...disk.main], [...disk.copy]])).not.toMatch(/private worry/i);
  }

  describe.each([
    ['after a checkpoint', secondCheckpoint.main, secondCheckpoint.copy, secondCheckpoint],
    ['after further edits', killedAfterEdits.main, killedAfterEdits.copy, killedAfterEdits],
    ['with the copy rolled back', killedAfterEdits.main, firstCheckpoint.copy, killedAfterEdits],
    ['with the copy emptied', killedAfterEdits.main, {}, killedAfterEdits],
    // Version 1 copied only at a checkpoint.
    [
      'with the main one rolled back',
      firstCheckpoint.main,
      killedAfterEdits.copy,
      secondCheckpoint,
    ],
    ['with the main one emptied', {}, killedAfterEdits.copy, secondCheckpoint],
  ])('%s', (_, main, copy, whole) => {
    const phone = () => Object.assign(new PhoneDisk(), { main: fileOf(main), copy: fileOf(copy) });

    test.each(['main', 'copy'])(
      'open whole, and again if the %s file then goes back',
      async (file) => {
        const disk = phone();
        await expectToHold(disk, whole.main);
        disk[file] = phone()[file];
        await expectToHold(disk, whole.main);
        disk[file] = new Map();
        await expectToHold(disk, whole.main);
      },
    );

    test('open whole after a first launch that stopped at any write', async () => {
      for (let room = 0, stopped = true; stopped; room++) {
        const disk = phone();
        let writes = 0;
        disk.beforeChange = () => {
          if (writes++ >= room) throw new Error('Killed');
        };
        await disk.launch();
        stopped = writes > room;
        disk.free();
        await expectToHold(disk, whole.main);
      }
    });
  });

  test('keep a deletion that followed the checkpoint to which the main one rolled back', async () => {
    const disk = new PhoneDisk();
    disk.main = fileOf(firstCheckpoint.main);
    disk.copy = fileOf({ ...secondCheckpoint.copy, commit: firstCheckpoint.copy.commit });
    await disk.launch();
    const titles = useJournalState.getState().summaries.map(({ title }) => title);
    expect(titles.sort()).toEqual(['Damp wall', 'The car', 'The lease, imported again']);
  });

  test('give back a board that was deleted, imported again, and then lost', async () => {
    const { main, copy } = secondCheckpoint;
    const disk = Object.assign(new PhoneDisk(), { main: fileOf(main), copy: fileOf(copy) });
    await disk.launch();
    for (const [key, text] of disk.main) if (text.includes('imported again')) disk.main.delete(key);
    await expectToHold(disk, main);
  });

  test('keep unsaved text', async () => {
    const disk = Object.assign(new PhoneDisk(), { main: fileOf(killedAfterEdits.main) });
    await disk.launch();
    expect(journal().unsaved.read({ name: 'description', owner: 'none' })).toMatchObject({
      text: { typed: 'The boiler cuts out at night.' },
    });
  });
});
