import {MAX_RATING, MAX_WEIGHT, MIN_RATING, MIN_WEIGHT} from '@facetwise/domain/limits.js';
import {evaluationSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import {divideToOneDecimal, hasCorrectScore} from '@facetwise/domain/score.js';
import {createShapeCheck} from './createShapeCheck';

const hasFullShape = createShapeCheck(evaluationSchema);
const hasTopLevelShape = createShapeCheck({
  ...evaluationSchema,
  properties: {...evaluationSchema.properties, profileSnapshot: {type: 'array'}, ratings: {type: 'array'}},
});

/**
 * The fast path for a scored evaluation whose `ratings` are in the order of its `profileSnapshot`, as nearly all are.
 * Launch spends most of its own time in this loop, which therefore calls no function.
 */
function hasAlignedRatings({status, score, profileSnapshot, ratings}) {
  if (status === 'draft' || ratings.length !== profileSnapshot.length) {
    return false;
  }
  let weightedSum = 0;
  let totalWeight = 0;
  for (let index = 0; index < ratings.length; index += 1) {
    const {facetId, facetName, weight} = profileSnapshot[index] ?? {};
    const {facetId: ratedFacetId, value, note} = ratings[index] ?? {};
    const hasTexts = typeof facetId === 'string' && typeof facetName === 'string' && typeof note === 'string';
    const hasWeight =
      typeof weight === 'number' && weight % 1 === 0 && weight >= MIN_WEIGHT && weight <= MAX_WEIGHT;
    const hasValue =
      typeof value === 'number' && value % 1 === 0 && value >= MIN_RATING && value <= MAX_RATING;
    if (!hasTexts || !hasWeight || !hasValue || ratedFacetId !== facetId) {
      return false;
    }
    weightedSum += weight * value;
    totalWeight += weight;
  }
  return score === divideToOneDecimal(weightedSum, totalWeight);
}

/** Returns whether the parsed `value` has the shape of an evaluation, and a score that follows from its ratings. */
export function isIntactEvaluation(value) {
  return (
    hasTopLevelShape(value) && (hasAlignedRatings(value) || (hasFullShape(value) && hasCorrectScore(value)))
  );
}
