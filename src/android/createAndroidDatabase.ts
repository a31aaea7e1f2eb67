/**
 * Invariant: a connection runs one call at a time, in the order of the calls.
 *
 * expo-sqlite steps a query in several round trips on a thread pool. A query that started meanwhile
 * would share its snapshot, and miss what the writer has committed since. Closing would also
 * finalize a statement that is still in use.
 */

import type { SQLiteDatabase } from 'expo-sqlite';

import { createTaskQueue } from '../database/createTaskQueue';
import type { Database, SqlValue } from '../ports/Database';
import { throwDatabaseError } from './nativeErrors';

export function createAndroidDatabase(connection: SQLiteDatabase): Database {
  const runTask = createTaskQueue();

  function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return runTask(call).catch(throwDatabaseError);
  }

  return {
    executeScript: (sql) => runCall(() => connection.execAsync(sql)),

    async runStatement(sql, parameters = []) {
      const { changes } = await runCall(() => connection.runAsync(sql, [...parameters]));
      return { changeCount: changes };
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runCall(() => connection.getAllAsync<Row>(sql, [...parameters])),

    close: () => runCall(() => connection.closeAsync()),
  };
}
