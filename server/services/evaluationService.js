import {isTimestamp} from '@facetwise/domain/dates.js';
import {calculateScore, joinRatings} from '@facetwise/domain/score.js';
import {ApiError} from '../errors.js';
import {assertWorkspaceFound} from './permissions.js';
import {assertUnique} from './uniqueness.js';

/** Verifies the ratings and score of `submission`, and returns it in its stored form. */
function normalizeSubmission(submission) {
  const {profileSnapshot, ratings, score} = submission;
  assertUnique(
    'facetId in profileSnapshot',
    profileSnapshot.map(({facetId}) => facetId),
  );
  const weightedRatings = joinRatings(profileSnapshot, ratings);
  if (ratings.length !== profileSnapshot.length || weightedRatings.some(({value}) => value === null)) {
    throw new ApiError(
      'invalid_input',
      'ratings must have exactly one entry for each facet of profileSnapshot',
    );
  }
  const expectedScore = calculateScore(weightedRatings);
  if (score !== expectedScore) {
    throw new ApiError(
      'invalid_input',
      `score must be ${expectedScore} for these ratings, received ${score}`,
    );
  }
  // A value that PostgreSQL cannot parse would fail the other submissions of the same INSERT too.
  const createdAt = new Date(submission.createdAt).toISOString();
  if (!isTimestamp(createdAt)) {
    throw new ApiError(
      'invalid_input',
      `createdAt must be in the years 1000 to 9999 in UTC, received ${createdAt}`,
    );
  }

  return {
    ...submission,
    createdAt,
    comment: submission.comment ?? '',
    ratings: weightedRatings.map(({facetId, value, note}) => ({facetId, value, note})),
  };
}

export function createEvaluationService({repositories}) {
  /** Returns the ApiError that says why `evaluation` was not inserted. */
  async function explainRefusal({workspaceId, userId}, evaluation) {
    const stored = await repositories.evaluations.findEvaluation(workspaceId, evaluation.id);
    if (stored) {
      // Only its author may read a stored evaluation back.
      const responseFields = stored.evaluatorId === userId ? {evaluation: stored} : {};
      return new ApiError('already_submitted', `id "${evaluation.id}" was already submitted`, {
        responseFields,
      });
    }
    assertWorkspaceFound((await repositories.workspaces.findWorkspace(workspaceId)) !== null);
    return new ApiError('person_erased', `personId "${evaluation.personId}" was erased`);
  }

  return {
    async submitEvaluation(caller, submission) {
      const evaluation = normalizeSubmission(submission);
      const isInserted = await repositories.evaluations.insertEvaluation(
        caller.workspaceId,
        caller.userId,
        evaluation,
      );
      if (!isInserted) {
        throw await explainRefusal(caller, evaluation);
      }
    },

    async listEvaluations(caller, {cursor = '0', limit, ...filters}) {
      // The extra row shows whether another page exists.
      const rows = await repositories.evaluations.listEvaluationPage(caller.workspaceId, filters, {
        afterSequenceNumber: Number(cursor),
        limit: limit + 1,
      });
      const evaluations = rows.slice(0, limit);
      return {
        evaluations,
        nextCursor: rows.length > limit ? String(evaluations.at(-1).sequenceNumber) : null,
      };
    },
  };
}
