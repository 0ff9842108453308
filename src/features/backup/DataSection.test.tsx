import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { clearCell } from '@/features/domain/cells';
import { resolve } from '@/features/domain/conclusion';
import { editOnceSaved, undo } from '@/features/store/edits';
import { deleteEverything, journal } from '@/features/store/journal';
import { useJournalState } from '@/features/store/state';
import { StorageErased } from '@/features/store/storage/keyValue';
import { backupText, textFile } from '@test/backups';
import { press } from '@test/drive';
import versionOne from '@test/fixtures/backup-v1.json';
import fixture from '@test/fixtures/backup-v2.json';

import { deviceFiles } from './files/deviceFiles';

jest.mock('./files/deviceFiles', () => ({
  deviceFiles: { offer: jest.fn(), pick: jest.fn(), clearCache: jest.fn() },
}));
const files = jest.mocked(deviceFiles);
const release = jest.fn();
const [open, concluded] = fixture.boards;

async function choose(text: string) {
  files.pick.mockResolvedValue({ ...textFile(text), name: 'backup.json', release });
  await press(/^Import a backup/);
}

async function importFile(text: string) {
  await choose(text);
  await press('Import');
  await screen.findByTestId('import-done');
}

async function exportFile() {
  await press(/^Export a backup/);
  await screen.findByText('Did you keep the exported file?');
  return files.offer.mock.lastCall![1];
}

const clearFirstCell = () =>
  act(() => editOnceSaved(open.id, (board) => clearCell(board, fixture.ratings[0])));
const goHome = () => act(async () => router.navigate('/'));

beforeEach(async () => {
  [release, files.offer, files.clearCache].forEach((mock) => mock.mockReset());
  renderRouter('./src/app', { initialUrl: '/settings' });
  await screen.findByTestId('export-backup');
  await act(deleteEverything);
});

test('no copy outlives an import or Delete all, and a failed export says so', async () => {
  await choose('{"cut": ');
  expect(await screen.findByTestId('import-error')).toHaveTextContent(/cut off/);
  await importFile(backupText());
  expect(screen.getByTestId('import-done')).toHaveTextContent(/Added 3 boards/);
  expect(release).toHaveBeenCalledTimes(2);

  files.offer.mockRejectedValue(new Error('Disk full'));
  await press(/^Export a backup/);
  expect(await screen.findByText(/Couldn't export/)).toBeOnTheScreen();
  expect(screen.getByText('Never exported')).toBeOnTheScreen();

  files.clearCache.mockClear();
  await press('Delete all data');
  expect(screen.getByText(/model file stays/)).toBeOnTheScreen();
  await press('Delete everything');
  expect(await screen.findByText(/All data deleted/)).toBeOnTheScreen();
  expect(files.clearCache).toHaveBeenCalled();
  expect(useJournalState.getState().summaries).toEqual([]);
});

test('the preview names what it will add, and the fields that it ignores', async () => {
  await choose(backupText((b) => (b.hypotheses[1].note = 'Meant as notes')));
  expect(await screen.findByTestId('import-ignored')).toHaveTextContent(/“note” in hypotheses/);
  expect(screen.getByText(open.title)).toBeOnTheScreen();
  expect(screen.getByText('Something stopped working (template)')).toBeOnTheScreen();
});

test('a board is newer here after an Undo, though the export came from a fast clock', async () => {
  await importFile(JSON.stringify(versionOne));
  const now = Date.now();
  jest.setSystemTime(now + 366 * 86_400_000);
  await clearFirstCell();
  const file = await exportFile();
  jest.setSystemTime(now);
  await act(() => undo(open.id));
  await choose(file);
  expect(await screen.findByText(/^Newer here\s1 rating differs$/)).toBeOnTheScreen();
});

test.each([
  ['Newer in the backup', false, 50],
  ['Changed both here and in the backup', true, 50],
  ["Can't tell which came later", true, undefined],
])('a differing board may read: %s', async (verdict, changedHere, revision) => {
  await importFile(backupText());
  if (changedHere) await clearFirstCell();
  await choose(backupText((b) => Object.assign(b.boards[0], { title: 'Bread', revision })));
  expect(await screen.findByText(new RegExp(`^${verdict}`))).toBeOnTheScreen();
});

test('a check-in is erased only after a warning', async () => {
  await importFile(backupText());
  await act(() => editOnceSaved(concluded.id, (b, now) => resolve(b, { outcome: 'right' }, now)));
  await choose(backupText());
  expect(await screen.findByText(/Check-in: Right here, none in the backup/)).toBeOnTheScreen();
  expect(screen.queryByTestId('import-erases')).toBeNull();
  await press(/^Use the backup's/, 'radio');
  expect(screen.getByTestId('import-erases')).toHaveTextContent(/erases 1 check-in/);
  await press('Erase and import');
  expect(await screen.findByTestId('import-done')).toHaveTextContent(/Replaced 1 board/);
});

test('an export counts as a backup only once the person says that they kept it', async () => {
  await importFile(backupText());
  await exportFile();
  await press('No');
  expect(screen.getByText(/not confirmed as kept/)).toBeOnTheScreen();
  await goHome();

  await exportFile();
  await press('Yes, I have it');
  expect(screen.queryByTestId('export-kept')).toBeNull();
  expect(screen.queryByTestId('export-nudge')).toBeNull();
});

test('an import that is cut off by an erasure calls nothing safe, and Calibration warns too', async () => {
  await choose(backupText());
  jest.spyOn(journal().boards, 'save').mockImplementationOnce(async () => {
    useJournalState.setState({ erased: true });
    throw new StorageErased();
  });
  await press('Import');
  await screen.findByText(/the browser has erased this journal/);
  expect(screen.queryByText(/is safe/)).toBeNull();
  await act(async () => router.navigate('/calibration'));
  expect(await screen.findByTestId('journal-erased')).toBeOnTheScreen();
});

test.each(['/', '/calibration'])(
  '%s leads from an unfinished import to finishing it',
  async (path) => {
    const visit = () => act(async () => router.navigate(path));
    await choose(backupText());
    jest.spyOn(journal().boards, 'save').mockRejectedValueOnce(new Error('Disk full'));
    await press('Import');
    await screen.findByTestId('import-error');
    await visit();
    expect(await screen.findByTestId('import-unfinished')).toHaveTextContent(/backup\.json/);
    await press('Import again');
    await importFile(backupText());
    await visit();
    expect(screen.queryByTestId('import-unfinished')).toBeNull();
  },
);
