/**
 * expo-sqlite binds a whole number as a 64-bit INTEGER and reads one back as a number, so row IDs
 * are exact up to 2^53. It runs every call off the JavaScript thread.
 */

import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseProvider } from '../ports/Database';
import { createAndroidDatabase } from './createAndroidDatabase';
import { throwDatabaseError } from './nativeErrors';
import { toFileUri } from './toFileUri';

export function createAndroidDatabaseProvider(directoryPath: string): DatabaseProvider {
  return {
    // Without `useNewConnection`, the reader and the writer would share one connection.
    openDatabase: (name, role) =>
      openDatabaseAsync(`${name}.db`, { useNewConnection: true }, directoryPath)
        .then((connection) => createAndroidDatabase(connection, role))
        .catch(throwDatabaseError),

    async deleteDatabase(name) {
      // `deleteDatabaseAsync` also deletes the WAL files, but rejects if the database is missing.
      if (new File(toFileUri(`${directoryPath}/${name}.db`)).exists) {
        await deleteDatabaseAsync(`${name}.db`, directoryPath).catch(throwDatabaseError);
      }
    },
  };
}
