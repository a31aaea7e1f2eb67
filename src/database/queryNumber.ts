import type { Database, SqlValue } from '../ports/Database';

/** Returns the only column of the first row. No row and NULL give 0. */
export async function queryNumber(
  database: Pick<Database, 'queryRows'>,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row = {}] = await database.queryRows<Record<string, number | null>>(sql, parameters);
  return Object.values(row)[0] ?? 0;
}
