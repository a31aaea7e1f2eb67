import { screen } from '@testing-library/react-native';
import { dirname, join } from 'node:path';

import { UnsupportedSchemaError } from '../../src/database/runMigrations';
import { DatabaseError } from '../../src/ports/Database';
import { pressButton } from '../support/appSteps';
import { addCleanup } from '../support/cleanup';
import { launchApp } from '../support/launchApp';

/** The first attempt to open a database rejects with `error`. */
async function failFirstLaunch(error: Error): Promise<void> {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  addCleanup(() => consoleError.mockRestore());
  await launchApp({
    overrideServices({ databaseProvider }) {
      jest.spyOn(databaseProvider, 'openDatabase').mockRejectedValueOnce(error);
      return { databaseProvider };
    },
  });
}

test.each([
  { error: new DatabaseError('disk-full', null), expectedTitle: 'Your phone is out of space' },
  { error: new DatabaseError('other', null), expectedTitle: 'The app couldn’t start' },
  { error: new UnsupportedSchemaError(2, 1), expectedTitle: 'Update the app' },
])('a failed launch names its cause: $expectedTitle', async ({ error, expectedTitle }) => {
  await failFirstLaunch(error);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('Restart launches the app again', async () => {
  await failFirstLaunch(new Error('Native call failed'));

  await pressButton('Restart');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('after the settings are lost, the app asks for them again', async () => {
  const { storage, relaunchApp } = await launchApp({ files: { 'a.txt': 'apple' } });
  const userDataPath = join(dirname(storage.indexPath), 'user-data.db');

  await relaunchApp(() => storage.writeFile(userDataPath, 'not a database'.repeat(100)));

  expect(screen.getByText('Choose what to search')).toBeOnTheScreen();
});
