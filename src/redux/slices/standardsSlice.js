import {canEditEvaluation} from '@facetwise/domain/evaluations.js';
import {hasReportableChanges, mergeStandards} from '@facetwise/domain/standards/mergeStandards.js';
import {
  clearChangeFlags,
  markItemsPublished,
  markItemsWithdrawn,
} from '@facetwise/domain/standards/publishing.js';
import {
  createPersonTombstone,
  isStandard,
  mapCollections,
} from '@facetwise/domain/standards/standardItems.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectPersonEvaluations} from '../selectors/evaluationSelectors';
import {selectLanguage} from '../selectors/settingsSelectors';
import {addPullEntry, PULL_ID} from './syncRecords';

// state.connection is stored as one value, which must stay far below Android's 2 MB row limit.
const MAX_STORED_CONFLICT_COUNT = 100;

function createPullResult(changes, timestamp) {
  const storedChanges = mapCollections(name => ({
    ...changes[name],
    conflictIds: changes[name].conflictIds.slice(0, MAX_STORED_CONFLICT_COUNT),
  }));
  return {receivedAt: timestamp, changes: storedChanges};
}

/** Clears the change flags of a draft `state` and queues the full pull that overwrites the changed records. */
export function revertToPublishedStandards(state) {
  Object.assign(state, clearChangeFlags(original(state)));
  state.connection.workspace.lastPullAt = null;
  addPullEntry(state);
}

export const standardsSlice = createSlice({
  name: 'standards',
  initialState: INITIAL_STATE,
  reducers: {
    applyPull(state, {payload: {standards, timestamp}}) {
      const records = original(state);
      const {collections, changes} = mergeStandards({
        records,
        standards,
        language: selectLanguage(records),
        timestamp,
      });
      Object.assign(state, collections);
      Object.assign(state.connection.workspace, {
        currentPeriodLabel: standards.currentPeriodLabel,
        lastPullAt: standards.pulledAt,
        lastCheckedAt: timestamp,
      });
      if (hasReportableChanges(changes)) {
        state.connection.lastPullResult = createPullResult(changes, timestamp);
      }
      delete state.syncQueue[PULL_ID];
    },
    /** The pull moves `lastPullAt` past this publish, which would otherwise be reported as a conflict later. */
    applyPublish(state, {payload: {currentPeriodLabel, ...items}}) {
      Object.assign(state, markItemsPublished(original(state), items));
      if (currentPeriodLabel) {
        state.connection.workspace.currentPeriodLabel = currentPeriodLabel;
      }
      addPullEntry(state);
    },
    applyWithdrawal(state, {payload: items}) {
      Object.assign(state, markItemsWithdrawn(original(state), items));
      addPullEntry(state);
    },
    revertStandards: revertToPublishedStandards,
    /** Moves the editable evaluations of a local person, who is erased if no evaluation remains. */
    moveEvaluations(state, {payload: {localPersonId, standardPersonId}}) {
      if (state.people[localPersonId]?.origin !== 'local' || !isStandard(state.people[standardPersonId])) {
        return;
      }
      const evaluations = selectPersonEvaluations(original(state), localPersonId);
      const movableEvaluations = evaluations.filter(evaluation =>
        canEditEvaluation(evaluation, state.syncQueue),
      );
      for (const {id} of movableEvaluations) {
        state.evaluations[id].personId = standardPersonId;
        delete state.syncNotices[id];
      }
      if (movableEvaluations.length === evaluations.length) {
        state.people[localPersonId] = createPersonTombstone({id: localPersonId});
      }
    },
  },
});

export const {applyPull, applyPublish, applyWithdrawal, revertStandards, moveEvaluations} =
  standardsSlice.actions;
