import {translateFacetName} from './catalog/translateRecords.js';
import {hasFacet} from './records.js';
import {joinRatings} from './score.js';

/** Returns draft, complete, pending or submitted. `syncQueue` holds submit entries under the evaluation's id. */
export function getEvaluationStatus(evaluation, syncQueue) {
  return evaluation.status === 'complete' && evaluation.id in syncQueue ? 'pending' : evaluation.status;
}

export function isDraft(evaluation) {
  return evaluation.status === 'draft';
}

/** Returns whether `evaluation` has a score: it is complete, pending or submitted. */
export function isScored(evaluation) {
  return !isDraft(evaluation);
}

/** Returns whether `evaluation` came from a colleague's export. */
export function isImported(evaluation) {
  return evaluation.evaluatorName !== null;
}

/** A queued evaluation is read-only, because the server may already have stored it. */
export function canDeleteEvaluation(evaluation, syncQueue) {
  return ['draft', 'complete'].includes(getEvaluationStatus(evaluation, syncQueue));
}

export function canEditEvaluation(evaluation, syncQueue) {
  return canDeleteEvaluation(evaluation, syncQueue) && !isImported(evaluation);
}

/** Returns `[{facetId, facetName, weight, value, note}]` of a scored `evaluation`, with names in `language`. */
export function getScoredFacets(evaluation, language) {
  return joinRatings(evaluation.profileSnapshot, evaluation.ratings).map(scoredFacet => ({
    ...scoredFacet,
    facetName: translateFacetName(scoredFacet, language),
  }));
}

export function countRatedFacets(profile, ratings) {
  return joinRatings(profile, ratings).filter(({value}) => value !== null).length;
}

/** Returns the non-empty `ratings` of facets that are no longer in `profile`. */
export function findUnscoredRatings(profile, ratings) {
  return ratings.filter(
    ({facetId, value, note}) => !hasFacet(profile, facetId) && (value !== null || note !== ''),
  );
}

/** Returns a copy of `ratings` with `changes` applied to the rating of `facetId`, which is added if absent. */
export function upsertRating(ratings, facetId, changes) {
  if (!hasFacet(ratings, facetId)) {
    return [...ratings, {facetId, value: null, note: '', ...changes}];
  }
  return ratings.map(rating => (rating.facetId === facetId ? {...rating, ...changes} : rating));
}
