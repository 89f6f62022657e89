import {groupBy} from '@facetwise/domain/collections.js';
import {getCalendarDate, getQuarterLabel} from '@facetwise/domain/dates.js';
import {getEvaluationStatus, isScored} from '@facetwise/domain/evaluations.js';
import {compareNewestFirst, pickLatestEvaluations} from '@facetwise/domain/ranking.js';
import {createSelector} from '@reduxjs/toolkit';

export function selectEvaluation(state, evaluationId) {
  return state.evaluations[evaluationId];
}

export const selectEvaluations = createSelector([state => state.evaluations], evaluationsById =>
  Object.values(evaluationsById),
);

/** Returns draft, complete, pending or submitted. */
export function selectEvaluationStatus(state, evaluation) {
  return getEvaluationStatus(evaluation, state.syncQueue);
}

export const selectEvaluationsByPersonId = createSelector([selectEvaluations], evaluations =>
  groupBy(evaluations, evaluation => evaluation.personId),
);

/** The evaluations of `personId`, newest first. */
export const selectPersonEvaluations = createSelector(
  [(state, personId) => selectEvaluationsByPersonId(state).get(personId)],
  (evaluations = []) => [...evaluations].sort(compareNewestFirst),
);

export function selectHasPendingEvaluation(state, personId) {
  return selectPersonEvaluations(state, personId).some(
    evaluation => selectEvaluationStatus(state, evaluation) === 'pending',
  );
}

/** The complete, pending and submitted evaluations of `positionId`. */
export const selectScoredEvaluationsInPosition = createSelector(
  [selectEvaluations, (_state, positionId) => positionId],
  (evaluations, positionId) =>
    evaluations.filter(evaluation => evaluation.positionId === positionId && isScored(evaluation)),
);

/** Returns the workspace's published period, or else the current quarter. */
export function selectCurrentPeriodLabel(state) {
  return state.connection.workspace?.currentPeriodLabel ?? getQuarterLabel(getCalendarDate(new Date()));
}

/** The current period label, followed by the other labels in use, most recently used first. */
export const selectPeriodLabels = createSelector(
  [selectEvaluations, selectCurrentPeriodLabel],
  (evaluations, currentPeriodLabel) => {
    const labelsInUse = pickLatestEvaluations(evaluations, evaluation => evaluation.periodLabel)
      .sort(compareNewestFirst)
      .map(evaluation => evaluation.periodLabel);
    return [...new Set([currentPeriodLabel, ...labelsInUse])];
  },
);
