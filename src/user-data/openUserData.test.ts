import { dirname, join } from 'node:path';

import * as v from 'valibot';

import { createTestStorage } from '../../test/support/createTestStorage';
import { openTestUserData } from '../../test/support/openTestUserData';
import type { RecordDefinition } from './PersistedRecord';

const COUNT_RECORD: RecordDefinition<number> = {
  key: 'count',
  schema: v.pipe(v.number(), v.minValue(0)),
  defaultValue: 7,
};

async function openCountRecord(storage = createTestStorage()) {
  return (await openTestUserData(storage)).openRecord(COUNT_RECORD);
}

test('a saved value is restored by the next launch', async () => {
  const storage = createTestStorage();
  await (await openCountRecord(storage)).updateValue(() => 12);

  const restoredRecord = await openCountRecord(storage);

  expect(restoredRecord.store.getState()).toBe(12);
});

test.each(['-1', '"twelve"', '{'])('the stored JSON %s falls back to the default', async (json) => {
  const storage = createTestStorage();
  await openTestUserData(storage);
  const database = await storage.services.databaseProvider.openDatabase('user-data', 'writer');
  await database.runStatement("INSERT INTO records VALUES ('count', ?)", [json]);
  await database.close();

  const record = await openCountRecord(storage);

  expect(record.store.getState()).toBe(7);
});

test('an invalid update is rejected and changes nothing', async () => {
  const record = await openCountRecord();

  await expect(record.updateValue(() => -1)).rejects.toThrow(v.ValiError);

  expect(record.store.getState()).toBe(7);
});

test('concurrent updates each apply to the result of the one before', async () => {
  const record = await openCountRecord();

  await Promise.all([1, 2].map((step) => record.updateValue((count) => count + step)));

  expect(record.store.getState()).toBe(10);
});

test('a corrupt database file opens with the defaults', async () => {
  const storage = createTestStorage();
  storage.writeFile(join(dirname(storage.indexPath), 'user-data.db'), 'not a database'.repeat(100));

  const record = await openCountRecord(storage);

  expect(record.store.getState()).toBe(7);
});
