import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {ROUTES} from '../navigation/routeNames';
import {getErrorCode} from '../services/api/ApiError';

/**
 * Tracks the requests that a user starts from a screen. `runRequest(thunk, onSuccess?)` dispatches `thunk` unless
 * one is in flight. `onSuccess(result)` is skipped if the user has left the screen.
 */
export function useRequest() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [status, setStatus] = useState({isLoading: false, errorCode: null});
  const isInFlight = useRef(false);

  async function runRequest(thunk, onSuccess) {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setStatus({isLoading: true, errorCode: null});
    const {result, errorCode} = await dispatch(thunk).then(
      value => ({result: value, errorCode: null}),
      error => ({errorCode: getErrorCode(error)}),
    );
    isInFlight.current = false;
    // The sign-in screen explains invalid_token, which no longer applies when the user returns.
    setStatus({isLoading: false, errorCode: errorCode === 'invalid_token' ? null : errorCode});

    if (!navigation.isFocused()) {
      return;
    }
    if (errorCode === 'invalid_token') {
      navigation.navigate(ROUTES.SIGN_IN);
    } else if (!errorCode) {
      onSuccess?.(result);
    }
  }

  function clearError() {
    setStatus(currentStatus => ({...currentStatus, errorCode: null}));
  }

  return {...status, runRequest, clearError};
}
