import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {HistoryStack} from './HistoryStack';
import {HomeStack} from './HomeStack';
import {RoutesStack} from './RoutesStack';
import {SettingsStack} from './SettingsStack';
import {TabBar} from './TabBar';
import {TrainingStack} from './TrainingStack';
import {renderScreenBoundary} from './renderScreenBoundary';
import type {TabParams} from './types';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenBoundary}
      tabBar={renderTabBar}>
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen name="RoutesTab" component={RoutesStack} />
      <Tab.Screen name="TrainingTab" component={TrainingStack} />
      <Tab.Screen name="HistoryTab" component={HistoryStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
