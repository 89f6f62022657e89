import {AppState} from 'react-native';
import {selectAccount, selectIsSignedIn, selectWorkspace} from '../selectors/connectionSelectors';
import {selectHasStandards} from '../selectors/standardsSelectors';
import {disconnectWorkspace, setSessionStatus} from '../slices/connectionSlice';
import {setOnlineStatus} from '../slices/deviceSlice';
import {repairSyncRecords} from '../slices/syncQueueSlice';
import {refreshAccount} from './accountThunks';
import {endSession} from './apiRequests';
import {processSyncQueue, retrySyncQueue} from './processSyncQueue';

function resumeSync() {
  return (dispatch, getState) => {
    if (selectIsSignedIn(getState()) && getState().device.isOnline) {
      // The stored role and code stay in effect until a later refresh succeeds.
      dispatch(refreshAccount()).catch(() => {});
      dispatch(retrySyncQueue());
    }
  };
}

function restoreSession() {
  return async (dispatch, getState, {apiClient, platform}) => {
    if (!selectAccount(getState())) {
      // The iOS keychain outlives the app, so a reinstall can find the previous install's token.
      await dispatch(endSession('signedOut'));
      return;
    }
    const token = await platform.tokenStorage.readToken().catch(() => null);
    apiClient.setToken(token);
    dispatch(setSessionStatus(token ? 'signedIn' : 'signedOut'));
    dispatch(resumeSync());
  };
}

/** Dispatched once after launch. Sends no request without a session. Returns the function that stops syncing. */
export function startSync() {
  return (dispatch, getState, {platform, syncScheduler}) => {
    dispatch(repairSyncRecords());
    // Standards without a workspace remain when the stored connection is unreadable.
    if (!selectWorkspace(getState()) && selectHasStandards(getState())) {
      dispatch(disconnectWorkspace());
    }

    syncScheduler.setTask(() => dispatch(processSyncQueue()));
    const unsubscribeConnectivity = platform.connectivity.subscribe(isOnline => {
      dispatch(setOnlineStatus(isOnline));
      dispatch(resumeSync());
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(resumeSync());
      }
    });
    dispatch(restoreSession());

    return function stopSync() {
      syncScheduler.clearTask();
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  };
}
