import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from '../../test/fakes/createFakePhone';

export const FAKE_PHONE_STORAGE_KEY = 'fakePhoneOptions';

declare global {
  interface Window {
    /** For browser tests and the developer console. */
    fakePhone: FakePhone;
  }
}

/** Creates the simulated phone. Like a real one, it keeps its state when the app starts again. */
export function restoreFakePhone(): FakePhone {
  const options = JSON.parse(
    localStorage.getItem(FAKE_PHONE_STORAGE_KEY) ?? '{}',
  ) as FakePhoneOptions;
  const fakePhone = createFakePhone({ device: { isAccessGranted: false }, ...options });
  const deviceStore = fakePhone.device.store;
  const billingStore = fakePhone.billingClient.store;

  function saveOptions(): void {
    const state = { device: deviceStore.getState(), billing: billingStore.getState() };
    localStorage.setItem(FAKE_PHONE_STORAGE_KEY, JSON.stringify({ ...options, ...state }));
  }

  deviceStore.subscribe(saveOptions);
  billingStore.subscribe(saveOptions);
  window.fakePhone = fakePhone;
  return fakePhone;
}
