import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {useTheme} from '../hooks/useTheme';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {renderScreenLayout} from './renderScreenLayout';
import {ROUTES} from './routeNames';
import {STACK_SCREENS} from './stackScreens';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// The full-screen back gesture of iOS 26 competes with sliders and row swipes.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

export function RootNavigator() {
  const {colors, isDark} = useTheme();
  const hasCompletedOnboarding = useSelector(state => state.settings.hasCompletedOnboarding);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.canvas},
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
            {Object.entries(STACK_SCREENS).map(([routeName, component]) => (
              <Stack.Screen key={routeName} name={routeName} component={component} />
            ))}
          </>
        ) : (
          <Stack.Screen name={ROUTES.ONBOARDING} component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
