/** The UTC offsets are those of America/New_York, the time zone that jest.config.js sets. */

import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { openTestUserData } from '../../../test/support/openTestUserData';
import { simulateFullDisk } from '../../../test/support/simulateFullDisk';
import type { FileChange } from '../../engine/indexing/Indexer';
import { openUserData, type UserData } from '../../user-data/openUserData';
import { createViewQuota } from './createViewQuota';
import type { SubscriptionLevel } from './levelCapabilities';

interface QuotaOptions {
  readonly level?: SubscriptionLevel;
  readonly time?: string;
  readonly userData?: UserData;
}

/** Returns a quota that has shown the files `/1.txt` to `/{viewCount}.txt`. */
async function createUsedQuota(
  viewCount: number,
  { level = 'basic', time = '2030-06-10T12:00:00-04:00', userData }: QuotaOptions = {},
) {
  const device = createFakeDevice({ fixedTimeMs: Date.parse(time) });
  const changeListeners = new Set<(change: FileChange) => void>();
  const viewQuota = createViewQuota({
    clock: device.services.clock,
    getLevel: () => level,
    indexer: {
      addFileChangeListener(listener) {
        changeListeners.add(listener);
        return () => changeListeners.delete(listener);
      },
    },
    userData: userData ?? (await openTestUserData()),
  });
  for (let fileNumber = 1; fileNumber <= viewCount; fileNumber += 1) {
    await viewQuota.requestFullView(`/${fileNumber}.txt`);
  }

  return {
    viewQuota,
    setTime: (newTime: string) => device.store.setState({ fixedTimeMs: Date.parse(newTime) }),
    changeFile: (change: FileChange) => changeListeners.forEach((listener) => listener(change)),
  };
}

test.each([
  { level: 'basic', viewCount: 9, isExpectedAllowed: true },
  { level: 'basic', viewCount: 10, isExpectedAllowed: false },
  { level: 'standard', viewCount: 10, isExpectedAllowed: false },
  { level: 'premium', viewCount: 10, isExpectedAllowed: true },
] as const)(
  'after $viewCount views on $level, the next is allowed: $isExpectedAllowed',
  async ({ level, viewCount, isExpectedAllowed }) => {
    const { viewQuota } = await createUsedQuota(viewCount, { level });

    expect(await viewQuota.requestFullView('/next.txt')).toBe(isExpectedAllowed);
  },
);

test('opening a file again does not count', async () => {
  const { viewQuota } = await createUsedQuota(9);

  await viewQuota.requestFullView('/1.txt');

  expect(await viewQuota.requestFullView('/next.txt')).toBe(true);
});

test('a file viewed today still opens when the quota is used up', async () => {
  const { viewQuota } = await createUsedQuota(10);

  expect(await viewQuota.requestFullView('/1.txt')).toBe(true);
});

describe.each([
  {
    hourCount: 24,
    start: '2030-06-10T00:00-04:00',
    end: '2030-06-10T23:59:59.999-04:00',
    midnight: '2030-06-11T00:00-04:00',
  },
  {
    hourCount: 23,
    start: '2030-03-10T00:00-05:00',
    end: '2030-03-10T23:59:59.999-04:00',
    midnight: '2030-03-11T00:00-04:00',
  },
  {
    hourCount: 25,
    start: '2030-11-03T00:00-04:00',
    end: '2030-11-03T23:59:59.999-05:00',
    midnight: '2030-11-04T00:00-05:00',
  },
])('on a local day of $hourCount hours', ({ start, end, midnight }) => {
  test('the usage lasts until the last millisecond', async () => {
    const { viewQuota, setTime } = await createUsedQuota(10, { time: start });

    setTime(end);

    expect(await viewQuota.requestFullView('/next.txt')).toBe(false);
  });

  test('the usage resets at midnight', async () => {
    const { viewQuota, setTime } = await createUsedQuota(10, { time: end });

    setTime(midnight);

    expect(await viewQuota.requestFullView('/next.txt')).toBe(true);
  });
});

test('setting the clock back does not reset the usage', async () => {
  const { viewQuota, setTime } = await createUsedQuota(10, { time: '2030-06-10T12:00-04:00' });

  setTime('2030-06-09T12:00-04:00');

  expect(await viewQuota.requestFullView('/next.txt')).toBe(false);
});

test('after the clock is set back by a year, the usage resets at the next midnight', async () => {
  const { viewQuota, setTime } = await createUsedQuota(10, { time: '2031-06-10T12:00-04:00' });
  setTime('2030-06-10T12:00-04:00');
  await viewQuota.requestFullView('/next.txt');

  setTime('2030-06-11T00:00-04:00');

  expect(await viewQuota.requestFullView('/next.txt')).toBe(true);
});

test('a viewed file is the same file after a move', async () => {
  const { viewQuota, changeFile } = await createUsedQuota(10);

  changeFile({ kind: 'moved', sourcePath: '/1.txt', targetPath: '/Archive/1.txt' });

  expect(await viewQuota.requestFullView('/Archive/1.txt')).toBe(true);
});

test.each(['moved', 'copied'] as const)(
  'a file %s over a viewed file is a different file',
  async (kind) => {
    const { viewQuota, changeFile } = await createUsedQuota(10);

    changeFile({ kind, sourcePath: '/Archive/1.txt', targetPath: '/1.txt' });

    expect(await viewQuota.requestFullView('/1.txt')).toBe(false);
  },
);

test('deleting a viewed file does not refund its view', async () => {
  const { viewQuota, changeFile } = await createUsedQuota(10);

  changeFile({ kind: 'deleted', path: '/1.txt' });

  expect(await viewQuota.requestFullView('/next.txt')).toBe(false);
});

test('the usage survives a restart', async () => {
  const storage = createTestStorage();
  const userData = await openUserData(storage.services.databaseProvider);
  await createUsedQuota(10, { userData });
  await userData.close();

  const { viewQuota } = await createUsedQuota(0, { userData: await openTestUserData(storage) });

  expect(await viewQuota.requestFullView('/next.txt')).toBe(false);
});

test('on a full disk, views are allowed up to the quota', async () => {
  const { viewQuota } = await createUsedQuota(9, {
    userData: simulateFullDisk(await openTestUserData()),
  });

  expect(await viewQuota.requestFullView('/10.txt')).toBe(true);
  expect(await viewQuota.requestFullView('/11.txt')).toBe(false);
});
