import type { SQLiteDatabase } from 'expo-sqlite';

import { createAndroidDatabase } from './createAndroidDatabase';

/** Like expo-sqlite's, each call of the connection lasts for more than one task. */
function createRecordedDatabase() {
  const events: string[] = [];

  async function recordCall(name: string): Promise<never[]> {
    events.push(`start ${name}`);
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push(`end ${name}`);
    return [];
  }

  const connection: Partial<SQLiteDatabase> = {
    getAllAsync: recordCall,
    execAsync: () => Promise.reject(new Error('database or disk is full')),
    async closeAsync() {
      await recordCall('close');
    },
  };
  return { database: createAndroidDatabase(connection as SQLiteDatabase), events };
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
