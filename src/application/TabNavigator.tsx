import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';

import { ExplorerScreen } from '../features/explorer/ExplorerScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { useJobOutcomeFeedback } from '../features/indexing/useJobOutcomeFeedback';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParamList } from '../state/routes';
import { NavigationBar } from '../ui';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ITEMS = [
  { key: 'Search', label: 'Search', icon: Search },
  { key: 'Explorer', label: 'Explorer', icon: Folder },
  { key: 'History', label: 'History', icon: History },
  { key: 'Settings', label: 'Settings', icon: Settings },
];

export function TabNavigator() {
  useJobOutcomeFeedback();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Explorer" component={ExplorerScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function renderTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const route = state.routes[state.index];
  // A screen sets `tabBarStyle` only to hide the bar, during a selection.
  if (!route || descriptors[route.key]?.options.tabBarStyle) {
    return null;
  }
  return (
    <NavigationBar
      items={TAB_ITEMS}
      selectedKey={route.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
