import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './deviceFiles';

// expo-file-system runs on its own in-memory native side.
jest.mock('expo-sharing');
jest.mock('expo-document-picker');

function cached(folder: string, name: string, text: string) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

test('an export is written, then shared, and replaces one of the same name', async () => {
  const shared: string[] = [];
  jest
    .mocked(shareAsync)
    .mockImplementation(async (uri) => void shared.push(new File(uri).textSync()));
  await deviceFiles.offer('backup.json', 'a longer first one');
  await deviceFiles.offer('backup.json', 'café ☔');
  expect(shared).toEqual(['a longer first one', 'café ☔']);
});

test('a share sheet that fails is an error', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await expect(deviceFiles.offer('backup.json', '{}')).rejects.toThrow('No activity');
});

test("a picked file is read from the app's own copy, which is then deleted", async () => {
  const copy = cached('DocumentPicker', 'picked.txt', 'café');
  const assets = [{ uri: copy.uri, name: 'picked.txt', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const picked = await deviceFiles.pick();

  // Without a copy, Android would hand over the user's own file, and releasing would delete it.
  expect(getDocumentAsync).toHaveBeenCalledWith({
    copyToCacheDirectory: Platform.OS === 'android',
  });
  expect([picked?.size, Buffer.from(await picked!.read()).toString()]).toEqual([5, 'café']);
  picked?.release();
  expect(copy.exists).toBe(false);
});

test('a cancelled pick gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeUndefined();
});

test('clearing the cache removes exports and imports only, and can be repeated', () => {
  const files = ['exports', 'DocumentPicker', 'fonts'].map((folder) => cached(folder, 'old', 'x'));
  deviceFiles.clearCache();
  deviceFiles.clearCache();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
});
