import {groupBy, sumBy} from './collections.js';
import {compareNames, getNameKey} from './names.js';
import {convertToTenths, divideToOneDecimal, joinRatings} from './score.js';

/**
 * Returns the subtotal of one `evaluation`. A subtotal holds the sums of any number of evaluations that have
 * the same position and facets, so a database can compute it without returning each evaluation.
 */
export function createSubtotal(evaluation) {
  return {
    positionId: evaluation.positionId,
    positionTitle: evaluation.positionTitle,
    evaluationCount: 1,
    scoreTenthsSum: convertToTenths(evaluation.score),
    facets: joinRatings(evaluation.profileSnapshot, evaluation.ratings).map(rating => ({
      facetId: rating.facetId,
      name: rating.facetName,
      ratingCount: 1,
      ratingSum: rating.value,
    })),
  };
}

/** Every phone has its own ids for local positions, so those are matched by title. */
function getPositionKey({positionOrigin, positionId, positionTitle}) {
  return positionOrigin === 'standard' ? `standard:${positionId}` : `local:${getNameKey(positionTitle)}`;
}

function summarizeFacet(facetSubtotals) {
  const [{facetId, name}] = facetSubtotals;
  const ratingCount = sumBy(facetSubtotals, subtotal => subtotal.ratingCount);
  const ratingSum = sumBy(facetSubtotals, subtotal => subtotal.ratingSum);
  return {facetId, name, ratingCount, averageRating: divideToOneDecimal(ratingSum, ratingCount)};
}

function summarizePosition(subtotals) {
  const [{positionTitle, positionOrigin}] = subtotals;
  const evaluationCount = sumBy(subtotals, subtotal => subtotal.evaluationCount);
  const scoreTenthsSum = sumBy(subtotals, subtotal => subtotal.scoreTenthsSum);
  const facetSubtotals = subtotals.flatMap(subtotal => subtotal.facets);
  return {
    title: positionTitle,
    origin: positionOrigin,
    evaluationCount,
    averageScore: divideToOneDecimal(scoreTenthsSum, 10 * evaluationCount),
    facets: [...groupBy(facetSubtotals, ({facetId}) => facetId).values()].map(summarizeFacet),
  };
}

/**
 * Returns the `positions` of a Summary, highest average first, from `subtotals` that also have a
 * `positionOrigin`. Titles and facet names come from the first subtotal that has them.
 */
export function summarizePositions(subtotals) {
  return [...groupBy(subtotals, getPositionKey).values()]
    .map(summarizePosition)
    .sort(
      (first, second) => second.averageScore - first.averageScore || compareNames(first.title, second.title),
    );
}

/**
 * Returns the Summary record of `evaluations`, which also have `positionTitle` and `positionOrigin`. Drafts
 * (null `score`) enter no average.
 */
export function summarizeEvaluations({evaluations, statusCounts, periodLabels}) {
  const subtotals = evaluations
    .filter(({score}) => score !== null)
    .map(evaluation => ({...createSubtotal(evaluation), positionOrigin: evaluation.positionOrigin}));
  return {statusCounts, periodLabels, positions: summarizePositions(subtotals)};
}
