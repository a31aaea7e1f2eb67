/**
 * expo-sqlite binds a whole number as a 64-bit INTEGER and reads one back as a number, so row IDs
 * are exact up to 2^53. It runs every call off the JavaScript thread.
 */

import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import {
  DatabaseError,
  type Database,
  type DatabaseProvider,
  type SqlValue,
} from '../ports/Database';
import { getDatabaseErrorCode } from './nativeErrors';
import { toFileUri } from './toFileUri';

export function createAndroidDatabaseProvider(directoryPath: string): DatabaseProvider {
  return {
    // Without `useNewConnection`, the reader and the writer would share one connection.
    openDatabase: (name) =>
      openDatabaseAsync(`${name}.db`, { useNewConnection: true }, directoryPath)
        .then(wrapConnection)
        .catch(throwDatabaseError),

    async deleteDatabase(name) {
      // `deleteDatabaseAsync` also deletes the WAL files, but rejects if the database is missing.
      if (new File(toFileUri(`${directoryPath}/${name}.db`)).exists) {
        await deleteDatabaseAsync(`${name}.db`, directoryPath).catch(throwDatabaseError);
      }
    },
  };
}

function wrapConnection(connection: SQLiteDatabase): Database {
  let isOpen = true;

  return {
    executeScript: (sql) => connection.execAsync(sql).catch(throwDatabaseError),

    async runStatement(sql, parameters = []) {
      const result = await connection.runAsync(sql, [...parameters]).catch(throwDatabaseError);
      return { changeCount: result.changes, lastInsertRowId: result.lastInsertRowId };
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, [...parameters]).catch(throwDatabaseError),

    interrupt() {
      // `interruptSync` throws once the connection has started to close.
      if (isOpen) {
        connection.interruptSync();
      }
    },

    close() {
      isOpen = false;
      return connection.closeAsync().catch(throwDatabaseError);
    },
  };
}

function throwDatabaseError(error: unknown): never {
  throw new DatabaseError(getDatabaseErrorCode(error), error);
}
