import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { useJournalState } from '@/features/store/state';
import { backupText, textFile } from '@test/backups';

import { deviceFiles } from './files/deviceFiles';

jest.mock('./files/deviceFiles', () => ({
  deviceFiles: { offer: jest.fn(), pick: jest.fn(), clearCache: jest.fn() },
}));
const files = jest.mocked(deviceFiles);

const press = async (testID: string) => {
  const target = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(target));
};

test('on a phone, no copy outlives an import or Delete all, and a failed export says so', async () => {
  renderRouter('./src/app', { initialUrl: '/settings' });
  const release = jest.fn();

  files.pick.mockResolvedValue({ ...textFile('{"cut": '), release });
  await press('import-backup');
  expect(await screen.findByTestId('import-error')).toHaveTextContent(/cut off/);
  expect(release).toHaveBeenCalledTimes(1);

  files.pick.mockResolvedValue({ ...textFile(backupText()), release });
  await press('import-backup');
  await press('import-confirm');
  expect(await screen.findByTestId('import-done')).toHaveTextContent(/Added 3 boards/);
  expect(release).toHaveBeenCalledTimes(2);

  files.offer.mockRejectedValue(new Error('Disk full'));
  await press('export-backup');
  expect(await screen.findByText(/Couldn't export/)).toBeOnTheScreen();
  expect(screen.getByText('Never exported')).toBeOnTheScreen();

  files.clearCache.mockClear();
  await press('delete-all');
  await press('delete-all-confirm');
  expect(await screen.findByText('All data deleted.')).toBeOnTheScreen();
  expect(files.clearCache).toHaveBeenCalled();
  expect(useJournalState.getState().summaries).toEqual([]);
});
