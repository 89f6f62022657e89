import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {countProgress, createSubmission} from '@facetwise/domain/standards/submissions.js';
import {ApiError, getErrorCode} from '../../services/api/ApiError';
import {selectIsSignedIn, selectWorkspace} from '../selectors/connectionSelectors';
import {selectEvaluation, selectEvaluations} from '../selectors/evaluationSelectors';
import {selectPerson} from '../selectors/personSelectors';
import {selectPosition} from '../selectors/positionSelectors';
import {selectQueueEntries} from '../selectors/syncSelectors';
import {applyPull} from '../slices/standardsSlice';
import {applySubmitResults, rejectPull, updateSyncStatus} from '../slices/syncQueueSlice';
import {PULL_ID} from '../slices/syncRecords';
import {sendWorkspaceRequest} from './apiRequests';

// Applying results copies state.evaluations, so a queue of any length is applied in a bounded number of batches.
// A result that is lost with the process is recovered from the 409 of the next attempt.
const MAX_BATCH_COUNT = 10;
const MILLISECONDS_PER_SECOND = 1000;

/** Returns whether `error` refuses one request, as opposed to stopping the whole queue. */
function isRejection(error) {
  return (
    error instanceof ApiError &&
    !error.isRetryable &&
    !['invalid_token', 'workspace_not_found'].includes(error.code)
  );
}

function canSendRequests(state, syncScheduler) {
  return (
    syncScheduler.hasTask() &&
    selectIsSignedIn(state) &&
    state.device.isOnline &&
    selectWorkspace(state) !== null
  );
}

/** A change of account or workspace removes an entry, and a publish replaces the pull entry. */
function isEntryQueued(state, entry) {
  return state.syncQueue[entry.id] === entry;
}

function sendSubmit(entry) {
  return async (dispatch, getState) => {
    const evaluation = selectEvaluation(getState(), entry.id);
    const submission = createSubmission(evaluation, {
      personName: selectPerson(getState(), evaluation.personId).name,
      positionTitle: selectPosition(getState(), evaluation.positionId).title,
    });
    try {
      await dispatch(
        sendWorkspaceRequest({method: 'POST', path: '/evaluations', body: submission, responseKey: 'id'}),
      );
      return {entry, evaluation, submission};
    } catch (error) {
      if (error.code === 'already_submitted') {
        return {entry, evaluation, submission: error.responseBody.evaluation ?? null};
      }
      if (isRejection(error)) {
        return {entry, evaluation, errorCode: error.code};
      }
      throw error;
    }
  };
}

function sendPull(entry) {
  return async (dispatch, getState) => {
    const params = {since: selectWorkspace(getState()).lastPullAt};
    try {
      const standards = await dispatch(
        sendWorkspaceRequest({path: '/standards', params, responseKey: 'pulledAt'}),
      );
      if (isEntryQueued(getState(), entry)) {
        dispatch(applyPull({standards, timestamp: new Date().toISOString()}));
      }
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      dispatch(rejectPull(error.code));
    }
  };
}

function sendBatch(entries) {
  return async (dispatch, getState, {syncScheduler}) => {
    const results = [];
    try {
      for (const entry of entries) {
        if (!canSendRequests(getState(), syncScheduler) || !isEntryQueued(getState(), entry)) {
          continue;
        }
        if (entry.id === PULL_ID) {
          await dispatch(sendPull(entry));
        } else {
          results.push(await dispatch(sendSubmit(entry)));
          dispatch(updateSyncStatus({unappliedResultCount: results.length}));
        }
      }
    } finally {
      dispatch(applySubmitResults(results));
    }
  };
}

function sendProgressCounts() {
  return (dispatch, getState) => {
    const counts = countProgress(selectEvaluations(getState()));
    return dispatch(sendWorkspaceRequest({method: 'PUT', path: '/progress', body: {counts}}));
  };
}

/** The task of the retry scheduler: sends the stored entries one at a time, in order, then the progress counts. */
export function processSyncQueue() {
  return async (dispatch, getState, {syncScheduler, waitForStorage}) => {
    dispatch(updateSyncStatus({errorCode: null}));
    try {
      while (canSendRequests(getState(), syncScheduler)) {
        const entries = selectQueueEntries(getState());
        if (entries.length === 0) {
          await dispatch(sendProgressCounts());
          break;
        }
        await waitForStorage();
        for (const batch of splitIntoChunks(entries, Math.ceil(entries.length / MAX_BATCH_COUNT))) {
          await dispatch(sendBatch(batch));
        }
      }
      return null;
    } catch (error) {
      if (!canSendRequests(getState(), syncScheduler) || isRejection(error)) {
        return null;
      }
      dispatch(updateSyncStatus({errorCode: getErrorCode(error)}));
      return {minDelayMs: (error.retryAfterSeconds ?? 0) * MILLISECONDS_PER_SECOND};
    }
  };
}

/** Sends the queue without waiting for the backoff. Resolves when the attempt has ended. */
export function retrySyncQueue() {
  return (_dispatch, _getState, {syncScheduler}) => syncScheduler.requestRun();
}
