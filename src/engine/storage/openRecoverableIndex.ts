/**
 * Replaces a corrupt index with an empty one, whether opening it or a later call finds the damage.
 * That later call rejects; the calls after it wait for the new database.
 */

import { createStore } from 'zustand/vanilla';

import type { WriteQueue } from '../../database/createWriteQueue';
import { isCorruptionError } from '../../database/isCorruptionError';
import type { Database, DatabaseProvider } from '../../ports/Database';
import type { ReadonlyStore } from '../ReadonlyStore';
import { openIndexDatabase, type IndexDatabase } from './openIndexDatabase';

export interface RecoverableIndex {
  readonly resetCountStore: ReadonlyStore<number>;
  readonly getDatabase: () => Promise<IndexDatabase>;
  /** The results stay bound to the current database, and reject every call after a reset. */
  readonly getWriteQueue: () => WriteQueue;
  readonly getReader: () => Database;
  readonly close: () => Promise<void>;
}

export async function openRecoverableIndex(
  databaseProvider: DatabaseProvider,
): Promise<RecoverableIndex> {
  const resetCountStore = createStore(() => 0);
  let currentDatabase = openDatabase();

  function openDatabase(): Promise<IndexDatabase> {
    const resetCount = resetCountStore.getState();
    return openIndexDatabase(databaseProvider, () => {
      // Several calls can report the same damage.
      if (resetCountStore.getState() === resetCount) {
        resetDatabase(closeDatabase());
      }
    });
  }

  function closeDatabase(): Promise<void> {
    return currentDatabase.then((database) => database.close());
  }

  function resetDatabase(closing: Promise<void>): void {
    currentDatabase = closing
      .then(() => databaseProvider.deleteDatabase('index'))
      .then(openDatabase);
    resetCountStore.setState((resetCount) => resetCount + 1);
  }

  function getWriteQueue(): WriteQueue {
    const database = currentDatabase;
    return {
      runExclusive: async (task) => (await database).writeQueue.runExclusive(task),
      runTransaction: async (task) => (await database).writeQueue.runTransaction(task),
    };
  }

  function getReader(): Database {
    const database = currentDatabase;
    return {
      executeScript: async (sql) => (await database).reader.executeScript(sql),
      runStatement: async (...args) => (await database).reader.runStatement(...args),
      queryRows: async (...args) => (await database).reader.queryRows(...args),
      close: async () => (await database).reader.close(),
    };
  }

  try {
    await currentDatabase;
  } catch (error) {
    if (!isCorruptionError(error)) {
      throw error;
    }
    resetDatabase(Promise.resolve());
    await currentDatabase;
  }
  return {
    resetCountStore,
    getDatabase: () => currentDatabase,
    getWriteQueue,
    getReader,
    close: closeDatabase,
  };
}
