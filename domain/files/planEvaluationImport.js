import {isDraft} from '../evaluations.js';

export function replaceFacetIds(entries, getFacetId) {
  return entries.map(entry => ({...entry, facetId: getFacetId(entry.facetId)}));
}

/**
 * Returns the `addedEvaluations` of `file` with local ids, and counts of the others. A stored evaluation is never
 * changed. That is why a colleague's draft is skipped: it would keep the completed evaluation out for good.
 */
export function planEvaluationImport(
  file,
  storedEvaluations,
  {isOwnBackup, getFacetId, getPositionId, getPersonId},
) {
  const knownEvaluations = file.evaluations.filter(({id}) => id in storedEvaluations);
  const newEvaluations = file.evaluations.filter(({id}) => !(id in storedEvaluations));
  const addedEvaluations = newEvaluations
    .filter(evaluation => isOwnBackup || !isDraft(evaluation))
    .map(evaluation => ({
      ...evaluation,
      personId: getPersonId(evaluation.personId),
      positionId: getPositionId(evaluation.positionId),
      profileSnapshot: replaceFacetIds(evaluation.profileSnapshot, getFacetId),
      ratings: replaceFacetIds(evaluation.ratings, getFacetId),
      evaluatorName: evaluation.evaluatorName ?? (isOwnBackup ? null : file.authorName),
    }));
  const differingCount = knownEvaluations.filter(
    ({id, score}) => storedEvaluations[id].score !== score,
  ).length;
  return {
    addedEvaluations,
    skippedCounts: {
      knownEvaluations: knownEvaluations.length - differingCount,
      differingEvaluations: differingCount,
      drafts: newEvaluations.length - addedEvaluations.length,
    },
  };
}
