// Launch checks every stored evaluation, and walking evaluationSchema for each costs as much as parsing it. The two
// functions below accept the usual evaluation, scored and with its ratings in snapshot order, without that walk.
import {MAX_RATING, MAX_WEIGHT, MIN_RATING, MIN_WEIGHT} from '@facetwise/domain/limits.js';
import {evaluationSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import {divideToOneDecimal, hasCorrectScore} from '@facetwise/domain/score.js';
import {createShapeCheck, DATE_PREFIX_PATTERN} from './createShapeCheck';

const hasEvaluationShape = createShapeCheck(evaluationSchema);

function hasScoredFields(value) {
  return (
    (value?.status === 'complete' || value?.status === 'submitted') &&
    (value.personKind === 'employee' || value.personKind === 'candidate') &&
    (value.evaluatorName === null || typeof value.evaluatorName === 'string') &&
    typeof value.id === 'string' &&
    typeof value.personId === 'string' &&
    typeof value.positionId === 'string' &&
    typeof value.comment === 'string' &&
    typeof value.periodLabel === 'string' &&
    DATE_PREFIX_PATTERN.test(value.date) &&
    DATE_PREFIX_PATTERN.test(value.createdAt) &&
    DATE_PREFIX_PATTERN.test(value.updatedAt) &&
    Array.isArray(value.profileSnapshot) &&
    Array.isArray(value.ratings)
  );
}

function hasAlignedRatings({score, profileSnapshot, ratings}) {
  let weightedSum = 0;
  let totalWeight = 0;
  for (let index = 0; index < ratings.length; index += 1) {
    const {facetId, facetName, weight} = profileSnapshot[index] ?? {};
    const {facetId: ratedFacetId, value, note} = ratings[index] ?? {};
    const isIntact =
      typeof facetId === 'string' &&
      ratedFacetId === facetId &&
      typeof facetName === 'string' &&
      typeof note === 'string' &&
      Number.isInteger(weight) &&
      weight >= MIN_WEIGHT &&
      weight <= MAX_WEIGHT &&
      Number.isInteger(value) &&
      value >= MIN_RATING &&
      value <= MAX_RATING;
    if (!isIntact) {
      return false;
    }
    weightedSum += weight * value;
    totalWeight += weight;
  }
  return ratings.length === profileSnapshot.length && score === divideToOneDecimal(weightedSum, totalWeight);
}

/** Returns whether the parsed `value` has the shape of an evaluation, and a score that follows from its ratings. */
export function isIntactEvaluation(value) {
  return (
    (hasScoredFields(value) && hasAlignedRatings(value)) ||
    (hasEvaluationShape(value) && hasCorrectScore(value))
  );
}
