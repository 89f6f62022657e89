import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ProfilerScreen} from '../screens/profiler/ProfilerScreen';
import {renderScreenLayout} from './renderScreenLayout';
import {ROUTES} from './routeNames';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      <Tab.Screen name={ROUTES.PROFILER} component={ProfilerScreen} />
    </Tab.Navigator>
  );
}
