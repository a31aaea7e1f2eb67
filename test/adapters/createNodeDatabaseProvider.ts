import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Database, DatabaseName, DatabaseProvider } from '../../src/ports/Database';
import { openNodeDatabase } from './openNodeDatabase';
import { createWorkerPort } from './workerPort';

export interface NodeDatabaseOptions {
  /** The user's data is stored beside this file. */
  readonly indexPath: string;
  /** Runs the index's writer on its own thread, as on the phone. Starting one takes about 0.1 s. */
  readonly hasWriterThread?: boolean;
}

export function createNodeDatabaseProvider({
  indexPath,
  hasWriterThread = false,
}: NodeDatabaseOptions): DatabaseProvider {
  const paths: Record<DatabaseName, string> = {
    index: indexPath,
    'user-data': join(dirname(indexPath), 'user-data.db'),
  };

  return {
    async openDatabase(name, role) {
      await mkdir(dirname(indexPath), { recursive: true });
      const isThreaded = hasWriterThread && name === 'index' && role === 'writer';
      return isThreaded ? openWorkerDatabase(paths[name]) : openNodeDatabase(paths[name], role);
    },

    async deleteDatabase(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(paths[name] + suffix, { force: true });
      }
    },
  };
}

function openWorkerDatabase(path: string): Database {
  const { port, terminateWorker } = createWorkerPort(join(__dirname, 'databaseWorker.ts'), path);
  const database = port as Database;
  return {
    executeScript: (sql) => database.executeScript(sql),
    runStatement: (sql, parameters) => database.runStatement(sql, parameters),
    queryRows: (sql, parameters) => database.queryRows(sql, parameters),
    close: () => database.close().finally(terminateWorker),
  };
}
