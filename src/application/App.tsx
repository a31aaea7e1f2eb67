import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../ports/Services';
import { RuntimeContext } from '../state/RuntimeContext';
import { FONT_ASSETS } from '../ui/theme/fonts';
import { AppNavigation } from './AppNavigation';
import { ErrorBoundary } from './ErrorBoundary';
import { QueryProvider } from './QueryProvider';
import { useOpenRuntime } from './useOpenRuntime';

export function App({ services }: { readonly services: Services }) {
  const [launchCount, setLaunchCount] = useState(1);

  function restartApp(): void {
    setLaunchCount(launchCount + 1);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {/* A failed launch is not reported, because the user's opt-in is not known yet. */}
        <ErrorBoundary key={launchCount} onError={hideSplashScreen} onRestart={restartApp}>
          <AppLaunch services={services} onRestart={restartApp} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppLaunchProps {
  readonly services: Services;
  readonly onRestart: () => void;
}

/** Renders nothing, behind the splash screen, until the fonts and the runtime are ready. */
function AppLaunch({ services, onRestart }: AppLaunchProps) {
  const runtime = useOpenRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!runtime || !(areFontsLoaded || fontError)) {
    return null;
  }

  function handleError(error: unknown): void {
    hideSplashScreen();
    runtime?.crashReporting.recordError(error);
  }

  return (
    <ErrorBoundary onError={handleError} onRestart={onRestart}>
      <RuntimeContext value={runtime}>
        <QueryProvider>
          <AppNavigation onReady={hideSplashScreen} />
        </QueryProvider>
      </RuntimeContext>
    </ErrorBoundary>
  );
}
