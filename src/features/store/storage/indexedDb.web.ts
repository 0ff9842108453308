import { deleteDB, openDB, unwrap, type IDBPDatabase } from 'idb';

import { StorageErased, type Change, type KeyValueStore } from './keyValue';

const RECORDS = 'records';
const RETRIES = 50;
const RETRY_MS = 100;

type Database = IDBPDatabase<{ [RECORDS]: { key: string; value: string } }>;

async function write(database: Database, changes: Iterable<Change>): Promise<void> {
  const transaction = database.transaction(RECORDS, 'readwrite');
  // A request that fails aborts the transaction, so none needs a promise of its own.
  const store = unwrap(transaction).objectStore(RECORDS);
  try {
    for (const [key, value] of changes) {
      if (value === null) store.delete(key);
      else store.put(value, key);
    }
    // Without this the commit waits for a reply to the page, and a reload would drop it.
    transaction.commit();
  } catch {
    transaction.abort();
  }
  await transaction.done;
}

/** Fails if the connection is lost. A transaction with no request would never reach the browser. */
async function ping(database: Database): Promise<void> {
  const { store, done } = database.transaction(RECORDS);
  await Promise.all([store.count(''), done]);
}

/**
 * Chromium keeps cleared text in its files until it compacts them, and it compacts when a database
 * is deleted. The first deletion moves its log into a table, the second rewrites the table without
 * the text, and the third removes the old table.
 */
async function deleteWithoutTrace(name: string): Promise<void> {
  const spare = `${name}-spare`;
  for (const each of [spare, name, spare]) {
    (await openDB(each)).close();
    await deleteDB(each);
  }
}

/** A database can't be opened while the browser is still clearing it. */
async function retrying<T>(task: () => Promise<T>): Promise<T> {
  for (let retry = 0; retry < RETRIES; retry++) {
    try {
      return await task();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  return task();
}

/** `onErased` hears if the browser clears the database. From then on, every call fails. */
export async function openIndexedDb(name: string, onErased?: () => void): Promise<KeyValueStore> {
  /** The connection in use, until it is lost or closed. */
  let live: Database | undefined;
  /** The last call, if it is a write that has not started. */
  let waiting: { changes: Map<Change[0], Change[1]>; written: Promise<void> } | undefined;

  async function connect(): Promise<{ database: Database; isNew: boolean }> {
    let isNew = false;
    const database: Database = await openDB(name, 1, {
      upgrade(created) {
        isNew = true;
        created.createObjectStore(RECORDS);
      },
      blocking: () => reconnect(database),
      terminated: () => reconnect(database),
    });
    live = database;
    return { database, isNew };
  }

  /** A browser may also drop a connection and keep the data. */
  function reconnect(lost: Database): void {
    if (lost !== live) return;
    live = undefined;
    lost.close();
    connection = retrying(connect).then(({ database, isNew }) => {
      if (!isNew) return database;
      database.close();
      onErased?.();
      throw new StorageErased();
    });
    connection.catch(() => undefined);
  }

  async function using<T>(task: (database: Database) => Promise<T>): Promise<T> {
    waiting = undefined;
    const database = await connection;
    return task(database).catch(async (error: unknown) => {
      // Clearing aborts the calls under way before it tells the page, so find out which this was.
      await ping(database).catch(() => reconnect(database));
      await connection;
      throw error;
    });
  }

  /** A reload drops the transactions that are still queued, so writes in a row share one. */
  function writeTogether(changes: readonly Change[]): Promise<void> {
    const all = waiting?.changes ?? new Map<Change[0], Change[1]>();
    for (const [key, value] of changes) all.set(key, value);
    const start = (database: Database): Promise<void> => {
      waiting = undefined;
      return write(database, all);
    };
    waiting ??= { changes: all, written: using(start) };
    return waiting.written;
  }

  let connection = connect().then(({ database }) => database);
  await connection;
  return {
    get: (key) => using((database) => database.get(RECORDS, key)),
    keys: () => using((database) => database.getAllKeys(RECORDS)),
    write: writeTogether,
    async clear() {
      waiting = undefined;
      const before = connection;
      const cleared = before.then(async (database) => {
        await database.clear(RECORDS);
        live = undefined;
        database.close();
        // The records are gone, so a failure here must not be reported as if they were not.
        await deleteWithoutTrace(name).catch(() => undefined);
      });
      connection = Promise.allSettled([cleared]).then(async () => {
        (await before).close();
        return (await connect()).database;
      });
      await Promise.all([cleared, connection]);
    },
  };
}
