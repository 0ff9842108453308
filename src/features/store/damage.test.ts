import { boardOf } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { renameBoard } from '@/features/domain/board';

import { deleteBoard, putBoards, readBoards } from './boards';
import { editOnceSaved } from './edits';
import { checkpoint, deleteEverything, readRaw } from './journal';
import { updateSettings } from './settings';
import { useJournalState } from './state';
import { saveAsTemplate } from './templates';

const state = useJournalState.getState;
const titles = () =>
  state()
    .summaries.map(({ title }) => title)
    .sort();
const [first, second, third] = ['First', 'Second', 'Third'].map((title) =>
  boardOf({ A: '+' }, { title }),
);
const firstKey = `hypotheses:${first.id}`;
const rename = (board, title) => editOnceSaved(board.id, (each) => renameBoard(each, title));

let disk;
beforeEach(() => {
  disk = new PhoneDisk({ boards: [first, second] });
});

test.each(['{"version":1,"da', '{"version":1,"data":[{"id":7}]}', '{"version":1,"data":[]}'])(
  'the index %s is rebuilt from the boards',
  async (index) => {
    disk.main.set('boards', index);
    await disk.launch();
    expect([titles(), state().troubles]).toEqual([['First', 'Second'], []]);
  },
);

describe('an unreadable record', () => {
  test.each([
    ['cut off', (text) => text.slice(0, 90)],
    ['short of a cell', (text) => text.replace('"ratings":"d"', '"ratings":""')],
    ["under another board's key", (text) => text.replace(first.id, third.id)],
  ])('%s is quarantined untouched, and the other boards open', async (_, damage) => {
    const damaged = damage(disk.main.get(firstKey));
    disk.main.set(firstKey, damaged);
    await disk.launch();
    expect(await readBoards([first.id, second.id])).toEqual([second]);
    expect(titles()).toEqual(['Second']);

    expect(await putBoards([first])).toBe(true);
    await disk.launch();
    expect(titles()).toEqual(['First', 'Second']);
    expect(await Promise.all(state().troubles.map(readRaw))).toEqual([damaged]);
  });

  test('that cannot be moved is not written over', async () => {
    disk.main.set('templates', 'garbled');
    disk.fill();
    await disk.launch();
    disk.free();
    expect(await saveAsTemplate(first, 'New')).toBe(false);
    expect(await Promise.all(state().troubles.map(readRaw))).toEqual(['garbled']);
  });
});

test("a newer version's records are reported and left alone", async () => {
  const newer = '{"version":3,"data":{}}';
  for (const key of [firstKey, 'settings', 'boards']) disk.main.set(key, newer);
  await disk.launch();
  expect(titles()).toEqual(['Second']);
  expect(state().troubles.map(({ fault }) => fault)).toEqual(['newer', 'newer']);
  expect([await putBoards([first]), await updateSettings({ plainEnglish: true })]).toEqual([
    false,
    false,
  ]);
  expect([disk.main.get(firstKey), disk.main.get('settings')]).toEqual([newer, newer]);
});

describe('the safety copy', () => {
  beforeEach(async () => {
    await disk.launch();
    await checkpoint();
  });

  test('restores a wiped store, once', async () => {
    await updateSettings({ plainEnglish: true });
    await checkpoint();
    disk.main.clear();
    await disk.launch();
    expect(await readBoards([first.id, second.id])).toEqual([first, second]);
    expect(state()).toMatchObject({ restored: 4, settings: { plainEnglish: true } });
    await rename(first, 'Renamed');
    await disk.launch();
    expect([titles(), state().restored]).toEqual([['Renamed', 'Second'], 0]);
  });

  test('makes good a rollback to any earlier write', async () => {
    const earlier = [];
    disk.beforeChange = () => earlier.push(new Map(disk.main));
    await rename(first, 'Renamed');
    await putBoards([third]);
    await deleteBoard(second.id);
    await checkpoint();
    disk.free();
    expect(earlier.length).toBeGreaterThan(8);
    for (const main of earlier) {
      disk.main = main;
      await disk.launch();
      expect(titles()).toEqual(['Renamed', 'Third']);
    }
  });

  test('keeps a board that vanished with no deletion on record', async () => {
    disk.main.delete(firstKey);
    await checkpoint();
    await disk.launch();
    expect([titles(), state().restored]).toEqual([['First', 'Second'], 1]);
  });

  test('catches up on edits from a run that was killed', async () => {
    await rename(first, 'Renamed');
    await disk.launch();
    await checkpoint();
    disk.main.clear();
    await disk.launch();
    expect(titles()).toEqual(['Renamed', 'Second']);
  });

  const cutOff = (text) => text.slice(0, 90);
  const misshapen = (text) => text.replace('"hypotheses"', '"hypotheseZ"');
  test.each([
    ['cut off', 'before', cutOff],
    ['cut off', 'after', cutOff],
    ['misshapen', 'before', misshapen],
    ['misshapen', 'after', misshapen],
  ])('brings back a record found %s %s a checkpoint', async (_how, when, damage) => {
    const damaged = damage(disk.main.get(firstKey));
    disk.main.set(firstKey, damaged);
    await disk.launch();
    if (when === 'after') await checkpoint();
    expect(await readBoards([first.id])).toEqual([]);
    await checkpoint();
    await disk.launch();
    expect([await readBoards([first.id]), state().restored]).toEqual([[first], 1]);
    expect(await Promise.all(state().troubles.map(readRaw))).toEqual([damaged]);
  });

  test('brings back damaged templates and settings before anything can be saved over them', async () => {
    await saveAsTemplate(first, 'Old');
    await updateSettings({ plainEnglish: true });
    await checkpoint();
    disk.main.set('templates', 'garbled').set('settings', 'garbled');
    await disk.launch();
    expect(state().restored).toBe(2);
    await saveAsTemplate(first, 'New');
    await updateSettings({ strictBayes: true });
    await checkpoint();
    await disk.launch();
    expect(state().templates.map(({ name }) => name)).toEqual(['Old', 'New']);
    expect(state().settings).toMatchObject({ plainEnglish: true, strictBayes: true });
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'loses no template or setting to a disk that fills %i writes into mending them',
    async (room) => {
      await saveAsTemplate(first, 'Old');
      await updateSettings({ plainEnglish: true });
      await checkpoint();
      disk.main.set('templates', 'garbled').set('settings', 'garbled');
      disk.beforeChange = (_, value) => {
        if (room-- <= 0 && value !== null) throw new Error('No space left');
      };
      await disk.launch();
      disk.free();
      const saved = await saveAsTemplate(first, 'New');
      await updateSettings({ strictBayes: true });
      await checkpoint();
      await disk.launch();
      expect(state().templates.map(({ name }) => name)).toEqual(saved ? ['Old', 'New'] : ['Old']);
      expect(state().settings.plainEnglish).toBe(true);
    },
  );

  describe('when a wiped store is on a full disk', () => {
    beforeEach(async () => {
      disk.main.clear();
      disk.fill();
      await disk.launch();
    });

    test('opens the journal, which takes edits once there is space', async () => {
      expect(await readBoards([first.id, second.id])).toEqual([first, second]);
      expect(await rename(first, 'Too soon')).toBe(false);
      await checkpoint();
      disk.free();
      expect(await rename(first, 'Renamed')).toBe(true);
      await disk.launch();
      expect([titles(), state().restored]).toEqual([['Renamed', 'Second'], 0]);
    });

    test('leaves nothing to come back after Delete all data', async () => {
      expect(await deleteEverything()).toBe(true);
      disk.free();
      await putBoards([third]);
      await disk.launch();
      expect(titles()).toEqual(['Third']);
    });
  });

  test('gives up on a record that is damaged in another way in the copy', async () => {
    disk.main.set('templates', 'garbled');
    disk.copy.set('templates', 'scrambled');
    await disk.launch();
    expect([state().templates, state().restored]).toEqual([[], 0]);
    expect(await Promise.all(state().troubles.map(readRaw))).toEqual(['garbled']);
  });

  test('lets go of a record that is just as damaged in the copy', async () => {
    for (const store of [disk.main, disk.copy]) store.set(firstKey, 'garbled');
    await disk.launch();
    await readBoards([first.id]);
    await disk.launch();
    expect([titles(), state().restored, state().troubles.length]).toEqual([['Second'], 0, 1]);
  });

  test('is filled again after its own loss', async () => {
    disk.copy.clear();
    await disk.launch();
    await checkpoint();
    disk.main.clear();
    await disk.launch();
    expect(titles()).toEqual(['First', 'Second']);
  });
});
