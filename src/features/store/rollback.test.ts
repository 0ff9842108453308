import { boardOf } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { renameBoard } from '@/features/domain/board';

import { deleteBoard, putBoards, readBoards } from './boards';
import { editOnceSaved } from './edits';
import { checkpoint, journal } from './journal';
import { updateSettings } from './settings';
import { useJournalState } from './state';

const state = useJournalState.getState;
const titles = () =>
  state()
    .summaries.map(({ title }) => title)
    .sort();
const [secret, other] = ['Secret', 'Other'].map((title) => boardOf({ A: '+' }, { title }));
const secretKey = `hypotheses:${secret.id}`;
const remove = () => deleteBoard(secret.id);
const importAgain = () => putBoards([{ ...secret, title: 'Imported' }]);
const renameOther = () => editOnceSaved(other.id, (each) => renameBoard(each, 'Renamed'));
const plainEnglish = () => updateSettings({ plainEnglish: true });

let disk;
const stored = () => JSON.stringify([[...disk.main], [...disk.copy]]);

beforeEach(async () => {
  disk = new PhoneDisk({ boards: [secret, other] });
  await disk.launch();
  journal().unsaved.keep(
    { name: 'conclude', owner: { board: secret.id } },
    { text: { typed: 'Secret fear' } },
  );
  await checkpoint();
});

/** Runs the steps, then launches with one store emptied, and as it was before each write. */
async function afterEachRollback(store, steps, check) {
  const earlier = [new Map()];
  disk.beforeChange = () => earlier.push(new Map(disk[store]));
  for (const step of steps) await step();
  disk.free();
  const { main, copy } = disk;
  for (const rolledBack of earlier) {
    Object.assign(disk, { main: new Map(main), copy: new Map(copy), [store]: rolledBack });
    await disk.launch();
    await check();
  }
}

describe.each(['main', 'copy'])('when the %s store alone rolls back', (store) => {
  test.each([
    ['at once', [remove]],
    ['after a checkpoint', [remove, checkpoint]],
    ['after a second deletion', [remove, importAgain, checkpoint, remove]],
  ])('%s, a deleted board stays deleted and its text goes', (_, steps) =>
    afterEachRollback(store, steps, async () => {
      expect(titles()).toEqual(['Other']);
      await checkpoint();
      expect(stored()).not.toMatch(/secret|imported/i);
    }),
  );

  test('a board that was deleted and imported again stays', () =>
    afterEachRollback(store, [remove, importAgain, checkpoint], () =>
      expect(titles()).toEqual(['Imported', 'Other']),
    ));

  test('every acknowledged edit is there, with no checkpoint', () =>
    afterEachRollback(store, [renameOther, importAgain, plainEnglish], () => {
      expect(titles()).toEqual(['Imported', 'Renamed']);
      expect(state().settings.plainEnglish).toBe(true);
    }));

  test('the launch mends it, so that the other store can be lost next', () =>
    afterEachRollback(store, [remove], async () => {
      const next = store === 'main' ? 'copy' : 'main';
      disk[next] = new Map([[secretKey, JSON.stringify({ version: 1, data: secret })]]);
      await disk.launch();
      expect(titles()).not.toContain('Secret');
    }));
});

test('a copy that rolls back takes no edit with it', () =>
  afterEachRollback('copy', [remove, checkpoint, importAgain, renameOther], () =>
    expect([titles(), state().restored]).toEqual([['Imported', 'Renamed'], 0]),
  ));

test('a deletion that is made again takes no earlier edit with it', async () => {
  await renameOther();
  const main = new Map(disk.main);
  await remove();
  disk.main = main;
  await disk.launch();
  expect(titles()).toEqual(['Renamed']);
});

test('a deletion that the copy could not take reaches it at the next checkpoint', async () => {
  disk.beforeChange = (_key, _value, file) => {
    if (file === 'copy') throw new Error('No space left');
  };
  expect(await remove()).toBe(true);
  disk.free();
  await checkpoint();
  expect(stored()).not.toMatch(/secret/i);
});

test.each([
  ['edit', () => editOnceSaved(secret.id, (each) => renameBoard(each, 'Secret 2')), 'Secret 2'],
  ['launch', () => disk.launch(), 'Secret'],
])('an edit that the copy could not take reaches it at the next %s', async (_, next, title) => {
  disk.beforeChange = (_key, _value, file) => {
    if (file === 'copy') throw new Error('No space left');
  };
  expect(await renameOther()).toBe(true);
  disk.free();
  await next();
  disk.main.clear();
  await disk.launch();
  expect(titles()).toEqual(['Renamed', title]);
});

test('a usual launch reads no board from either file', async () => {
  await renameOther();
  await checkpoint();
  const reads = [jest.spyOn(disk.main, 'get'), jest.spyOn(disk.copy, 'get')];
  await disk.launch();
  const keys = reads.flatMap((read) => read.mock.calls.flat());
  expect(keys).toContain('boards');
  expect(keys.filter((key) => key.startsWith('hypotheses:'))).toEqual([]);
});

test('a board whose deletion failed is still protected', async () => {
  disk.beforeChange = (key) => {
    if (key === secretKey) throw new Error('Busy');
  };
  expect(await remove()).toBe(false);
  disk.free();
  await disk.launch();
  disk.main.clear();
  await disk.launch();
  expect(titles()).toEqual(['Other', 'Secret']);
});

test('deleting a restored board takes the damaged form that was quarantined', async () => {
  disk.main.set(secretKey, disk.main.get(secretKey).slice(0, -1));
  await readBoards([secret.id]);
  await checkpoint();
  await disk.launch();
  expect(await remove()).toBe(true);
  expect(stored()).not.toMatch(/secret/i);
  expect(state().troubles).toEqual([]);
});

test('a board that format 1 deleted, imported again and then lost comes back', async () => {
  const counts = Object.entries({ commit: '3', [`deletions:${secretKey}`]: '2' });
  disk.copy = new Map([...counts, [secretKey, disk.main.get(secretKey)]]);
  disk.main = new Map(counts);
  await disk.launch();
  expect(titles()).toEqual(['Secret']);
});

describe('a deletion that format 1 recorded in the copy alone', () => {
  test('survives a rollback of the copy', async () => {
    const copy = new Map(disk.copy);
    disk.main.delete(secretKey);
    disk.copy.set(secretKey, 'deleted');
    await disk.launch();
    disk.copy = copy;
    await disk.launch();
    expect(titles()).toEqual(['Other']);
  });

  test('spares a board that was imported since', async () => {
    disk.copy.set(secretKey, 'deleted');
    await disk.launch();
    expect(titles()).toEqual(['Other', 'Secret']);
  });
});
