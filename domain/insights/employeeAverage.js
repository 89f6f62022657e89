import {groupBy, sumBy} from '../collections.js';
import {pickLatestEvaluations} from '../ranking.js';
import {calculateAverageScore, divideToOneDecimal} from '../score.js';

/** With two employees, each could derive the other's score from the average. */
const MIN_EMPLOYEE_COUNT = 3;

function calculateAverageRatings(evaluations) {
  const ratingsByFacetId = groupBy(
    evaluations.flatMap(evaluation => evaluation.ratings),
    rating => rating.facetId,
  );
  return new Map(
    [...ratingsByFacetId]
      .filter(([, ratings]) => ratings.length >= MIN_EMPLOYEE_COUNT)
      .map(([facetId, ratings]) => [
        facetId,
        divideToOneDecimal(
          sumBy(ratings, rating => rating.value),
          ratings.length,
        ),
      ]),
  );
}

/**
 * Averages the latest of `positionEvaluations` (the scored evaluations of one position) of each person who is now an
 * employee in that position. Returns `{score, ratingsByFacetId}`, or null for fewer than
 * MIN_EMPLOYEE_COUNT employees.
 */
export function calculateEmployeeAverage(positionEvaluations, peopleById) {
  const latestEvaluations = pickLatestEvaluations(positionEvaluations).filter(({personId, positionId}) => {
    const person = peopleById[personId];
    return person.kind === 'employee' && person.positionId === positionId;
  });
  if (latestEvaluations.length < MIN_EMPLOYEE_COUNT) {
    return null;
  }
  return {
    score: calculateAverageScore(latestEvaluations.map(evaluation => evaluation.score)),
    ratingsByFacetId: calculateAverageRatings(latestEvaluations),
  };
}
