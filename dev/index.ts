/** The browser preview's entry point: the same app, on the Node adapters and a simulated phone. */

import { registerApp } from '../src/application/registerApp';
import { connectToServicesServer } from './browser/connectToServicesServer';
import { createBrowserDatePicker } from './browser/createBrowserDatePicker';
import { createEscapeKeyBackButton } from './browser/createEscapeKeyBackButton';
import { mountControls } from './browser/mountControls';
import { restoreFakePhone } from './browser/restoreFakePhone';

// A browser test passes the port of its own server.
const servicesPort = Number(
  new URLSearchParams(location.search).get('servicesPort') ?? process.env.EXPO_PUBLIC_SERVICES_PORT,
);

const fakePhone = restoreFakePhone();
mountControls(fakePhone);

registerApp({
  ...connectToServicesServer(`http://127.0.0.1:${servicesPort}`),
  ...fakePhone.services,
  backButton: createEscapeKeyBackButton(),
  datePicker: createBrowserDatePicker(),
});
