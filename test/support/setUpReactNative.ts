/** Replaces the native halves of third-party UI libraries with the mocks that they ship. */

import { setTimeout } from 'node:timers/promises';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock of View omits the commands that an Android ripple sends.
Object.assign(
  jest.requireMock<object>('react-native/Libraries/Components/View/ViewNativeComponent'),
  {
    Commands: { hotspotUpdate: () => undefined, setPressed: () => undefined },
  },
);

// The app does real file and database work, which can be slow on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Unmounting an animated view schedules a timer, which must fire before Jest deletes the globals.
afterAll(() => setTimeout(0));
