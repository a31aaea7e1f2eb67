import Sqlite from 'better-sqlite3';

import { createStatementCache } from '../../src/database/createStatementCache';
import {
  DatabaseError,
  type ConnectionRole,
  type Database,
  type DatabaseErrorCode,
  type SqlValue,
} from '../../src/ports/Database';

/** Opens a connection that runs its statements on the calling thread. */
export async function openNodeDatabase(
  path: string,
  role: ConnectionRole = 'writer',
): Promise<Database> {
  const connection = await callSqlite(() => new Sqlite(path, { timeout: 0 }));
  // better-sqlite3 turns foreign keys on by default, and expo-sqlite does not.
  connection.pragma('foreign_keys = OFF');
  const statementCache = createStatementCache<Sqlite.Statement>(role);

  /** The garbage collector finalizes an evicted statement. */
  function prepareStatement(sql: string): Sqlite.Statement {
    const statement = statementCache.takeStatement(sql) ?? connection.prepare(sql);
    statementCache.putStatement(sql, statement);
    return statement;
  }

  return {
    executeScript: (sql) =>
      callSqlite(() => {
        connection.exec(sql);
      }),
    runStatement: (sql, parameters = []) =>
      callSqlite(() => {
        const { changes } = prepareStatement(sql).run(parameters.map(bindValue));
        return { changeCount: changes };
      }),
    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      callSqlite(() => prepareStatement(sql).all(parameters.map(bindValue)) as Row[]),
    close: () =>
      callSqlite(() => {
        connection.close();
      }),
  };
}

/** better-sqlite3 binds every number as REAL, and only a bigint as INTEGER. */
function bindValue(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

function callSqlite<Result>(call: () => Result): Promise<Result> {
  try {
    return Promise.resolve(call());
  } catch (error) {
    return Promise.reject(new DatabaseError(getErrorCode(error), error));
  }
}

function getErrorCode(error: unknown): DatabaseErrorCode {
  const { code = '' } = error as { code?: string };
  if (code === 'SQLITE_FULL') {
    return 'disk-full';
  }
  return code === 'SQLITE_NOTADB' || code.startsWith('SQLITE_CORRUPT') ? 'corrupt' : 'other';
}
