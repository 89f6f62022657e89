import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectHasSessionExpired} from '../redux/selectors/connectionSelectors';
import {ROUTES} from './routeNames';

/** Opens sign-in above the current screen when the server ends the session. */
export function useSessionExpiryRedirect() {
  const navigation = useNavigation();
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  useEffect(() => {
    if (hasSessionExpired) {
      navigation.navigate(ROUTES.SIGN_IN);
    }
  }, [hasSessionExpired, navigation]);
}
