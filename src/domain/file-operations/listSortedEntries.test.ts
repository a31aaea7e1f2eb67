import { symlinkSync } from 'node:fs';

import { createTestStorage, type TestStorage } from '../../../test/support/createTestStorage';
import { listSortedEntries } from './listSortedEntries';

async function listNames({ services, internalPath }: TestStorage): Promise<string[]> {
  const entries = await listSortedEntries(services.fileSystem, internalPath);
  return entries.map((entry) => entry.name);
}

test('directories come before files, and hidden entries last among each', async () => {
  const storage = createTestStorage({ '.nomedia': '', 'a.txt': '', '.cache/x': '', 'Zoo/x': '' });

  expect(await listNames(storage)).toEqual(['Zoo', '.cache', 'a.txt', '.nomedia']);
});

test('names are in natural order, whatever their case and accents', async () => {
  const storage = createTestStorage({ Zebra: '', ch10: '', Ch2: '', Éclair: '', apple: '' });

  expect(await listNames(storage)).toEqual(['apple', 'Ch2', 'ch10', 'Éclair', 'Zebra']);
});

test('a directory that is sorted in several steps is in natural order too', async () => {
  const expectedNames = Array.from({ length: 1001 }, (_, fileIndex) => `photo ${fileIndex}`);
  const storage = createTestStorage(Object.fromEntries(expectedNames.map((name) => [name, ''])));

  expect(await listNames(storage)).toEqual(expectedNames);
});

test('a symbolic link is omitted', async () => {
  const storage = createTestStorage({ 'a.txt': '' });
  symlinkSync(storage.resolvePath('a.txt'), storage.resolvePath('link.txt'));

  expect(await listNames(storage)).toEqual(['a.txt']);
});
