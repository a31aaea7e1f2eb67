import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '../ports/Services';
import { App } from './App';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
