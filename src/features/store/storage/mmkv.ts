import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStore } from './keyValue';

// Clearing truncates the file to one page and leaves that page's bytes. Pages reach 16 KB.
const FILLER_LENGTH = 32 * 1024;

export function openMmkv(id: string): KeyValueStore {
  // With indexing on, each write on Android reads and sorts every key.
  const mmkv = new MMKVLoader().withInstanceID(id).disableIndexing().initialize();
  // The library's own records: a marker, and the indexes that iOS writes even with indexing off.
  const ownKeys = [id, 'stringIndex', 'boolIndex'];
  const keys = async (): Promise<string[]> =>
    ((await mmkv.indexer.getKeys()) ?? []).filter((key) => !ownKeys.includes(key));
  return {
    keys,
    get: async (key) => mmkv.getString(key) ?? undefined,
    async write(changes) {
      for (const [key, value] of changes) {
        if (value === null) mmkv.removeItem(key);
        else mmkv.setString(key, value);
        // The library reports success whatever happened.
        if ((mmkv.getString(key) ?? null) !== value) throw new Error(`Could not write ${key}`);
      }
    },
    async clear() {
      mmkv.clearStore();
      mmkv.setString('filler', '0'.repeat(FILLER_LENGTH));
      mmkv.clearStore();
      if ((await keys()).length > 0) throw new Error('Could not clear the store');
    },
  };
}
