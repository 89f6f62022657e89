import {CommonActions, useNavigation} from '@react-navigation/native';

/** Returns a function that closes every screen above the tabs and opens `routeName`. */
export function useOpenAboveTabs() {
  const navigation = useNavigation();

  return function openAboveTabs(routeName) {
    navigation.dispatch(({routes: [tabsRoute]}) =>
      CommonActions.reset({routes: [tabsRoute, {name: routeName}], index: 1}),
    );
  };
}
