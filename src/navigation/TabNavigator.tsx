import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '@/features/alerts';
import { FlightStatusScreen } from '@/features/flight-status';
import { ProfileScreen } from '@/features/profile';
import { SearchScreen } from '@/features/search';
import { TripsScreen, useNextFlights } from '@/features/trips';

import type { TabName, TabParamList, TabScreenProps } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      selectedTab={state.routes[state.index].name as TabName}
      onSelect={tab => navigation.navigate(tab)}
    />
  );
}

/** Trips depend on flight status, so that feature cannot read them itself. */
function FlightStatusTab(props: TabScreenProps<'FlightStatus'>) {
  return <FlightStatusScreen {...props} tripFlights={useNextFlights()} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="FlightStatus" component={FlightStatusTab} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
