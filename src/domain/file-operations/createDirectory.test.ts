import { readdirSync } from 'node:fs';
import { ValiError } from 'valibot';

import { createTestStorage } from '../../../test/support/createTestStorage';
import { createDirectory } from './createDirectory';

test('a directory is created under its trimmed name', async () => {
  const { services, internalPath } = createTestStorage();

  await createDirectory(services.fileSystem, internalPath, '  Taxes #1 [100%] ');

  expect(readdirSync(internalPath)).toEqual(['Taxes #1 [100%]']);
});

test('a name that is taken in another case is refused', async () => {
  const { services, internalPath } = createTestStorage({ 'Taxes/a.txt': '' });

  await expect(createDirectory(services.fileSystem, internalPath, 'TAXES')).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test.each([' ', '.', '..', '../a', 'a/b', 'a:b', 'a\nb', 'a.', '語'.repeat(86)])(
  'the name %j is invalid',
  async (name) => {
    const { services, internalPath } = createTestStorage();

    await expect(createDirectory(services.fileSystem, internalPath, name)).rejects.toThrow(
      ValiError,
    );
  },
);
