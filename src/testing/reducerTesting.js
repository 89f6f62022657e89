import {buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {reduceRootState} from '../redux/rootReducer';
import {buildState} from './buildState';

/** Returns buildState with `position-1` (teamwork 8, creativity 2) and its employee `person-1`. */
export function buildStateWithPerson(options) {
  return buildState({positions: [buildPosition()], people: [buildPerson()], ...options});
}

/** Returns the `connection` of a member of a workspace who has `role`. */
export function buildConnection(role) {
  return {
    account: {
      userId: 'user-1',
      email: 'marcus@northside.example',
      displayName: 'Marcus Reed',
      provider: 'email',
    },
    workspace: {
      id: 'workspace-1',
      code: 'K7QM4XPD',
      name: 'Northside Stores',
      role,
      currentPeriodLabel: null,
      lastPullAt: null,
      lastCheckedAt: null,
      isDeletionRequested: false,
    },
    lastPullResult: null,
  };
}

/** Returns the `syncQueue` in which `evaluationId` is Pending. */
export function buildSyncQueue(evaluationId) {
  return {[evaluationId]: {id: evaluationId, sequenceNumber: 1}};
}

export function applyActions(state, ...actions) {
  return actions.reduce(reduceRootState, state);
}

/** A reducer refuses an action by returning the same state object. */
export function isRefused(state, action) {
  return reduceRootState(state, action) === state;
}
