import {calculateEmployeeAverage} from '@facetwise/domain/insights/employeeAverage.js';
import {calculateLatestRank, calculateScoreChange} from '@facetwise/domain/insights/evaluationInsights.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectScoredEvaluationsInPosition} from './evaluationSelectors';
import {selectPeopleById} from './personSelectors';

/** Takes `positionId` as its second argument. */
export const selectEmployeeAverage = createSelector(
  [selectScoredEvaluationsInPosition, selectPeopleById],
  calculateEmployeeAverage,
);

/** Takes a scored evaluation as its second argument. Each of the three results may be null. */
export const selectEvaluationInsights = createSelector(
  [
    (_state, evaluation) => evaluation,
    (state, {positionId}) => selectScoredEvaluationsInPosition(state, positionId),
    (state, {positionId}) => selectEmployeeAverage(state, positionId),
  ],
  (evaluation, positionEvaluations, employeeAverage) => ({
    change: calculateScoreChange(evaluation, positionEvaluations),
    ranking: calculateLatestRank(evaluation, positionEvaluations),
    employeeAverage,
  }),
);
