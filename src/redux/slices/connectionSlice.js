import {disconnectRecords} from '@facetwise/domain/standards/disconnectRecords.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectUnpublishedChangeCount} from '../selectors/standardsSelectors';
import {selectPendingCount} from '../selectors/syncSelectors';
import {revertToPublishedStandards} from './standardsSlice';
import {addConnectionNotice, addPullEntry, CONNECTION_NOTICE_IDS} from './syncRecords';

function removeWorkspace(state) {
  // The phone may hold the only copy of the people if it deleted the workspace, or cannot read its connection.
  const keepsAllPeople = state.connection.workspace?.isDeletionRequested ?? true;
  Object.assign(state, disconnectRecords(original(state), {keepsAllPeople}));
  state.syncQueue = {};
  state.connection.workspace = null;
  state.connection.lastPullResult = null;
  // A rejection or demotion by one workspace does not apply to the next.
  for (const {id, type} of Object.values(original(state).syncNotices)) {
    if (type === 'rejected' || type === 'demoted') {
      delete state.syncNotices[id];
    }
  }
}

/** An evaluator cannot publish, and must rate against the published weights. */
function applyDemotion(state) {
  const count = selectUnpublishedChangeCount(original(state));
  if (count > 0) {
    addConnectionNotice(state, 'demoted', {count});
  }
  revertToPublishedStandards(state);
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: INITIAL_STATE,
  reducers: {
    /** `status` is restoring, signedIn, signedOut or expired. */
    setSessionStatus(state, {payload: status}) {
      state.session.status = status;
    },
    /** The queue belongs to `connection.account`, which therefore stays stored after a sign-out. */
    setAccount(state, {payload: account}) {
      if (account.userId !== state.connection.account?.userId) {
        const count = selectPendingCount(original(state));
        state.syncQueue = {};
        if (count > 0) {
          addConnectionNotice(state, 'accountChanged', {count});
        }
      }
      state.connection.account = account;
    },
    clearAccount(state) {
      removeWorkspace(state);
      state.connection.account = null;
    },
    connectWorkspace(state, {payload: {id, code, name, role, connectionId}}) {
      removeWorkspace(state);
      state.connection.workspace = {
        id,
        code,
        name,
        role,
        // Differs each time that the phone connects, also to the same workspace.
        connectionId,
        currentPeriodLabel: null,
        // The server's cursor for incremental pulls, which is the time of its latest publish.
        lastPullAt: null,
        // The phone's time of the latest pull, for display.
        lastCheckedAt: null,
        isDeletionRequested: false,
      };
      delete state.syncNotices[CONNECTION_NOTICE_IDS.disconnected];
      addPullEntry(state);
    },
    /** Ignored if the phone left the workspace `id` while the request was in flight. */
    updateWorkspace(state, {payload: {id, ...changes}}) {
      const {workspace} = state.connection;
      if (workspace?.id !== id) {
        return;
      }
      if (workspace.role === 'compiler' && changes.role === 'evaluator') {
        applyDemotion(state);
      }
      Object.assign(workspace, changes);
    },
    disconnectWorkspace: removeWorkspace,
    /** The server no longer has the workspace `id`, or the account is not its member. */
    markWorkspaceMissing(state, {payload: {id}}) {
      const {workspace} = original(state).connection;
      if (workspace?.id !== id) {
        return;
      }
      removeWorkspace(state);
      if (!workspace.isDeletionRequested) {
        addConnectionNotice(state, 'disconnected', {workspaceName: workspace.name});
      }
    },
  },
});

export const {
  setSessionStatus,
  setAccount,
  clearAccount,
  connectWorkspace,
  updateWorkspace,
  disconnectWorkspace,
  markWorkspaceMissing,
} = connectionSlice.actions;
