import { setImmediate } from 'node:timers/promises';

import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { createStorageAccess } from './createStorageAccess';

test('access that is missing at launch is not a denial', async () => {
  const device = createFakeDevice({ isAccessGranted: false });

  const storageAccess = await createStorageAccess(device.services);

  expect(storageAccess.store.getState()).toEqual({ isGranted: false, isDenied: false });
});

test('returning from the settings page without access is a denial', async () => {
  const device = createFakeDevice({ isAccessGranted: false, grantsAccessOnRequest: false });
  const storageAccess = await createStorageAccess(device.services);

  await storageAccess.requestAccess();
  await setImmediate();

  expect(storageAccess.store.getState()).toEqual({ isGranted: false, isDenied: true });
});

test('access revoked in the background is noticed on return', async () => {
  const device = createFakeDevice({ isAccessGranted: true });
  const storageAccess = await createStorageAccess(device.services);

  device.store.setState({ isForeground: false, isAccessGranted: false });
  device.store.setState({ isForeground: true });
  await setImmediate();

  expect(storageAccess.store.getState().isGranted).toBe(false);
});
