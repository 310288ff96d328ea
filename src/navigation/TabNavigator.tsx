import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabHeader } from '../components/Header';
import { dismissToast } from '../hooks/toastStore';
import { useAlertPresses } from '../hooks/useAlertPresses';
import { useCatalogRefresh } from '../hooks/useCatalog';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { useSearchIndexPreload } from '../hooks/useSearch';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MatchesScreen } from '../screens/Matches/MatchesScreen';
import { OffersScreen } from '../screens/Offers/OffersScreen';
import { ReceiptsScreen } from '../screens/Receipts/ReceiptsScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import type { TabParamList } from '../types/navigation';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ScreenErrorBoundary fallbackHeader={<TabHeader title="Haulbook" />}>
      {children}
    </ScreenErrorBoundary>
  );
}

/** Always at the bottom of the stack, so it also hosts the app-wide listeners. */
export function TabNavigator() {
  useCatalogRefresh();
  useIncomingFiles();
  useAlertPresses();
  useSearchIndexPreload();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenListeners={{ tabPress: dismissToast }}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      <Tab.Screen name="Offers" component={OffersScreen} />
      <Tab.Screen name="Matches" component={MatchesScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
