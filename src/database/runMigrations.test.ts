import { openNodeDatabase } from '../../test/adapters/openNodeDatabase';
import { createWriteQueue } from './createWriteQueue';
import { runMigrations, UnsupportedSchemaError } from './runMigrations';

const FIRST_MIGRATION = 'CREATE TABLE items (value INTEGER); INSERT INTO items VALUES (1)';

async function createMigratedDatabase() {
  const database = await openNodeDatabase(':memory:');
  const writeQueue = createWriteQueue(database);
  await runMigrations(writeQueue, [FIRST_MIGRATION]);
  return { database, writeQueue };
}

test('only the migrations past user_version run', async () => {
  const { database, writeQueue } = await createMigratedDatabase();

  await runMigrations(writeQueue, [FIRST_MIGRATION, 'INSERT INTO items VALUES (2)']);

  expect(await database.queryRows('SELECT value FROM items')).toEqual([{ value: 1 }, { value: 2 }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const { database, writeQueue } = await createMigratedDatabase();

  const migration = runMigrations(writeQueue, [FIRST_MIGRATION, 'DELETE FROM items; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.queryRows('SELECT value FROM items')).toEqual([{ value: 1 }]);
});

test('a database from a newer version is rejected', async () => {
  const { writeQueue } = await createMigratedDatabase();

  await expect(runMigrations(writeQueue, [])).rejects.toThrow(UnsupportedSchemaError);
});
