import { templateFromBoard } from '@/features/domain/template';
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
  ['the safety copy', () => disk.launch()],
  ['an import', () => putBoards([board])],
])('an export warns of a board only until %s mends the damage', async (_, restore) => {
  await damage(boardKey);
  expect(await leftOut()).toBe(1);
  await restore();
  expect(await leftOut()).toBe(0);
  await disk.launch();
  expect(await leftOut()).toBe(0);
});

test('templates that the safety copy brings back are not left out', async () => {
  await damage('templates');
  expect(await leftOut()).toBe(0);
});

test('without a copy, lost templates are left out until an import, not a new one, replaces them', async () => {
  disk.copy.clear();
  await damage('templates');
  await putTemplates([templateMade(Date.now() + 1)]);
  expect(await leftOut()).toBe(1);
  await putTemplates([template]);
  expect(await leftOut()).toBe(0);
});

test('damaged settings leave nothing out, since an export holds those in force', async () => {
  disk.copy.clear();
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
