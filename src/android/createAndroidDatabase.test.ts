import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { ConnectionRole } from '../ports/Database';
import { createAndroidDatabase } from './createAndroidDatabase';

const FAILING_SQL = 'SELECT abs(-1 << 63)';

/** Like expo-sqlite's, each call of the connection lasts for more than one task. */
function createRecordedDatabase(role: ConnectionRole = 'reader') {
  const events: string[] = [];
  const statementEvents: string[] = [];

  async function recordCall(name: string): Promise<never[]> {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push(`end ${name}`);
    return [];
  }

  function prepareAsync(sql: string): Promise<SQLiteStatement> {
    statementEvents.push(`prepare ${sql}`);
    const statement = {
      executeAsync: () =>
        sql === FAILING_SQL
          ? Promise.reject(new Error('integer overflow'))
          : Promise.resolve({ getAllAsync: () => recordCall(sql) }),
      finalizeAsync: () => Promise.resolve(statementEvents.push(`finalize ${sql}`)),
    };
    return Promise.resolve(statement as unknown as SQLiteStatement);
  }

  const connection: Partial<SQLiteDatabase> = {
    prepareAsync,
    execAsync: () => Promise.reject(new Error('database or disk is full')),
    async closeAsync() {
      await recordCall('close');
    },
  };
  return {
    database: createAndroidDatabase(connection as SQLiteDatabase, role),
    events,
    statementEvents,
  };
}

test('a query starts after the previous one has ended', async () => {
  const { database, events } = createRecordedDatabase();

  await Promise.all([database.queryRows('SELECT 1'), database.queryRows('SELECT 2')]);

  expect(events).toEqual(['start SELECT 1', 'end SELECT 1', 'start SELECT 2', 'end SELECT 2']);
});

test('closing waits for a running query', async () => {
  const { database, events } = createRecordedDatabase();

  await Promise.all([database.queryRows('SELECT 1'), database.close()]);

  expect(events).toEqual(['start SELECT 1', 'end SELECT 1', 'start close', 'end close']);
});

test('a native rejection becomes a DatabaseError', async () => {
  const { database } = createRecordedDatabase();

  await expect(database.executeScript('COMMIT')).rejects.toMatchObject({
    name: 'DatabaseError',
    code: 'disk-full',
  });
});

test('the reader prepares a repeated statement once', async () => {
  const { database, statementEvents } = createRecordedDatabase('reader');

  await Promise.all([database.queryRows('SELECT ?', [1]), database.queryRows('SELECT ?', [2])]);

  expect(statementEvents).toEqual(['prepare SELECT ?']);
});

test('the reader finalizes its least recently used statement first', async () => {
  const { database, statementEvents } = createRecordedDatabase('reader');
  const values = [0, 1, 0, ...Array.from({ length: 100 }, (_value, index) => index + 2)];

  await Promise.all(values.map((value) => database.runStatement(`SELECT ${value}`)));

  expect(statementEvents.find((event) => event.startsWith('finalize'))).toBe('finalize SELECT 1');
});

test('the writer finalizes each statement at once', async () => {
  const { database, statementEvents } = createRecordedDatabase('writer');

  await database.queryRows('SELECT 1');

  expect(statementEvents).toEqual(['prepare SELECT 1', 'finalize SELECT 1']);
});

test('a statement that fails is finalized', async () => {
  const { database, statementEvents } = createRecordedDatabase('reader');

  await expect(database.queryRows(FAILING_SQL)).rejects.toThrow('integer overflow');

  expect(statementEvents).toContain(`finalize ${FAILING_SQL}`);
});
