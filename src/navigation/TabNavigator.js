import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {EvaluatorScreen} from '../screens/evaluator/EvaluatorScreen';
import {ProfilerScreen} from '../screens/profiler/ProfilerScreen';
import {ShareScreen} from '../screens/share/ShareScreen';
import {renderScreenLayout} from './renderScreenLayout';
import {ROUTES} from './routeNames';
import {TabBar} from './TabBar';
import {useSessionExpiryRedirect} from './useSessionExpiryRedirect';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  useSessionExpiryRedirect();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      <Tab.Screen name={ROUTES.PROFILER} component={ProfilerScreen} />
      <Tab.Screen name={ROUTES.EVALUATOR} component={EvaluatorScreen} />
      <Tab.Screen name={ROUTES.SHARE} component={ShareScreen} />
    </Tab.Navigator>
  );
}
