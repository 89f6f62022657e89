import {CommonActions, useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {ROUTES} from '../../../navigation/routeNames';
import {
  selectAccount,
  selectNeedsSignIn,
  selectWorkspace,
} from '../../../redux/selectors/connectionSelectors';

const SIGN_IN_ROUTE_NAMES = [ROUTES.SIGN_IN, ROUTES.CODE_ENTRY, ROUTES.DISPLAY_NAME];

function listNextRoutes(state) {
  if (selectNeedsSignIn(state)) {
    return [{name: ROUTES.SIGN_IN}];
  }
  if (selectAccount(state).displayName === '') {
    return [{name: ROUTES.DISPLAY_NAME}];
  }
  return selectWorkspace(state) ? [] : [{name: ROUTES.WORKSPACE_CHOOSER}];
}

/** Returns a function that replaces the sign-in screens with the first step that is not done, if there is one. */
export function useSignInSteps() {
  const navigation = useNavigation();
  const store = useStore();

  return function openNextStep() {
    // A tab screen reaches the root stack through its parent.
    const stack = navigation.getParent() ?? navigation;
    stack.dispatch(stackState => {
      const otherRoutes = stackState.routes.filter(({name}) => !SIGN_IN_ROUTE_NAMES.includes(name));
      const routes = [...otherRoutes, ...listNextRoutes(store.getState())];
      return CommonActions.reset({routes, index: routes.length - 1});
    });
  };
}
