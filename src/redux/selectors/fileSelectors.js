import {isImported} from '@facetwise/domain/evaluations.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectEvaluations} from './evaluationSelectors';
import {selectCanEditRecord} from './permissionSelectors';
import {selectLanguage} from './settingsSelectors';

/** The `phone` argument of the import plans. Its records are as stored, not translated. */
export const selectImportTarget = createSelector(
  [
    state => state.facets,
    state => state.positions,
    state => state.people,
    state => state.evaluations,
    state => state.connection,
    selectLanguage,
  ],
  (facets, positions, people, evaluations, connection, language) => ({
    facets,
    positions,
    people,
    evaluations,
    language,
    canEditRecord: record => selectCanEditRecord({connection}, record),
  }),
);

/** The number of the user's own evaluations that are not submitted, and changed since the last backup. */
export const selectPhoneOnlyEvaluationCount = createSelector(
  [selectEvaluations, state => state.settings.lastBackupAt],
  (evaluations, lastBackupAt) =>
    evaluations.filter(
      evaluation =>
        evaluation.status !== 'submitted' &&
        !isImported(evaluation) &&
        (lastBackupAt === null || evaluation.updatedAt > lastBackupAt),
    ).length,
);
