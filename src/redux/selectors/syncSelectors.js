import {isImported} from '@facetwise/domain/evaluations.js';
import {compareNewestFirst} from '@facetwise/domain/ranking.js';
import {isSubmittable} from '@facetwise/domain/standards/submissions.js';
import {createSelector} from '@reduxjs/toolkit';
import {CONNECTION_NOTICE_IDS, PULL_ID} from '../slices/syncRecords';
import {selectNeedsSignIn, selectWorkspace} from './connectionSelectors';
import {selectEvaluations} from './evaluationSelectors';

const selectEvaluationsById = state => state.evaluations;
const selectSyncQueue = state => state.syncQueue;
const selectSyncNotices = state => state.syncNotices;

/** The queue's entries in sending order. */
export const selectQueueEntries = createSelector([selectSyncQueue], syncQueue =>
  Object.values(syncQueue).sort((first, second) => first.sequenceNumber - second.sequenceNumber),
);

export const selectPendingEvaluations = createSelector(
  [selectQueueEntries, selectEvaluationsById],
  (entries, evaluationsById) => entries.map(({id}) => evaluationsById[id]).filter(isSubmittable),
);

export function selectPendingCount(state) {
  return selectPendingEvaluations(state).length;
}

export const selectSubmittedCount = createSelector(
  [selectEvaluations],
  evaluations =>
    evaluations.filter(evaluation => evaluation.status === 'submitted' && !isImported(evaluation)).length,
);

export function selectIsPermanentlyRejected(state, evaluationId) {
  return state.syncNotices[evaluationId]?.errorCode === 'person_erased';
}

export function selectCanSubmit(state, evaluationId) {
  return (
    selectWorkspace(state) !== null &&
    isSubmittable(state.evaluations[evaluationId]) &&
    !(evaluationId in state.syncQueue) &&
    !selectIsPermanentlyRejected(state, evaluationId)
  );
}

export function selectIsPullPending(state) {
  return PULL_ID in state.syncQueue;
}

export function selectNotice(state, id) {
  return state.syncNotices[id];
}

export const selectConnectionNotices = createSelector([selectSyncNotices], syncNotices =>
  Object.values(CONNECTION_NOTICE_IDS)
    .map(id => syncNotices[id])
    .filter(Boolean),
);

/** The evaluations that were rejected, or that the server already had in another version. */
export const selectEvaluationsWithNotice = createSelector(
  [selectSyncNotices, selectEvaluationsById],
  (syncNotices, evaluationsById) =>
    Object.values(syncNotices)
      .filter(notice => !notice.isDismissed)
      .map(({id}) => evaluationsById[id])
      .filter(Boolean),
);

/** The evaluations that can be submitted and have not been rejected, newest first. */
export const selectReadyEvaluations = createSelector(
  [selectEvaluations, selectSyncQueue, selectSyncNotices],
  (evaluations, syncQueue, syncNotices) =>
    evaluations
      .filter(
        evaluation =>
          isSubmittable(evaluation) && !(evaluation.id in syncQueue || evaluation.id in syncNotices),
      )
      .sort(compareNewestFirst),
);

/** Returns empty, or what the queued entries are waiting on: signedOut, offline, failed or sending. */
export function selectQueueStatus(state) {
  if (selectQueueEntries(state).length === 0) {
    return 'empty';
  }
  if (selectNeedsSignIn(state)) {
    return 'signedOut';
  }
  if (!state.device.isOnline) {
    return 'offline';
  }
  return state.syncStatus.errorCode ? 'failed' : 'sending';
}

export function selectSyncStatus(state) {
  return state.syncStatus;
}
