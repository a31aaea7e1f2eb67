import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import type { PaidFeature, SubscriptionLevel } from '../domain/subscription/levelCapabilities';
import type { SearchQuery } from '../engine/query/SearchQuery';
import type { ResultMode } from '../engine/search/ResultView';

/** A tab acts on its parameters each time it receives a new parameters object. */
export type TabParamList = {
  Search: { query: SearchQuery; mode: ResultMode } | undefined;
  Explorer: { revealedFilePath: string } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  IndexSetup: undefined;
  IndexProgress: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SyntaxSheet: undefined;
  SortSheet: undefined;
  FilterSheet: undefined;

  /** `hitIndex` is the 0-based hit to open at. */
  Viewer: { path: string; query?: SearchQuery; mode?: ResultMode; hitIndex?: number };

  /** Opened through `useDirectoryPicker`. */
  DirectoryPicker: { title: string; confirmLabel: string; initialPath?: string };

  StorageSettings: undefined;
  ExcludedDirectories: undefined;
  FileTypeSettings: undefined;
  MaxFileSizeSheet: undefined;
  SkippedFiles: undefined;
  Privacy: undefined;

  Subscription: { selectedLevel: SubscriptionLevel } | undefined;
  UpgradeSheet: { feature: PaidFeature; resultCount?: number };
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

/** Works on any screen. To show a tab, call `popTo('Tabs', { screen })`. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
