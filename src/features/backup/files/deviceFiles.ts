import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DeviceFiles } from './types';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copies. */
const IMPORTS = 'DocumentPicker';

export const deviceFiles: DeviceFiles = {
  // The file has to outlast this call: on Android the receiving app may read it later.
  async offer(name, text) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Either way the result is the app's own copy. iOS always makes one, and a second would
    // leave the first behind.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    if (!assets?.[0]) return undefined;
    const { name, uri } = assets[0];
    const copy = new File(uri);
    return { name, size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
  },

  clearCache() {
    for (const name of [EXPORTS, IMPORTS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
