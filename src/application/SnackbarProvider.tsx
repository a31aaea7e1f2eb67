import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootParamList } from '../state/routes';
import { SnackbarContext, type SnackbarRequest } from '../state/SnackbarContext';
import { Snackbar, spacing } from '../ui';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** The height of the bar or footer that a snackbar must clear, above the system's inset. */
const DEFAULT_BOTTOM_BAR_HEIGHT = 76;
const BOTTOM_BAR_HEIGHTS: Partial<Record<string, number>> = {
  Tabs: 64,
  StorageSettings: 0,
  ExcludedDirectories: 0,
  FileTypeSettings: 0,
  MaxFileSizeSheet: 0,
  SkippedFiles: 0,
} satisfies Partial<Record<keyof RootParamList, number>>;

/** At font scale 1. Unlike the bars, this footer has texts that wrap as they grow. */
const SUBSCRIPTION_FOOTER_HEIGHT = 104;

export function SnackbarProvider({ children }: { readonly children: ReactNode }) {
  const [request, setRequest] = useState<SnackbarRequest | null>(null);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const durationMs = request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setRequest(null), durationMs);
    return () => clearTimeout(timer);
  }, [request]);

  return (
    <SnackbarContext value={setRequest}>
      {children}
      {request && <SnackbarHost request={request} onDismiss={() => setRequest(null)} />}
    </SnackbarContext>
  );
}

interface SnackbarHostProps {
  readonly request: SnackbarRequest;
  readonly onDismiss: () => void;
}

function SnackbarHost({ request: { message, action }, onDismiss }: SnackbarHostProps) {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const bottomBarHeight = useBottomBarHeight();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: bottomInset + bottomBarHeight }]}>
      <Snackbar message={message} action={action && { label: action.label, onPress: runAction }} />
    </View>
  );
}

function useBottomBarHeight(): number {
  const routeName = useTopRouteName();
  const { fontScale } = useWindowDimensions();
  return routeName === 'Subscription'
    ? SUBSCRIPTION_FOOTER_HEIGHT * Math.max(fontScale, 1)
    : (BOTTOM_BAR_HEIGHTS[routeName] ?? DEFAULT_BOTTOM_BAR_HEIGHT);
}

function useTopRouteName(): string {
  const container = use(NavigationContainerRefContext);
  const subscribeToState = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => undefined),
    [container],
  );
  return useSyncExternalStore(
    subscribeToState,
    () => container?.getRootState()?.routes.at(-1)?.name ?? '',
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
