import {canDeleteEvaluation, canEditEvaluation} from '@facetwise/domain/evaluations.js';
import {normalizeName, sanitizeText} from '@facetwise/domain/names.js';
import {createDraft, hasUniqueFacets, isLive} from '@facetwise/domain/records.js';
import {createValidator} from '@facetwise/domain/schemas/createValidator.js';
import {evaluationSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import {calculateScore, joinRatings} from '@facetwise/domain/score.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectFacetsById} from '../selectors/facetSelectors';
import {prepareRecordChange} from './recordChanges';

const findEvaluationError = createValidator(evaluationSchema);

function normalizeEditableFields({ratings, comment, periodLabel, date, timestamp}) {
  return {
    ratings: ratings.map(({facetId, value, note}) => ({facetId, value, note: sanitizeText(note).trim()})),
    comment: sanitizeText(comment).trim(),
    periodLabel: normalizeName(periodLabel),
    date,
    updatedAt: timestamp,
  };
}

/** Returns the stored evaluation `id` if it has `status` and the user may edit it, or else null. */
function findEditableEvaluation(state, id, status) {
  const evaluation = original(state).evaluations[id];
  return evaluation?.status === status && canEditEvaluation(evaluation, state.syncQueue) ? evaluation : null;
}

/** A draft that broke one of these rules would make every later backup fail validation. */
function isDraftAllowed(state, draft) {
  const {facets} = original(state);
  return (
    !findEvaluationError(draft) &&
    hasUniqueFacets(draft.ratings) &&
    draft.ratings.every(({facetId}) => facetId in facets)
  );
}

function startDraft(state, {id, personId, timestamp}) {
  const person = state.people[personId];
  return isLive(person)
    ? createDraft({
        id,
        personId,
        personKind: person.kind,
        positionId: person.positionId,
        createdAt: timestamp,
      })
    : null;
}

/** Stores `evaluation` as complete, scored against `profileSnapshot`, unless one of its facets is unrated. */
function storeCompleteEvaluation(state, evaluation, profileSnapshot) {
  const scoredFacets = joinRatings(profileSnapshot, evaluation.ratings);
  if (scoredFacets.length > 0 && scoredFacets.every(({value}) => value !== null)) {
    state.evaluations[evaluation.id] = {
      ...evaluation,
      status: 'complete',
      profileSnapshot,
      ratings: scoredFacets.map(({facetId, value, note}) => ({facetId, value, note})),
      score: calculateScore(scoredFacets),
    };
  }
}

export const evaluationsSlice = createSlice({
  name: 'evaluations',
  initialState: INITIAL_STATE,
  reducers: {
    /** Updates the draft `id`, or creates it for the current position and kind of `personId`. */
    saveDraft: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const draft =
          payload.id in state.evaluations
            ? findEditableEvaluation(state, payload.id, 'draft')
            : startDraft(state, payload);
        const updatedDraft = {...draft, ...normalizeEditableFields(payload)};
        if (draft && isDraftAllowed(state, updatedDraft)) {
          state.evaluations[payload.id] = updatedDraft;
        }
      },
    },
    /** Freezes the position's current profile as the profileSnapshot. */
    completeEvaluation: {
      prepare: prepareRecordChange,
      reducer(state, {payload: {id, timestamp}}) {
        const draft = findEditableEvaluation(state, id, 'draft');
        if (!draft) {
          return;
        }
        const facetsById = selectFacetsById(original(state));
        const profileSnapshot = state.positions[draft.positionId].profile.map(({facetId, weight}) => ({
          facetId,
          facetName: facetsById[facetId].name,
          weight,
        }));
        storeCompleteEvaluation(state, {...draft, updatedAt: timestamp}, profileSnapshot);
      },
    },
    correctEvaluation: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const evaluation = findEditableEvaluation(state, payload.id, 'complete');
        const correctedEvaluation = {...evaluation, ...normalizeEditableFields(payload)};
        if (evaluation && !findEvaluationError(correctedEvaluation)) {
          storeCompleteEvaluation(state, correctedEvaluation, evaluation.profileSnapshot);
        }
      },
    },
    deleteEvaluation(state, {payload: {id}}) {
      if (id in state.evaluations && canDeleteEvaluation(state.evaluations[id], state.syncQueue)) {
        delete state.evaluations[id];
      }
    },
  },
});

export const {saveDraft, completeEvaluation, correctEvaluation, deleteEvaluation} = evaluationsSlice.actions;
