/** The switches beside the preview. Each is also a URL parameter, as in `?level=premium`. */

import { SUBSCRIPTION_LEVELS } from '../../src/domain/subscription/levelCapabilities';
import { PRODUCT_IDS } from '../../src/domain/subscription/products';
import { getFileName } from '../../src/engine/paths';
import type { FakePhone } from '../../test/fakes/createFakePhone';
import { createElement } from './createElement';

interface Control<Value extends string = string> {
  readonly parameterName: string;
  readonly label: string;
  readonly values: readonly Value[];
  getValue(): string;
  setValue(value: Value): void;
}

/** Infers the type of `setValue`'s parameter from `values`. */
function defineControl<const Value extends string>(control: Control<Value>): Control {
  return control;
}

function createControls(fakePhone: FakePhone): Control[] {
  const deviceStore = fakePhone.device.store;
  const billingStore = fakePhone.billingClient.store;

  return [
    defineControl({
      parameterName: 'access',
      label: 'All-files access',
      values: ['off', 'on'],
      getValue: () => (deviceStore.getState().isAccessGranted ? 'on' : 'off'),
      setValue: (value) => fakePhone.changeDeviceInBackground({ isAccessGranted: value === 'on' }),
    }),
    defineControl({
      parameterName: 'accessRequest',
      label: 'When asked for access',
      values: ['grant', 'deny'],
      getValue: () => (deviceStore.getState().grantsAccessOnRequest ? 'grant' : 'deny'),
      setValue: (value) => deviceStore.setState({ grantsAccessOnRequest: value === 'grant' }),
    }),
    defineControl({
      parameterName: 'level',
      label: 'Subscription',
      values: SUBSCRIPTION_LEVELS,
      getValue() {
        const productId = billingStore.getState().purchases[0]?.productId;
        return SUBSCRIPTION_LEVELS.find((level) => PRODUCT_IDS[level] === productId) ?? 'basic';
      },
      setValue: (level) => fakePhone.setLevel(level),
    }),
    defineControl({
      parameterName: 'store',
      label: 'Google Play',
      values: ['reachable', 'offline'],
      getValue: () => (billingStore.getState().isReachable ? 'reachable' : 'offline'),
      setValue(value) {
        billingStore.setState({ isReachable: value === 'reachable' });
        fakePhone.changeDeviceInBackground({ isOnline: value === 'reachable' });
      },
    }),
    defineControl({
      parameterName: 'purchase',
      label: 'Next purchase',
      values: ['purchased', 'pending', 'cancelled', 'refused'],
      getValue: () => billingStore.getState().purchaseOutcome,
      setValue: (purchaseOutcome) => billingStore.setState({ purchaseOutcome }),
    }),
  ];
}

export function mountControls(fakePhone: FakePhone): void {
  const controls = createControls(fakePhone);
  applyUrlParameters(controls);
  document
    .getElementById('controls')
    ?.append(
      ...controls.map((control) => createSelect(control, fakePhone)),
      createShareOutput(fakePhone),
    );
}

function applyUrlParameters(controls: readonly Control[]): void {
  const parameters = new URLSearchParams(location.search);
  for (const control of controls) {
    const value = parameters.get(control.parameterName);
    if (value !== null && control.values.includes(value)) {
      control.setValue(value);
    }
  }
}

function createSelect(control: Control, { device, billingClient }: FakePhone): HTMLElement {
  const options = control.values.map((value) => createElement('option', {}, [value]));
  const select = createElement('select', {}, options);
  select.addEventListener('change', () => control.setValue(select.value));

  function showValue(): void {
    select.value = control.getValue();
  }

  showValue();
  device.store.subscribe(showValue);
  billingClient.store.subscribe(showValue);
  return createElement('label', {}, [control.label, select]);
}

/** Shows what a phone would have passed to another app. */
function createShareOutput({ shareClient }: FakePhone): HTMLElement {
  const output = createElement('output', {});
  shareClient.store.subscribe(({ requests }) => {
    const request = requests.at(-1);
    output.value = request ? `${request.action}: ${request.paths.map(getFileName).join(', ')}` : '';
  });
  return output;
}
