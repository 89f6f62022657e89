import {findMaxBy} from '../collections.js';
import {MAX_RATING} from '../limits.js';
import {compareNewestFirst, pickLatestEvaluations, rankEvaluations} from '../ranking.js';
import {calculateTotalWeight, divideToOneDecimal, subtractScores} from '../score.js';
import {hasDifferentWeights} from './weights.js';

/**
 * Compares `evaluation` with the same person's previous one among `positionEvaluations`, the scored evaluations of
 * its position. Returns `{scoreChange, previousEvaluation, hasDifferentWeights}`, or null for the person's first.
 */
export function calculateScoreChange(evaluation, positionEvaluations) {
  const [previousEvaluation] = pickLatestEvaluations(
    positionEvaluations.filter(
      other => other.personId === evaluation.personId && compareNewestFirst(evaluation, other) < 0,
    ),
  );
  if (!previousEvaluation) {
    return null;
  }
  return {
    scoreChange: subtractScores(evaluation.score, previousEvaluation.score),
    previousEvaluation,
    hasDifferentWeights: hasDifferentWeights([evaluation, previousEvaluation]),
  };
}

/**
 * Ranks `evaluation` among each person's latest of `positionEvaluations`. Returns `{rank, personCount,
 * hasDifferentWeights}`, or null if the person has a newer evaluation.
 */
export function calculateLatestRank(evaluation, positionEvaluations) {
  const latestEvaluations = pickLatestEvaluations(positionEvaluations);
  const rankedEvaluation = rankEvaluations(latestEvaluations).find(({id}) => id === evaluation.id);
  if (!rankedEvaluation) {
    return null;
  }
  return {
    rank: rankedEvaluation.rank,
    personCount: latestEvaluations.length,
    hasDifferentWeights: hasDifferentWeights(latestEvaluations),
  };
}

/**
 * Returns the entry of `scoredFacets` that would add most to the score if rated MAX_RATING, with those points as
 * `potentialGain`. Returns null if every facet already has that rating.
 */
export function findLargestPotentialGain(scoredFacets) {
  function getWeightedGap({weight, value}) {
    return weight * (MAX_RATING - value);
  }

  const scoredFacet = findMaxBy(scoredFacets, getWeightedGap);
  if (scoredFacet.value === MAX_RATING) {
    return null;
  }
  return {
    ...scoredFacet,
    potentialGain: divideToOneDecimal(getWeightedGap(scoredFacet), calculateTotalWeight(scoredFacets)),
  };
}
