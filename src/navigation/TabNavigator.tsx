import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '../components';
import { HomeScreen } from '../features/home';
import { MissionsScreen } from '../features/missions';
import { ResultsScreen } from '../features/results';
import { StationsScreen } from '../features/stations';
import type { TabParamList } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useNotificationNavigation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Results" component={ResultsScreen} />
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Missions" component={MissionsScreen} />
    </Tab.Navigator>
  );
}
