import {indexById} from '@facetwise/domain/collections.js';
import {adoptSubmission, hasSameContent, isSubmittable} from '@facetwise/domain/standards/submissions.js';
import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectCanSubmit, selectIsPermanentlyRejected, selectIsPullPending} from '../selectors/syncSelectors';
import {deleteEvaluation} from './evaluationsSlice';
import {deletePerson} from './peopleSlice';
import {addPullEntry, CONNECTION_NOTICE_IDS, getNextSequenceNumber, PULL_ID} from './syncRecords';

const WORKSPACE_NOTICE_IDS = [PULL_ID, ...Object.values(CONNECTION_NOTICE_IDS)];

function removeOrphanedNotices(state) {
  for (const id of Object.keys(original(state).syncNotices)) {
    if (!WORKSPACE_NOTICE_IDS.includes(id) && !(id in state.evaluations)) {
      delete state.syncNotices[id];
    }
  }
}

/** `submission` is the version that the server holds, or null if another account submitted it. */
function markSubmitted(state, evaluation, submission) {
  const {id} = evaluation;
  if (submission === null) {
    state.evaluations[id].status = 'submitted';
    state.syncNotices[id] = {id, type: 'submittedByOther'};
    return;
  }
  const adoption = adoptSubmission(original(state), submission);
  state.evaluations[id] = adoption.evaluation;
  Object.assign(state.facets, indexById(adoption.missingFacets));
  if (!hasSameContent(evaluation, submission) || evaluation.personId !== submission.personId) {
    state.syncNotices[id] = {id, type: 'replaced', previousScore: evaluation.score};
  }
}

/**
 * A disconnect can remove `entry` while its request is in flight. The result then still applies, unless the
 * evaluation was since edited, deleted or queued again.
 */
function isResultCurrent({syncQueue, evaluations}, {entry, evaluation}) {
  return entry.id in syncQueue ? syncQueue[entry.id] === entry : evaluations[entry.id] === evaluation;
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: INITIAL_STATE,
  reducers: {
    enqueueSubmits(state, {payload: evaluationIds}) {
      const firstSequenceNumber = getNextSequenceNumber(original(state).syncQueue);
      evaluationIds.forEach((id, index) => {
        if (selectCanSubmit(original(state), id)) {
          state.syncQueue[id] = {id, sequenceNumber: firstSequenceNumber + index};
          delete state.syncNotices[id];
        }
      });
    },
    enqueuePull(state) {
      if (state.connection.workspace && !selectIsPullPending(state)) {
        addPullEntry(state);
      }
    },
    /** Each result is `{entry, evaluation}` as they were sent, with an `errorCode` or the stored `submission`. */
    applySubmitResults(state, {payload: results}) {
      state.syncStatus.unappliedResultCount = 0;
      for (const result of results.filter(candidate => isResultCurrent(original(state), candidate))) {
        const {id} = result.entry;
        delete state.syncQueue[id];
        if (result.errorCode) {
          state.syncNotices[id] = {id, type: 'rejected', errorCode: result.errorCode};
        } else {
          markSubmitted(state, result.evaluation, result.submission);
        }
      }
    },
    rejectPull(state, {payload: errorCode}) {
      delete state.syncQueue[PULL_ID];
      state.syncNotices[PULL_ID] = {id: PULL_ID, type: 'rejected', errorCode};
    },
    /** Repairs what an interrupted storage write or an unreadable record left inconsistent. */
    repairSyncRecords(state) {
      const {connection, evaluations, syncQueue} = original(state);
      for (const id of Object.keys(syncQueue)) {
        if (!connection.workspace || (id !== PULL_ID && !isSubmittable(evaluations[id]))) {
          delete state.syncQueue[id];
        }
      }
      removeOrphanedNotices(state);
      if (connection.workspace && state.storageStatus.unreadableRecordCount > 0) {
        // Only a full pull restores an unreadable standard.
        state.connection.workspace.lastPullAt = null;
      }
    },
    /** A permanent rejection stays stored, so that its evaluation is not offered for submitting again. */
    dismissNotice(state, {payload: id}) {
      if (selectIsPermanentlyRejected(state, id)) {
        state.syncNotices[id].isDismissed = true;
      } else {
        delete state.syncNotices[id];
      }
    },
    updateSyncStatus(state, {payload: changes}) {
      Object.assign(state.syncStatus, changes);
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(deleteEvaluation, deletePerson), removeOrphanedNotices);
  },
});

export const {
  enqueueSubmits,
  enqueuePull,
  applySubmitResults,
  rejectPull,
  repairSyncRecords,
  dismissNotice,
  updateSyncStatus,
} = syncQueueSlice.actions;
