import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useStore } from 'zustand';

import { FileActionsProvider } from '../features/file-actions/FileActionsProvider';
import { SearchSessionProvider } from '../features/search/SearchSessionProvider';
import { useRuntime } from '../state/RuntimeContext';
import { useTheme } from '../ui';
import { MainNavigator, OnboardingNavigator } from './navigators';
import { SnackbarProvider } from './SnackbarProvider';

export function AppNavigation({ onReady }: { readonly onReady: () => void }) {
  const { indexManager, storageAccess } = useRuntime();
  const isAccessGranted = useStore(storageAccess.store, (state) => state.isGranted);
  const hasIndex = useStore(indexManager.store, (state) => state.hasIndex);
  // An existing index stays searchable without access.
  const isBlocked = !isAccessGranted && !hasIndex;

  return (
    <NavigationContainer
      key={String(isBlocked)}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <SnackbarProvider>
        {isBlocked ? (
          <OnboardingNavigator />
        ) : (
          <FileActionsProvider>
            <SearchSessionProvider>
              <MainNavigator />
            </SearchSessionProvider>
          </FileActionsProvider>
        )}
      </SnackbarProvider>
    </NavigationContainer>
  );
}

/** The navigators draw only the background that shows during a transition. */
function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.surfaceContainer },
  };
}
