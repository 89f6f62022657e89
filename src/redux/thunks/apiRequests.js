import {ApiError} from '../../services/api/ApiError';
import {selectWorkspace} from '../selectors/connectionSelectors';
import {markWorkspaceMissing, setSessionStatus, updateWorkspace} from '../slices/connectionSlice';

/** Forgets the session token. `status` is signedOut or expired. */
export function endSession(status) {
  return async (dispatch, _getState, {apiClient, platform}) => {
    apiClient.setToken(null);
    dispatch(setSessionStatus(status));
    // The server no longer accepts the token, so a copy that remains in the keychain only causes another 401.
    await platform.tokenStorage.clearToken().catch(() => {});
  };
}

/** Sends an apiClient `request` that needs a session. A 401 ends the session. */
export function sendAuthenticatedRequest(request) {
  return async (dispatch, _getState, {apiClient}) => {
    const token = apiClient.getToken();
    if (!token) {
      throw new ApiError('invalid_token', `${request.path} requires a session token`);
    }
    try {
      return await apiClient.sendRequest(request);
    } catch (error) {
      if (error.code === 'invalid_token' && token === apiClient.getToken()) {
        await dispatch(endSession('expired'));
      }
      throw error;
    }
  };
}

/**
 * Sends an authenticated `request` whose `path` is relative to the connected workspace. A 403 records the
 * demotion, and workspace_not_found disconnects the phone.
 */
export function sendWorkspaceRequest({path = '', ...request}) {
  return async (dispatch, getState) => {
    const id = selectWorkspace(getState())?.id;
    if (!id) {
      throw new ApiError('workspace_not_found', `${path} requires a connected workspace`);
    }
    try {
      return await dispatch(sendAuthenticatedRequest({...request, path: `/workspaces/${id}${path}`}));
    } catch (error) {
      if (error.code === 'not_compiler') {
        dispatch(updateWorkspace({id, role: 'evaluator'}));
      } else if (error.code === 'workspace_not_found') {
        dispatch(markWorkspaceMissing({id}));
      }
      throw error;
    }
  };
}
