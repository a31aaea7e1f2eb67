import { openNodeDatabase } from '../../test/adapters/openNodeDatabase';
import { createWriteQueue } from './createWriteQueue';

async function createFixture() {
  const database = await openNodeDatabase(':memory:');
  await database.executeScript('CREATE TABLE items (value INTEGER)');
  return {
    writeQueue: createWriteQueue(database),
    listRows: () => database.queryRows('SELECT value FROM items'),
  };
}

test('a transaction whose task rejects is rolled back', async () => {
  const { writeQueue, listRows } = await createFixture();

  const transaction = writeQueue.runTransaction(async (database) => {
    await database.runStatement('INSERT INTO items VALUES (1)');
    throw new Error('task failed');
  });

  await expect(transaction).rejects.toThrow('task failed');
  expect(await listRows()).toEqual([]);
});

test('a task queued during a failing transaction is not rolled back with it', async () => {
  const { writeQueue, listRows } = await createFixture();

  await Promise.allSettled([
    writeQueue.runTransaction((database) => database.runStatement('INSERT INTO absent VALUES (1)')),
    writeQueue.runExclusive((database) => database.runStatement('INSERT INTO items VALUES (2)')),
  ]);

  expect(await listRows()).toEqual([{ value: 2 }]);
});
