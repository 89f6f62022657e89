import {selectAccount, selectWorkspace} from '../selectors/connectionSelectors';
import {selectLanguage} from '../selectors/settingsSelectors';
import {
  clearAccount,
  markWorkspaceMissing,
  setAccount,
  setSessionStatus,
  updateWorkspace,
} from '../slices/connectionSlice';
import {endSession, sendAuthenticatedRequest} from './apiRequests';
import {retrySyncQueue} from './processSyncQueue';

export function requestSignInCode(email) {
  return (_dispatch, getState, {apiClient}) => {
    const body = {email, language: selectLanguage(getState())};
    return apiClient.sendRequest({method: 'POST', path: '/auth/request-code', body});
  };
}

/** Updates the account and the connected workspace's role and code. Resolves to the account's workspaces. */
export function refreshAccount() {
  return async (dispatch, getState) => {
    // Read before the request: the response cannot list a workspace that is joined while it is in flight.
    const id = selectWorkspace(getState())?.id;
    const {account, workspaces} = await dispatch(
      sendAuthenticatedRequest({path: '/me', responseKey: 'workspaces'}),
    );
    if (account.userId === selectAccount(getState())?.userId) {
      dispatch(setAccount(account));
      if (id) {
        const workspace = workspaces.find(candidate => candidate.id === id);
        dispatch(workspace ? updateWorkspace(workspace) : markWorkspaceMissing({id}));
      }
    }
    return workspaces;
  };
}

/** Starts a session with the emailed `code`, and resolves to the account. */
export function signIn({email, code}) {
  return async (dispatch, _getState, {apiClient, platform, waitForStorage}) => {
    const {token, account} = await apiClient.sendRequest({
      method: 'POST',
      path: '/auth/verify',
      body: {email, code},
      responseKey: 'token',
    });

    // In this order, no interruption leaves one account's token stored beside another account's queue.
    await platform.tokenStorage.clearToken();
    dispatch(setAccount(account));
    await waitForStorage();
    await platform.tokenStorage.writeToken(token);

    apiClient.setToken(token);
    dispatch(setSessionStatus('signedIn'));
    // The session is valid without the refresh, which is repeated whenever the app returns to the foreground.
    await dispatch(refreshAccount()).catch(() => {});
    dispatch(retrySyncQueue());
    return account;
  };
}

/** Ends the session, also while offline. The workspace and the queue stay on the phone. */
export function signOut() {
  return async (dispatch, _getState, {apiClient, platform}) => {
    await platform.tokenStorage.clearToken();
    // If the revocation fails, the token expires on the server, and the phone has no copy of it.
    apiClient.sendRequest({method: 'POST', path: '/auth/sign-out'}).catch(() => {});
    await dispatch(endSession('signedOut'));
  };
}

export function renameAccount(displayName) {
  return async (dispatch, getState) => {
    const {account} = await dispatch(
      sendAuthenticatedRequest({method: 'PATCH', path: '/me', body: {displayName}, responseKey: 'account'}),
    );
    if (account.userId === selectAccount(getState())?.userId) {
      dispatch(setAccount(account));
    }
  };
}

export function deleteAccount() {
  return async dispatch => {
    await dispatch(sendAuthenticatedRequest({method: 'DELETE', path: '/me'}));
    dispatch(clearAccount());
    await dispatch(endSession('signedOut'));
  };
}
