import { templateFromBoard } from '@/features/journal/template';
import { deleteBoard, putBoards, readBoards } from '@/features/store/boards';
import { checkpoint } from '@/features/store/journal';
import { putTemplates } from '@/features/store/templates';
import { boardOf, NOW, testId } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { exportJournal } from './exportJournal';

const board = boardOf({ A: '+' });
const templateMade = (at: number) => templateFromBoard(board, 'Kept', testId(), new Date(at));
const template = templateMade(NOW.getTime() - 1000);
const boardKey = `hypotheses:${board.id}`;

const leftOut = async () =>
  (await exportJournal({ offer: async () => {}, clearCache: () => {} })).leftOut;

let disk: PhoneDisk;
async function damage(key: string) {
  disk.main.set(key, 'garbled');
  jest.advanceTimersByTime(1);
  await disk.launch();
  await readBoards([board.id]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  disk = new PhoneDisk({ boards: [board], templates: [template] });
  await disk.launch();
  await checkpoint();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a board', 'the safety copy', boardKey, () => disk.launch()],
  ['a board', 'an import', boardKey, () => putBoards([board])],
  ['the templates', 'the safety copy', 'templates', () => disk.launch()],
  ['the templates', 'an import', 'templates', () => putTemplates([template])],
])('an export warns of %s only until %s mends the damage', async (_, __, key, restore) => {
  await damage(key);
  expect(await leftOut()).toBe(1);
  await restore();
  expect(await leftOut()).toBe(0);
  await disk.launch();
  expect(await leftOut()).toBe(0);
});

test('a new template does not stand for those that were lost', async () => {
  await damage('templates');
  await putTemplates([templateMade(Date.now() + 1)]);
  expect(await leftOut()).toBe(1);
});

test('damaged settings leave nothing out, since an export holds those in force', async () => {
  await damage('settings');
  expect(await leftOut()).toBe(0);
});

test('a board that is damaged twice counts once, and not at all once it is deleted', async () => {
  await damage(boardKey);
  await damage(boardKey);
  expect(await leftOut()).toBe(1);
  await disk.launch();
  await deleteBoard(board.id);
  expect(await leftOut()).toBe(0);
});
