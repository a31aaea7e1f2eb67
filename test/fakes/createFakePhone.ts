import { noop } from 'es-toolkit/function';

import { version as appVersion } from '../../package.json';
import type { SubscriptionLevel } from '../../src/domain/subscription/levelCapabilities';
import {
  buildPurchases,
  createFakeBillingClient,
  type FakeBillingState,
} from './createFakeBillingClient';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakeDevice, type FakeDeviceState } from './createFakeDevice';
import { createFakeShareClient } from './createFakeShareClient';

/** Serializable, so that a browser test can pass it to the page. */
export interface FakePhoneOptions {
  /** Sets the store's purchases. The default is `basic`. */
  readonly level?: SubscriptionLevel;
  readonly device?: Partial<FakeDeviceState>;
  readonly billing?: Partial<FakeBillingState>;
  readonly isCrashReporterAvailable?: boolean;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** The fakes of all ports that have no Node adapter, with the handles that control them. */
export function createFakePhone(options: FakePhoneOptions = {}) {
  const device = createFakeDevice(options.device);
  const purchases = buildPurchases(options.level ?? 'basic');
  const billingClient = createFakeBillingClient({ purchases, ...options.billing });
  const crashReporter = createFakeCrashReporter({ isAvailable: options.isCrashReporterAvailable });
  const shareClient = createFakeShareClient();

  return {
    device,
    billingClient,
    crashReporter,
    shareClient,
    services: {
      ...device.services,
      appVersion,
      backButton: { addHandler: () => noop },
      billingClient,
      crashReporter,
      datePicker: { pickDate: () => Promise.resolve(null) },
      shareClient,
    },

    /** Leaves the app, changes the device and returns, as its owner would. */
    changeDeviceInBackground(changes: Partial<FakeDeviceState>): void {
      device.store.setState({ isForeground: false });
      device.store.setState({ ...changes, isForeground: true });
    },

    /** Changes the subscription in the store, and tells the running app. */
    setLevel(level: SubscriptionLevel): void {
      billingClient.store.setState({ purchases: buildPurchases(level) });
      billingClient.notifyPurchaseListeners();
    },
  };
}
