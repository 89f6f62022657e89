import {calculateTotalWeight} from '../score.js';

/** Returns whether the facets' shares differ among scored `evaluations`. Weights 8, 2 and 4, 1 do not differ. */
export function hasDifferentWeights([firstEvaluation, ...otherEvaluations]) {
  if (!firstEvaluation) {
    return false;
  }
  const firstWeights = new Map(firstEvaluation.profileSnapshot.map(({facetId, weight}) => [facetId, weight]));
  const firstTotalWeight = calculateTotalWeight(firstEvaluation.profileSnapshot);
  return otherEvaluations.some(({profileSnapshot}) => {
    const totalWeight = calculateTotalWeight(profileSnapshot);
    return profileSnapshot.some(
      ({facetId, weight}) => weight * firstTotalWeight !== (firstWeights.get(facetId) ?? 0) * totalWeight,
    );
  });
}
