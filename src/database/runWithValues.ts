import type { Database, SqlValue } from '../ports/Database';

// The phone converts a statement's parameters on the JavaScript thread, in one uninterrupted step.
const MAX_PARAMETER_COUNT = 4_000;
const MAX_TEXT_LENGTH = 1_200_000;

type Row = readonly SqlValue[];

/**
 * Runs a statement over `rows` in few round trips. `createSql` receives a clause such as
 * `VALUES (?,?),(?,?)`, whose columns SQLite names `column1`, `column2` and so on.
 */
export async function runWithValues(
  database: Database,
  createSql: (valuesClause: string) => string,
  rows: readonly Row[],
): Promise<void> {
  const rowPlaceholder = `(${rows[0]?.map(() => '?').join() ?? ''})`;
  for (const batch of splitRows(rows)) {
    const valuesClause = `VALUES ${batch.map(() => rowPlaceholder).join()}`;
    await database.runStatement(createSql(valuesClause), batch.flat());
  }
}

function* splitRows(rows: readonly Row[]): Generator<Row[]> {
  let batch: Row[] = [];
  let textLength = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of row) {
      textLength += typeof value === 'string' ? value.length : 0;
    }
    if (textLength >= MAX_TEXT_LENGTH || batch.length * row.length >= MAX_PARAMETER_COUNT) {
      yield batch;
      batch = [];
      textLength = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
