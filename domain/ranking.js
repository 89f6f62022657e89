import {compareStrings} from './collections.js';
import {isInDateRange} from './dates.js';

/** Comparator for evaluations: by `date` descending, then by `createdAt` descending. */
export function compareNewestFirst(first, second) {
  return compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt);
}

/**
 * Returns copies of `evaluations` sorted by `score` descending, each with a competition `rank` (1, 2, 2, 4).
 * Equal scores are ordered newest first.
 */
export function rankEvaluations(evaluations) {
  const sortedEvaluations = [...evaluations].sort(
    (first, second) => second.score - first.score || compareNewestFirst(first, second),
  );
  let rank = 0;
  return sortedEvaluations.map((evaluation, index) => {
    if (evaluation.score !== sortedEvaluations[index - 1]?.score) {
      rank = index + 1;
    }
    return {...evaluation, rank};
  });
}

/** Returns the newest of `evaluations` for each distinct `getKey(evaluation)`, by default each person. */
export function pickLatestEvaluations(evaluations, getKey = evaluation => evaluation.personId) {
  const latestByKey = new Map();
  for (const evaluation of evaluations) {
    const key = getKey(evaluation);
    const latestEvaluation = latestByKey.get(key);
    if (!latestEvaluation || compareNewestFirst(evaluation, latestEvaluation) < 0) {
      latestByKey.set(key, evaluation);
    }
  }
  return [...latestByKey.values()];
}

/** Filters scored `evaluations`, then ranks them. A null `kind` matches both kinds. */
export function createRanking(evaluations, {kind, dateRange, isLatestOnly}) {
  const matchingEvaluations = evaluations.filter(
    ({personKind, date}) => (kind === null || personKind === kind) && isInDateRange(date, dateRange),
  );
  return rankEvaluations(isLatestOnly ? pickLatestEvaluations(matchingEvaluations) : matchingEvaluations);
}
