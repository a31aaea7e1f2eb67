import { createStore } from 'zustand/vanilla';

import { createFakeCrashReporter } from '../../../test/fakes/createFakeCrashReporter';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { openTestUserData } from '../../../test/support/openTestUserData';
import type { IndexJobState } from '../../engine/indexing/IndexJob';
import type { SubscriptionLevel } from '../subscription/levelCapabilities';
import { createCrashReporting } from './createCrashReporting';

const PATH = '/storage/emulated/0/Documents/Diagnosis.txt';
const QUERY = 'biopsy';
const FILE_TEXT = 'The tumour is benign';
const PRIVATE_PATTERN = /emulated|Diagnosis|biopsy|tumour/;
const FRAME_LIKE_TEXT = `query=${QUERY}\n    at ${FILE_TEXT} (${PATH}:3:14)`;

/** Overwrites `properties` after the stack has been computed. */
function modifyError(error: Error, properties: Partial<Error>): Error {
  return Object.assign(error, { stack: error.stack }, properties);
}

const PRIVATE_ERRORS = [
  { source: 'a message', error: new Error(`path=${PATH}, query=${QUERY}, text=${FILE_TEXT}`) },
  { source: 'a multi-line message that looks like frames', error: new Error(FRAME_LIKE_TEXT) },
  { source: 'a cause', error: new Error('Search failed', { cause: new Error(FRAME_LIKE_TEXT) }) },
  { source: 'a property', error: Object.assign(new Error('Read failed'), { path: PATH }) },
  { source: 'a name', error: modifyError(new Error('Search failed'), { name: QUERY }) },
  { source: 'a replaced message', error: modifyError(new Error(FRAME_LIKE_TEXT), { message: '' }) },
  {
    source: 'a cause appended to the stack',
    error: modifyError(new Error('Failed'), {
      stack: `Error: Failed\n    at search (bundle:1:2)\nCaused by: ${FRAME_LIKE_TEXT}`,
    }),
  },
  { source: 'a thrown string', error: FRAME_LIKE_TEXT },
  { source: 'a thrown object', error: { name: QUERY, message: '', stack: FRAME_LIKE_TEXT } },
];

async function launchCrashReporting(storage = createTestStorage()) {
  const crashReporter = createFakeCrashReporter();
  const jobStore = createStore<{ state: IndexJobState }>(() => ({ state: 'idle' }));
  const subscriptionStore = createStore<{ level: SubscriptionLevel }>(() => ({ level: 'basic' }));
  const userData = await openTestUserData(storage);
  const options = { crashReporter, jobStore, subscriptionStore, userData };
  return { ...options, crashReporting: createCrashReporting(options) };
}

test.each(PRIVATE_ERRORS)(
  'private text in $source does not reach the reporter',
  async ({ error }) => {
    const { crashReporter, crashReporting } = await launchCrashReporting();
    await crashReporting.setOptIn(true);

    crashReporting.recordError(error);
    crashReporter.simulateUnhandledRejection(error);

    expect(crashReporter.listReports()).toHaveLength(2);
    expect(JSON.stringify(crashReporter.calls)).not.toMatch(PRIVATE_PATTERN);
  },
);

test('a report holds the type and the frames of a Hermes stack', async () => {
  const { crashReporter, crashReporting } = await launchCrashReporting();
  await crashReporting.setOptIn(true);
  const stackFrames = ['at openFile (address at index.android.bundle:1:420)', 'at map (native)'];
  const stack = [`TypeError: ${FRAME_LIKE_TEXT}`, ...stackFrames].join('\n    ');

  crashReporting.recordError(modifyError(new TypeError(FRAME_LIKE_TEXT), { stack }));

  expect(crashReporter.listReports()).toEqual([{ errorType: 'TypeError', stackFrames }]);
});

test('a fatal error is sanitized even before opt-in, because the native crash is stored', async () => {
  const { crashReporter } = await launchCrashReporting();

  const nativeCrash = crashReporter.simulateFatalError(new RangeError(FRAME_LIKE_TEXT));

  expect(nativeCrash).toMatchObject({ errorType: 'RangeError' });
  expect(JSON.stringify(nativeCrash)).not.toMatch(PRIVATE_PATTERN);
});

test('before opt-in, the reporter is only told to stay off', async () => {
  const { crashReporter, crashReporting, jobStore } = await launchCrashReporting();

  jobStore.setState({ state: 'scanning' });
  crashReporting.recordError(new Error('caught'));
  crashReporter.simulateUnhandledRejection(new Error('unhandled'));

  expect(crashReporter.calls).toEqual([{ method: 'setCollectionEnabled', isEnabled: false }]);
});

test('opting in deletes the stored crashes before collection starts', async () => {
  const { crashReporter, crashReporting } = await launchCrashReporting();

  await crashReporting.setOptIn(true);

  expect(crashReporter.calls.slice(1, 3)).toEqual([
    { method: 'deleteUnsentReports' },
    { method: 'setCollectionEnabled', isEnabled: true },
  ]);
});

test('process death before the stored crashes are deleted leaves collection off', async () => {
  const storage = createTestStorage();
  const firstLaunch = await launchCrashReporting(storage);
  const unsettledCall = new Promise<void>(() => undefined);
  jest.spyOn(firstLaunch.crashReporter, 'deleteUnsentReports').mockReturnValue(unsettledCall);
  void firstLaunch.crashReporting.setOptIn(true);

  const { crashReporter } = await launchCrashReporting(storage);

  expect(crashReporter.calls).toEqual([{ method: 'setCollectionEnabled', isEnabled: false }]);
});

test('after opting out, nothing more is recorded', async () => {
  const { crashReporter, crashReporting } = await launchCrashReporting();
  await crashReporting.setOptIn(true);
  await crashReporting.setOptIn(false);

  crashReporting.recordError(new Error('caught'));

  expect(crashReporter.calls.at(-1)).toEqual({ method: 'setCollectionEnabled', isEnabled: false });
});

test('the opt-in survives a restart', async () => {
  const storage = createTestStorage();
  const firstLaunch = await launchCrashReporting(storage);
  await firstLaunch.crashReporting.setOptIn(true);

  const { crashReporter } = await launchCrashReporting(storage);

  expect(crashReporter.calls[0]).toEqual({ method: 'setCollectionEnabled', isEnabled: true });
});

test('the two attributes follow the job and the level', async () => {
  const { crashReporter, crashReporting, jobStore, subscriptionStore } =
    await launchCrashReporting();
  await crashReporting.setOptIn(true);

  subscriptionStore.setState({ level: 'premium' });
  jobStore.setState({ state: 'extracting' });

  expect(crashReporter.calls.slice(-2)).toEqual([
    { method: 'setAttribute', name: 'indexState', value: 'extracting' },
    { method: 'setAttribute', name: 'entitlementLevel', value: 'premium' },
  ]);
});
