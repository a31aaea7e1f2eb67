import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';

import { DirectoryPickerScreen } from '../features/explorer/DirectoryPickerScreen';
import { IndexProgressScreen } from '../features/indexing/IndexProgressScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { FilterSheet } from '../features/search/sheets/FilterSheet';
import { SortSheet } from '../features/search/sheets/SortSheet';
import { SyntaxSheet } from '../features/search/sheets/SyntaxSheet';
import { ExcludedDirectoriesScreen } from '../features/settings/ExcludedDirectoriesScreen';
import { MaxFileSizeSheet } from '../features/settings/file-size/MaxFileSizeSheet';
import { FileTypeSettingsScreen } from '../features/settings/FileTypeSettingsScreen';
import { IndexSetupScreen } from '../features/settings/IndexSetupScreen';
import { PrivacyScreen } from '../features/settings/privacy/PrivacyScreen';
import { SkippedFilesScreen } from '../features/settings/SkippedFilesScreen';
import { StorageSettingsScreen } from '../features/settings/StorageSettingsScreen';
import { SubscriptionScreen } from '../features/subscription/SubscriptionScreen';
import { UpgradeSheet } from '../features/subscription/UpgradeSheet';
import { ViewerScreen } from '../features/viewer/ViewerScreen';
import type { RootParamList } from '../state/routes';
import { useRuntime } from '../state/RuntimeContext';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** The only routes while the app has neither storage access nor an index. */
export function OnboardingNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}

export function MainNavigator() {
  const { indexManager, storageAccess } = useRuntime();
  const isSetupComplete = useStore(indexManager.store, (state) => state.isSetupComplete);
  const isAccessGranted = useStore(storageAccess.store, (state) => state.isGranted);
  const needsSetup = isAccessGranted && !isSetupComplete;

  return (
    <Stack.Navigator
      initialRouteName={needsSetup ? 'IndexSetup' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="IndexSetup" component={IndexSetupScreen} />
      <Stack.Screen name="IndexProgress" component={IndexProgressScreen} />
      <Stack.Screen name="StorageSettings" component={StorageSettingsScreen} />
      <Stack.Screen name="ExcludedDirectories" component={ExcludedDirectoriesScreen} />
      <Stack.Screen name="FileTypeSettings" component={FileTypeSettingsScreen} />
      <Stack.Screen name="SkippedFiles" component={SkippedFilesScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />

      <Stack.Group
        screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      >
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="DirectoryPicker" component={DirectoryPickerScreen} />
      </Stack.Group>

      {/* A sheet draws its own scrim and animation. */}
      <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'none' }}>
        <Stack.Screen name="SyntaxSheet" component={SyntaxSheet} />
        <Stack.Screen name="SortSheet" component={SortSheet} />
        <Stack.Screen name="FilterSheet" component={FilterSheet} />
        <Stack.Screen name="MaxFileSizeSheet" component={MaxFileSizeSheet} />
        <Stack.Screen name="UpgradeSheet" component={UpgradeSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
