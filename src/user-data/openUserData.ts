import { createWriteQueue } from '../database/createWriteQueue';
import { isCorruptionError } from '../database/isCorruptionError';
import { runMigrations } from '../database/runMigrations';
import type { DatabaseProvider } from '../ports/Database';
import {
  createPersistedRecord,
  type PersistedRecord,
  type RecordDefinition,
} from './PersistedRecord';

const USER_DATA_MIGRATIONS = [
  'CREATE TABLE records (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
];

export interface UserData {
  /** Call it once per definition: each record has one owner. */
  openRecord<Value>(definition: RecordDefinition<Value>): PersistedRecord<Value>;

  close(): Promise<void>;
}

/** Loads all records. A corrupt file is replaced, so that the app starts with the defaults. */
export async function openUserData(databaseProvider: DatabaseProvider): Promise<UserData> {
  try {
    return await loadUserData(databaseProvider);
  } catch (error) {
    if (!isCorruptionError(error)) {
      throw error;
    }
    await databaseProvider.deleteDatabase('user-data');
    return loadUserData(databaseProvider);
  }
}

async function loadUserData(databaseProvider: DatabaseProvider): Promise<UserData> {
  const database = await databaseProvider.openDatabase('user-data', 'writer');
  try {
    // Deleted history must not remain in the file's free pages.
    await database.executeScript('PRAGMA secure_delete = ON');
    const writeQueue = createWriteQueue(database);
    await runMigrations(writeQueue, USER_DATA_MIGRATIONS);
    const rows = await database.queryRows<{ key: string; json: string }>(
      'SELECT key, json FROM records',
    );
    const jsonByKey = new Map(rows.map(({ key, json }) => [key, json]));

    return {
      openRecord: (definition) =>
        createPersistedRecord(definition, jsonByKey.get(definition.key), writeQueue),
      close: () => writeQueue.runExclusive(() => database.close()),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
