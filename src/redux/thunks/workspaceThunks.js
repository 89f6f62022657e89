import {createId} from '../../services/createId';
import {selectWorkspace} from '../selectors/connectionSelectors';
import {
  connectWorkspace,
  disconnectWorkspace,
  markWorkspaceMissing,
  updateWorkspace,
} from '../slices/connectionSlice';
import {enqueuePull} from '../slices/syncQueueSlice';
import {refreshAccount} from './accountThunks';
import {sendAuthenticatedRequest, sendWorkspaceRequest} from './apiRequests';
import {resetPullCursor} from './standardsThunks';

/** Connects the phone to `workspace`, disconnecting it from any other, and queues a pull. */
export function switchWorkspace(workspace) {
  return async (dispatch, getState) => {
    if (selectWorkspace(getState())?.id === workspace.id) {
      dispatch(updateWorkspace(workspace));
      dispatch(enqueuePull());
    } else {
      await dispatch(resetPullCursor());
      dispatch(connectWorkspace({...workspace, connectionId: createId()}));
    }
  };
}

function addMembership(path, body) {
  return async dispatch => {
    const {workspace} = await dispatch(
      sendAuthenticatedRequest({method: 'POST', path, body, responseKey: 'workspace'}),
    );
    await dispatch(switchWorkspace(workspace));
  };
}

export function createWorkspace(name) {
  return addMembership('/workspaces', {name});
}

export function joinWorkspace(code) {
  return addMembership('/workspaces/join', {code});
}

/** Disconnects the phone without a request. The membership remains. */
export function disconnectPhone() {
  return async dispatch => {
    await dispatch(resetPullCursor());
    dispatch(disconnectWorkspace());
  };
}

/** A retry after a lost response finds the workspace missing, which is the requested outcome. */
function ignoreMissingWorkspace(error) {
  if (error.code !== 'workspace_not_found') {
    throw error;
  }
}

export function leaveWorkspace() {
  return async (dispatch, getState) => {
    const {account, workspace} = getState().connection;
    try {
      await dispatch(sendWorkspaceRequest({method: 'DELETE', path: `/members/${account.userId}`}));
      // The workspace exists, so an earlier request to delete it did not reach the server.
      dispatch(updateWorkspace({id: workspace.id, isDeletionRequested: false}));
    } catch (error) {
      ignoreMissingWorkspace(error);
    }
    await dispatch(disconnectPhone());
  };
}

export function deleteWorkspace() {
  return async (dispatch, getState, {waitForStorage}) => {
    const {id, isDeletionRequested: wasRequestedEarlier} = selectWorkspace(getState());
    // Stored first: after a lost response, the phone must still keep the only remaining copy of the people.
    dispatch(updateWorkspace({id, isDeletionRequested: true}));
    await waitForStorage();
    try {
      await dispatch(sendWorkspaceRequest({method: 'DELETE'})).catch(ignoreMissingWorkspace);
    } catch (error) {
      // A refusal proves only that this request deleted nothing.
      dispatch(updateWorkspace({id, isDeletionRequested: wasRequestedEarlier || error.isRetryable}));
      throw error;
    }
    dispatch(markWorkspaceMissing({id}));
  };
}

export function replaceJoinCode() {
  return async dispatch => {
    const {workspace} = await dispatch(
      sendWorkspaceRequest({method: 'POST', path: '/code', responseKey: 'workspace'}),
    );
    dispatch(updateWorkspace(workspace));
  };
}

export function changeMemberRole({userId, role}) {
  return async (dispatch, getState) => {
    const {account, workspace} = getState().connection;
    await dispatch(sendWorkspaceRequest({method: 'PATCH', path: `/members/${userId}`, body: {role}}));
    if (userId === account.userId) {
      dispatch(updateWorkspace({id: workspace.id, role}));
    }
  };
}

export function removeMember(userId) {
  return async dispatch => {
    await dispatch(sendWorkspaceRequest({method: 'DELETE', path: `/members/${userId}`}));
    // The removal replaced the join code. If this refresh fails, the workspace screen repeats it.
    await dispatch(refreshAccount()).catch(() => {});
  };
}
