import {canEditEvaluation} from '@facetwise/domain/evaluations.js';
import {MAX_PERSON_COUNT} from '@facetwise/domain/limits.js';
import {normalizeName} from '@facetwise/domain/names.js';
import {createPerson, isLive, isProfiled} from '@facetwise/domain/records.js';
import {createValidator} from '@facetwise/domain/schemas/createValidator.js';
import {personSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import {createPersonTombstone, isStandard} from '@facetwise/domain/standards/standardItems.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectHasPendingEvaluation, selectPersonEvaluations} from '../selectors/evaluationSelectors';
import {selectCanEditRecord} from '../selectors/permissionSelectors';
import {selectPersonCount} from '../selectors/personSelectors';
import {applyRecordChanges, prepareRecordChange} from './recordChanges';

const findPersonError = createValidator(personSchema);

function normalizePersonFields({name, kind, positionId, externalId, team}) {
  return {
    name: normalizeName(name),
    kind,
    positionId,
    externalId: normalizeName(externalId ?? '') || null,
    team: normalizeName(team ?? '') || null,
  };
}

function isAssignablePosition(state, positionId) {
  const position = state.positions[positionId];
  return isLive(position) && isProfiled(position);
}

function correctPersonKind(state, personId, kind) {
  for (const evaluation of selectPersonEvaluations(original(state), personId)) {
    if (canEditEvaluation(evaluation, state.syncQueue)) {
      state.evaluations[evaluation.id].personKind = kind;
    }
  }
}

function createDeletedPerson(person) {
  const tombstone = createPersonTombstone(person);
  return isStandard(person) ? {...tombstone, hasUnpublishedChanges: true} : tombstone;
}

export const peopleSlice = createSlice({
  name: 'people',
  initialState: INITIAL_STATE,
  reducers: {
    addPerson: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const person = createPerson({id: payload.id, ...normalizePersonFields(payload)});
        const isValid = !findPersonError(person) && isAssignablePosition(state, person.positionId);
        const isWithinLimit = selectPersonCount(original(state)) < MAX_PERSON_COUNT;
        if (isValid && isWithinLimit && !(person.id in state.people)) {
          state.people[person.id] = person;
        }
      },
    },
    /** A change of `kind` is a correction, so it also applies to the person's editable evaluations. */
    updatePerson(state, {payload}) {
      const person = state.people[payload.id];
      const fields = normalizePersonFields(payload);
      if (!selectCanEditRecord(state, person) || findPersonError({...person, ...fields})) {
        return;
      }
      // A roster import may have assigned an unprofiled position, which the person can keep.
      if (fields.positionId !== person.positionId && !isAssignablePosition(state, fields.positionId)) {
        return;
      }
      if (fields.kind !== person.kind) {
        correctPersonKind(state, person.id, fields.kind);
      }
      applyRecordChanges(person, fields);
    },
    /** Unlike updatePerson, this leaves the `personKind` of past evaluations unchanged. */
    hirePerson(state, {payload: {id}}) {
      if (selectCanEditRecord(state, state.people[id])) {
        applyRecordChanges(state.people[id], {kind: 'employee'});
      }
    },
    reassignPeople(state, {payload: {personIds, positionId}}) {
      if (!isAssignablePosition(state, positionId)) {
        return;
      }
      for (const personId of personIds) {
        if (selectCanEditRecord(state, state.people[personId])) {
          applyRecordChanges(state.people[personId], {positionId});
        }
      }
    },
    deletePerson(state, {payload: {id}}) {
      if (!selectCanEditRecord(state, state.people[id]) || selectHasPendingEvaluation(original(state), id)) {
        return;
      }
      for (const evaluation of selectPersonEvaluations(original(state), id)) {
        delete state.evaluations[evaluation.id];
      }
      state.people[id] = createDeletedPerson(state.people[id]);
    },
  },
});

export const {addPerson, updatePerson, hirePerson, reassignPeople, deletePerson} = peopleSlice.actions;
