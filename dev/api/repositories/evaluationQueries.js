import {compareNewestFirst} from '@facetwise/domain/ranking.js';

/** Returns the evaluations of a workspace's `tables` that match the filters, in submission order. */
export function selectEvaluations(tables, {periodLabel, kind, personId, positionId}) {
  const conditions = Object.entries({periodLabel, personKind: kind, personId, positionId});
  return [...tables.evaluations.values()].filter(evaluation =>
    conditions.every(([fieldName, value]) => value === undefined || evaluation[fieldName] === value),
  );
}

export function selectValidEvaluations(tables, filters) {
  return selectEvaluations(tables, filters).filter(({voiding}) => voiding === null);
}

export function sortNewestFirst(evaluations) {
  return evaluations.sort(
    (first, second) => compareNewestFirst(first, second) || second.sequenceNumber - first.sequenceNumber,
  );
}
