import 'fake-indexeddb/auto';

import { testId } from '@test/builders';
import { memoryStore } from '@test/memoryStore';
import { forceCloseDatabase } from 'fake-indexeddb';
import { deleteDB } from 'idb';

import { openIndexedDb } from './indexedDb.web';
import { StorageErased } from './keyValue';
import { openMmkv } from './mmkv';
import { withSafetyCopy } from './safetyCopy';

const policy = { isCopied: () => true, isIntact: () => true, staleAfter: () => [] };

describe.each([
  ['memory', async () => memoryStore()],
  ['IndexedDB', () => openIndexedDb(testId())],
  ['MMKV', async () => openMmkv(testId())],
  [
    'MMKV with its safety copy',
    async () => (await withSafetyCopy(openMmkv(testId()), openMmkv(testId()), policy)).store,
  ],
])('%s', (_, open) => {
  test('starts empty', async () => {
    const store = await open();
    expect([await store.keys(), await store.get('a')]).toEqual([[], undefined]);
  });

  test('keeps, replaces and removes any text', async () => {
    const store = await open();
    const text = `👍 שלום "quoted"\n${'x'.repeat(100_000)}`;
    await store.write([
      ['a', '1'],
      ['b', '2'],
      ['a', text],
      ['b', null],
      ['never', null],
    ]);
    expect([await store.keys(), await store.get('a'), await store.get('b')]).toEqual([
      ['a'],
      text,
      undefined,
    ]);
  });

  test('keeps the order of calls that are not awaited', async () => {
    const store = await open();
    const calls = [
      store.write([['a', '1']]),
      store.get('a'),
      store.clear(),
      store.get('a'),
      store.write([['b', '2']]),
      store.keys(),
    ];
    expect(await Promise.all(calls)).toEqual([
      undefined,
      '1',
      undefined,
      undefined,
      undefined,
      ['b'],
    ]);
  });

  test('lets no write overtake a read or a clearing', async () => {
    const store = await open();
    const [, read] = await Promise.all([
      store.write([['a', '1']]),
      store.get('a'),
      store.write([['a', '2']]),
      store.clear(),
      store.write([['b', '3']]),
    ]);
    expect([read, await store.keys()]).toEqual(['1', ['b']]);
  });
});

describe('IndexedDB', () => {
  test('queues one transaction for writes in a row, so that a reload cuts off none', async () => {
    const store = await openIndexedDb(testId());
    const transactions = jest.spyOn(IDBDatabase.prototype, 'transaction');
    await Promise.all(Array.from({ length: 50 }, (_, tap) => store.write([['a', `${tap}`]])));
    expect(transactions).toHaveBeenCalledTimes(1);
    transactions.mockRestore();
    expect(await store.get('a')).toBe('49');
  });

  test('says when its database is deleted, and stores nothing more', async () => {
    const [name, onErased] = [testId(), jest.fn()];
    const store = await openIndexedDb(name, onErased);
    await store.clear();
    expect(onErased).not.toHaveBeenCalled();
    await deleteDB(name);
    await expect(store.write([['a', '1']])).rejects.toThrow(StorageErased);
    expect(onErased).toHaveBeenCalledTimes(1);
  });

  test('carries on when only its connection is dropped', async () => {
    const [name, onErased] = [testId(), jest.fn()];
    const opening = jest.spyOn(indexedDB, 'open');
    const store = await openIndexedDb(name, onErased);
    await store.write([['a', '1']]);
    const database = opening.mock.results[0].value.result;
    await new Promise((closed) => {
      database.addEventListener('close', closed);
      forceCloseDatabase(database);
    });
    expect(await store.get('a')).toBe('1');
    expect(onErased).not.toHaveBeenCalled();
  });
});

describe('MMKV', () => {
  afterEach(() => jest.restoreAllMocks());

  test('fails a write that the library only claims to have made', async () => {
    const store = openMmkv(testId());
    jest.spyOn(global, 'setStringMMKV').mockReturnValue(true);
    await expect(store.write([['a', '1']])).rejects.toThrow('Could not write a');
  });

  test('lists and clears its own keys only, beside the indexes that iOS always writes', async () => {
    const store = openMmkv(testId());
    const listKeys = global.getAllKeysMMKV;
    jest
      .spyOn(global, 'getAllKeysMMKV')
      .mockImplementation((id) => [...listKeys(id), 'stringIndex', 'boolIndex']);
    await store.write([['a', '1']]);
    expect(await store.keys()).toEqual(['a']);
    await store.clear();
    expect(await store.keys()).toEqual([]);
  });

  test('writes over the page that clearing leaves behind', async () => {
    const store = openMmkv(testId());
    const clears = jest.spyOn(global, 'clearMMKV').mock;
    const writes = jest.spyOn(global, 'setStringMMKV').mock;
    await store.clear();
    expect(writes.calls[0][1].length).toBeGreaterThan(16 * 1024);
    expect(writes.invocationCallOrder[0]).toBeGreaterThan(clears.invocationCallOrder[0]);
    expect(writes.invocationCallOrder[0]).toBeLessThan(clears.invocationCallOrder.at(-1));
  });
});
