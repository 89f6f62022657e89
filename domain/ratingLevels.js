export const RATING_LEVELS = [
  {key: 'poor', minValue: 0, maxValue: 20},
  {key: 'developing', minValue: 25, maxValue: 40},
  {key: 'adequate', minValue: 45, maxValue: 60},
  {key: 'strong', minValue: 65, maxValue: 80},
  {key: 'outstanding', minValue: 85, maxValue: 100},
];

/** Returns the index into RATING_LEVELS, and into a facet's `levelDescriptions`, for a rating `value`. */
export function getRatingLevelIndex(value) {
  return RATING_LEVELS.findIndex(level => value <= level.maxValue);
}
