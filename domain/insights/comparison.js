import {findMaxBy, sumBy} from '../collections.js';
import {getScoredFacets} from '../evaluations.js';
import {calculateTotalWeight, subtractScores} from '../score.js';

/** Evaluators whose ratings of one facet are at least this far apart disagree on it. */
export const DISAGREEMENT_SPREAD = 30;

/**
 * Returns one `{facetId, facetName, entries, spread}` for each facet of any of the scored `evaluations`.
 * `entries[index]` is that facet's `{weight, share, value, note}` in `evaluations[index]`, or null if it was not
 * rated there; `share` is a fraction. `spread` is the highest value minus the lowest.
 */
export function alignFacets(evaluations, language) {
  const facetsById = new Map();
  evaluations.forEach((evaluation, evaluationIndex) => {
    const totalWeight = calculateTotalWeight(evaluation.profileSnapshot);
    for (const {facetId, facetName, ...entry} of getScoredFacets(evaluation, language)) {
      if (!facetsById.has(facetId)) {
        facetsById.set(facetId, {facetId, facetName, entries: evaluations.map(() => null)});
      }
      facetsById.get(facetId).entries[evaluationIndex] = {...entry, share: entry.weight / totalWeight};
    }
  });
  return [...facetsById.values()].map(facet => {
    const values = facet.entries.filter(Boolean).map(entry => entry.value);
    return {...facet, spread: Math.max(...values) - Math.min(...values)};
  });
}

/** Returns the facet that adds most to the score of `evaluationIndex` relative to `otherIndex`, or null if none does. */
function findLargestAdvantage(sharedFacets, evaluationIndex, otherIndex) {
  function getAdvantage({entries}) {
    const pair = [entries[evaluationIndex], entries[otherIndex]];
    return (pair[0].value - pair[1].value) * sumBy(pair, entry => entry.share);
  }

  return findMaxBy(
    sharedFacets.filter(facet => getAdvantage(facet) > 0),
    getAdvantage,
  );
}

/**
 * Compares two or three scored `evaluations` over the facets that they share. The lead and both advantages are
 * between the two highest scores.
 */
export function compareEvaluations(evaluations, language) {
  const facets = alignFacets(evaluations, language);
  const sharedFacets = facets.filter(facet => !facet.entries.includes(null));
  const [leaderIndex, runnerUpIndex] = [...evaluations.keys()].sort(
    (first, second) => evaluations[second].score - evaluations[first].score,
  );
  return {
    sharedFacets,
    unsharedFacetCount: facets.length - sharedFacets.length,
    leaderIndex,
    runnerUpIndex,
    lead: subtractScores(evaluations[leaderIndex].score, evaluations[runnerUpIndex].score),
    leaderAdvantage: findLargestAdvantage(sharedFacets, leaderIndex, runnerUpIndex),
    runnerUpAdvantage: findLargestAdvantage(sharedFacets, runnerUpIndex, leaderIndex),
  };
}
