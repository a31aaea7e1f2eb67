import { screen, userEvent } from '@testing-library/react-native';

import { findResult, openTab, pressButton, searchFor } from '../support/appSteps';
import { launchApp } from '../support/launchApp';

async function searchAndClearHistory(): Promise<void> {
  await launchApp({ files: { 'lease.txt': 'The deposit is due.' } });
  await searchFor('deposit');
  await findResult('lease.txt');
  await openTab('Settings');
  await pressButton('Privacy');
  await pressButton('Clear search history');
  await screen.findByText('Search history cleared');
  await pressButton('Back');
  await openTab('History');
}

test('the Privacy screen opens before storage access is granted', async () => {
  await launchApp({
    isFirstLaunch: true,
    device: { isAccessGranted: false, grantsAccessOnRequest: false },
  });
  await pressButton('Grant access');

  await pressButton('How your files stay private');

  expect(
    await screen.findByRole('button', { name: /^Access to all files.*Off/ }),
  ).toBeOnTheScreen();
});

test('errors are reported only after the user turns on crash reports', async () => {
  const { crashReporter } = (await launchApp()).phone;
  crashReporter.simulateUnhandledRejection(new RangeError('before opt-in'));

  await openTab('Settings');
  await userEvent.press(
    await screen.findByRole('switch', { name: /^Send crash reports/, checked: false }),
  );
  await screen.findByRole('switch', { name: /^Send crash reports/, checked: true });
  crashReporter.simulateUnhandledRejection(new TypeError('after opt-in'));

  expect(crashReporter.listReports()).toMatchObject([{ errorType: 'TypeError' }]);
});

test('in a build without Firebase, Settings says that reports are unavailable', async () => {
  await launchApp({ isCrashReporterAvailable: false });

  await openTab('Settings');

  expect(await screen.findByText(/^Unavailable in this version/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /crash reports/i })).toBeNull();
});

test('Clear search history empties the History tab', async () => {
  await searchAndClearHistory();

  expect(screen.queryByText('deposit')).toBeNull();
});

test('clearing the search history can be undone', async () => {
  await searchAndClearHistory();

  await pressButton('Undo');

  expect(await screen.findByText('deposit')).toBeOnTheScreen();
});
