import {getEvaluationStatus} from '@facetwise/domain/evaluations.js';
import {compareNewestFirst} from '@facetwise/domain/ranking.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectEvaluationsByPersonId} from './evaluationSelectors';
import {selectPeople} from './personSelectors';

/** All evaluations by person name and then newest first, each with `personName` and a `status` that may be pending. */
export const selectExportableEvaluations = createSelector(
  [selectPeople, selectEvaluationsByPersonId, state => state.syncQueue],
  (people, evaluationsByPersonId, syncQueue) =>
    people.flatMap(person =>
      (evaluationsByPersonId.get(person.id) ?? [])
        .map(evaluation => ({
          ...evaluation,
          personName: person.name,
          status: getEvaluationStatus(evaluation, syncQueue),
        }))
        .sort(compareNewestFirst),
    ),
);
