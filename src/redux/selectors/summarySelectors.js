import {compareNewestFirst} from '@facetwise/domain/ranking.js';
import {summarizeEvaluations} from '@facetwise/domain/summary.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectEvaluations, selectPeriodLabels} from './evaluationSelectors';
import {selectPositionsById} from './positionSelectors';

function countStatuses(evaluations) {
  const statusCounts = {draft: 0, complete: 0, submitted: 0};
  for (const {status} of evaluations) {
    statusCounts[status] += 1;
  }
  return statusCounts;
}

/** The Summary of this phone's evaluations, imported ones included. Takes `{periodLabel, kind}`; null matches all. */
export const selectLocalSummary = createSelector(
  [selectEvaluations, selectPositionsById, selectPeriodLabels, (_state, filters) => filters],
  (allEvaluations, positionsById, periodLabels, {periodLabel, kind}) => {
    const evaluations = allEvaluations
      .filter(evaluation => periodLabel === null || evaluation.periodLabel === periodLabel)
      .filter(evaluation => kind === null || evaluation.personKind === kind)
      .sort(compareNewestFirst)
      .map(evaluation => {
        const {title, origin} = positionsById[evaluation.positionId];
        return {...evaluation, positionTitle: title, positionOrigin: origin};
      });
    return summarizeEvaluations({evaluations, statusCounts: countStatuses(evaluations), periodLabels});
  },
);
