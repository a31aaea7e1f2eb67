/**
 * Invariant: a connection runs one call at a time, in the order of the calls.
 *
 * expo-sqlite steps a query in several round trips on a thread pool. A query that started meanwhile
 * would share its snapshot, and miss what the writer has committed since. Closing would also
 * finalize a statement that is still in use.
 */

import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { createStatementCache } from '../database/createStatementCache';
import { createTaskQueue } from '../database/createTaskQueue';
import type { ConnectionRole, Database, SqlValue } from '../ports/Database';
import { throwDatabaseError } from './nativeErrors';

export function createAndroidDatabase(connection: SQLiteDatabase, role: ConnectionRole): Database {
  const runTask = createTaskQueue();
  const statementCache = createStatementCache<SQLiteStatement>(role);

  function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return runTask(call).catch(throwDatabaseError);
  }

  function runPrepared<Result>(
    sql: string,
    call: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    return runCall(async () => {
      const statement = statementCache.takeStatement(sql) ?? (await connection.prepareAsync(sql));
      const result = await call(statement).catch(async (error: unknown) => {
        await statement.finalizeAsync();
        throw error;
      });
      await statementCache.putStatement(sql, statement)?.finalizeAsync();
      return result;
    });
  }

  return {
    executeScript: (sql) => runCall(() => connection.execAsync(sql)),

    async runStatement(sql, parameters = []) {
      const { changes } = await runPrepared(sql, (statement) =>
        statement.executeAsync([...parameters]),
      );
      return { changeCount: changes };
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runPrepared(sql, async (statement) => {
        const cursor = await statement.executeAsync<Row>([...parameters]);
        return cursor.getAllAsync();
      }),

    // expo-sqlite finalizes the cached statements.
    close: () => runCall(() => connection.closeAsync()),
  };
}
