import {sumBy} from './collections.js';
import {MAX_RATING, MAX_WEIGHT, MIN_RATING, MIN_WEIGHT} from './limits.js';

function assertIntegerInRange(name, value, minimum, maximum) {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be an integer from ${minimum} to ${maximum}, received ${value}`);
  }
}

/**
 * Returns `numerator / denominator` rounded half up to one decimal place. Both are non-negative integers, so
 * the rounding is exact: in floating point 70.05 is stored as 70.0499… and would round down.
 */
export function divideToOneDecimal(numerator, denominator) {
  return Math.floor((20 * numerator + denominator) / (2 * denominator)) / 10;
}

/** Converts a `score` with one decimal place to an integer count of tenths. */
export function convertToTenths(score) {
  return Math.round(score * 10);
}

/** Returns the weighted mean of the `weightedRatings` whose `value` is not null, or null if there are none. */
export function calculateScore(weightedRatings) {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const {weight, value = null} of weightedRatings) {
    assertIntegerInRange('weight', weight, MIN_WEIGHT, MAX_WEIGHT);
    if (value !== null) {
      assertIntegerInRange('value', value, MIN_RATING, MAX_RATING);
      weightedSum += weight * value;
      totalWeight += weight;
    }
  }
  return totalWeight === 0 ? null : divideToOneDecimal(weightedSum, totalWeight);
}

/** Returns the mean of `scores`, or null if the array is empty. */
export function calculateAverageScore(scores) {
  return scores.length === 0 ? null : divideToOneDecimal(sumBy(scores, convertToTenths), 10 * scores.length);
}

/** Returns `score - otherScore` without floating-point error. */
export function subtractScores(score, otherScore) {
  return (convertToTenths(score) - convertToTenths(otherScore)) / 10;
}

export function calculateTotalWeight(profile) {
  return sumBy(profile, ({weight}) => weight);
}

/** Returns `weight` as a percentage of `totalWeight`, to one decimal place. */
export function calculateShare(weight, totalWeight) {
  return divideToOneDecimal(100 * weight, totalWeight);
}

/** Completing an evaluation stores `ratings` in profile order, so `expectedIndex` usually avoids the search. */
function findRating(ratings, facetId, expectedIndex) {
  const rating = ratings[expectedIndex];
  return rating?.facetId === facetId ? rating : ratings.find(candidate => candidate.facetId === facetId);
}

/**
 * Adds `value` and `note` from `ratings` to each entry of `profile` (a position's profile or a
 * profileSnapshot). Ratings of facets outside `profile` are omitted.
 */
export function joinRatings(profile, ratings) {
  return profile.map((profileEntry, index) => {
    const rating = findRating(ratings, profileEntry.facetId, index);
    // Every submit and export runs this, and V8 is much slower at a spread that is followed by new keys.
    return Object.assign({}, profileEntry, {value: rating?.value ?? null, note: rating?.note ?? ''});
  });
}

/** Returns whether the `score` of an evaluation follows from its ratings. A draft has no score and no snapshot. */
export function hasCorrectScore({status, score, profileSnapshot, ratings}) {
  if (status === 'draft') {
    return score === null && profileSnapshot.length === 0;
  }
  const weightedRatings = profileSnapshot.map(({facetId, weight}, index) => ({
    weight,
    value: findRating(ratings, facetId, index)?.value ?? null,
  }));
  return (
    score !== null &&
    weightedRatings.every(({value}) => value !== null) &&
    score === calculateScore(weightedRatings)
  );
}
