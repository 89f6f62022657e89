import {groupBy} from '../collections.js';
import {isDraft, isImported} from '../evaluations.js';
import {createFacet, isLive} from '../records.js';
import {joinRatings} from '../score.js';

/** Returns whether `evaluation` exists, is complete and was written on this phone. */
export function isSubmittable(evaluation) {
  return evaluation?.status === 'complete' && !isImported(evaluation);
}

/** Returns the fields that the evaluator entered, in a fixed key order so that they compare as JSON. */
function getContent({personKind, periodLabel, date, score, comment, profileSnapshot, ratings}) {
  const scoredFacets = joinRatings(profileSnapshot, ratings);
  return {
    personKind,
    periodLabel,
    date,
    score,
    comment: comment ?? '',
    profileSnapshot: scoredFacets.map(({facetId, facetName, weight}) => ({facetId, facetName, weight})),
    ratings: scoredFacets.map(({facetId, value, note}) => ({facetId, value, note})),
  };
}

export function hasSameContent(evaluation, submission) {
  return JSON.stringify(getContent(evaluation)) === JSON.stringify(getContent(submission));
}

/** Returns the request body that submits `evaluation`. */
export function createSubmission(evaluation, {personName, positionTitle}) {
  const {id, personId, positionId, createdAt} = evaluation;
  return {id, personId, personName, positionId, positionTitle, createdAt, ...getContent(evaluation)};
}

/**
 * Returns the phone's `evaluation` with the content of the server's `submission`, and a deleted facet record for
 * each facet of the submission that `records` lacks.
 */
export function adoptSubmission(records, submission) {
  const evaluation = records.evaluations[submission.id];
  const {personId, positionId, profileSnapshot} = submission;
  return {
    evaluation: {
      ...evaluation,
      ...getContent(submission),
      personId: isLive(records.people[personId]) ? personId : evaluation.personId,
      positionId: positionId in records.positions ? positionId : evaluation.positionId,
      status: 'submitted',
    },
    missingFacets: profileSnapshot
      .filter(({facetId}) => !(facetId in records.facets))
      .map(({facetId, facetName}) => createFacet({id: facetId, name: facetName, deleted: true})),
  };
}

/** Returns the counts of the user's own unsubmitted `evaluations` by period and kind, with no names or ratings. */
export function countProgress(evaluations) {
  const unsubmittedEvaluations = evaluations.filter(
    evaluation => evaluation.status !== 'submitted' && !isImported(evaluation),
  );
  const groups = groupBy(
    unsubmittedEvaluations,
    ({personKind, periodLabel}) => `${personKind}:${periodLabel}`,
  );
  return [...groups.values()].map(group => {
    const draftCount = group.filter(isDraft).length;
    const [{periodLabel, personKind}] = group;
    return {periodLabel, kind: personKind, draftCount, completeCount: group.length - draftCount};
  });
}
