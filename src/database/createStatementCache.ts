import type { ConnectionRole } from '../ports/Database';

/**
 * Every search runs the same few statements. The writer keeps none, because a statement holds on to
 * the text that was last bound to it.
 */
const CAPACITY_BY_ROLE: Record<ConnectionRole, number> = { reader: 48, writer: 0 };

/** Holds a connection's prepared statements between their runs. */
interface StatementCache<Statement> {
  /** Removes the statement for `sql`, and returns it. */
  takeStatement(sql: string): Statement | undefined;
  /** Returns the least recently used statement if the cache is full. The caller finalizes it. */
  putStatement(sql: string, statement: Statement): Statement | undefined;
}

export function createStatementCache<Statement>(role: ConnectionRole): StatementCache<Statement> {
  const statementsBySql = new Map<string, Statement>();

  function takeStatement(sql: string): Statement | undefined {
    const statement = statementsBySql.get(sql);
    statementsBySql.delete(sql);
    return statement;
  }

  return {
    takeStatement,
    putStatement(sql, statement) {
      const [oldestSql = sql] = statementsBySql.set(sql, statement).keys();
      return statementsBySql.size > CAPACITY_BY_ROLE[role] ? takeStatement(oldestSql) : undefined;
    },
  };
}
