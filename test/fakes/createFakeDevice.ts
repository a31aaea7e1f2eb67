import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/Services';

/** The conditions that a phone's owner controls outside the app. */
export interface FakeDeviceState {
  readonly isAccessGranted: boolean;
  /** What the user does on the system settings page. */
  readonly grantsAccessOnRequest: boolean;
  readonly isForeground: boolean;
  readonly isOnline: boolean;
  /** `null` follows the system clock. */
  readonly fixedTimeMs: number | null;
  readonly isWakeLockHeld: boolean;
}

export interface FakeDevice {
  /** Setting the state changes what the ports report. */
  readonly store: StoreApi<FakeDeviceState>;
  readonly services: Pick<
    Services,
    'appLifecycle' | 'clock' | 'networkMonitor' | 'storagePermission' | 'wakeLock'
  >;
}

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  const store = createStore<FakeDeviceState>(() => ({
    isAccessGranted: true,
    grantsAccessOnRequest: true,
    isForeground: true,
    isOnline: true,
    fixedTimeMs: null,
    isWakeLockHeld: false,
    ...initialState,
  }));

  function visitSettingsPage(): Promise<void> {
    store.setState({ isForeground: false });
    store.setState({ isAccessGranted: store.getState().grantsAccessOnRequest });
    store.setState({ isForeground: true });
    return Promise.resolve();
  }

  function setWakeLock(isWakeLockHeld: boolean): Promise<void> {
    store.setState({ isWakeLockHeld });
    return Promise.resolve();
  }

  return {
    store,
    services: {
      appLifecycle: {
        isForeground: () => store.getState().isForeground,
        addListener: (listener) =>
          store.subscribe((state, previousState) => {
            if (state.isForeground !== previousState.isForeground) {
              listener(state.isForeground);
            }
          }),
      },
      clock: { getCurrentTimeMs: () => store.getState().fixedTimeMs ?? Date.now() },
      networkMonitor: { isOnline: () => Promise.resolve(store.getState().isOnline) },
      storagePermission: {
        isGranted: () => Promise.resolve(store.getState().isAccessGranted),
        openSettings: visitSettingsPage,
      },
      wakeLock: { acquire: () => setWakeLock(true), release: () => setWakeLock(false) },
    },
  };
}
