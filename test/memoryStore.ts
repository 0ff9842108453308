import type { KeyValueStore } from '@/features/store/storage/keyValue';

/** Storage in memory. Like MMKV it has no transactions: `beforeChange` can stop a write part-way. */
export function memoryStore(
  data = new Map<string, string>(),
  beforeChange: (key: string, value: string | null) => void = () => undefined,
): KeyValueStore {
  return {
    get: async (key) => data.get(key),
    keys: async () => [...data.keys()],
    async write(changes) {
      for (const [key, value] of changes) {
        beforeChange(key, value);
        if (value === null) data.delete(key);
        else data.set(key, value);
      }
    },
    async clear() {
      beforeChange('*', null);
      data.clear();
    },
  };
}
