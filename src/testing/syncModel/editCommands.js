// A command receives a phone, and two generated numbers from which it chooses its records and values.
import {canDeleteEvaluation, canEditEvaluation, isScored} from '@facetwise/domain/evaluations.js';
import {getLiveRecords} from '@facetwise/domain/records.js';
import {calculateScore, joinRatings} from '@facetwise/domain/score.js';
import {selectPersonEvaluations} from '../../redux/selectors/evaluationSelectors';
import {selectNamesakes} from '../../redux/selectors/standardsSelectors';
import * as evaluationActions from '../../redux/slices/evaluationsSlice';
import * as facetActions from '../../redux/slices/facetsSlice';
import * as personActions from '../../redux/slices/peopleSlice';
import * as positionActions from '../../redux/slices/positionsSlice';
import * as standardsActions from '../../redux/slices/standardsSlice';

// Few names, so that the two phones often use the same one.
const TITLES = ['Barista', 'Baker', 'baker', 'Baker (local)', 'Porter'];
const FACET_NAMES = ['Safety', 'Hygiene', 'Speed'];
const PERSON_NAMES = ['Ana Ribeiro', 'Noah Fischer', 'Grace Kim'];
const RATING_VALUES = [0, 20, 35, 70, 85, 100];

function pickItem(items, choice) {
  return items[choice % items.length];
}

export function pickRecord(phone, collectionName, choice) {
  const records = getLiveRecords(phone.getState()[collectionName]);
  return pickItem(collectionName === 'facets' ? records.filter(facet => facet.custom) : records, choice);
}

/** Returns a command that calls `editRecord(phone, record, choice)` if `collectionName` has a record. */
function createRecordCommand(collectionName, editRecord) {
  return ({phone, first, second}) => {
    const record = pickRecord(phone, collectionName, first);
    if (record) {
      editRecord(phone, record, second);
    }
  };
}

function createProfile(phone, choice) {
  const facetIds = ['teamwork', pickRecord(phone, 'facets', choice)?.id ?? 'judgment'];
  return facetIds.map((facetId, index) => ({facetId, weight: pickItem([1, 3, 7, 10], choice + index)}));
}

function createEvaluationFields(profile, choice) {
  const ratings = profile.map(({facetId}, index) => ({
    facetId,
    value: pickItem(RATING_VALUES, choice + index),
    note: '',
  }));
  return {ratings, comment: '', periodLabel: 'Q4 2026', date: '2026-12-14'};
}

function saveDraft(phone, person, choice) {
  const {profile} = phone.getState().positions[person.positionId];
  const draft = {id: phone.createId(), personId: person.id, ...createEvaluationFields(profile, choice)};
  phone.dispatch(evaluationActions.saveDraft(draft));
  return {id: draft.id, expectedScore: calculateScore(joinRatings(profile, draft.ratings))};
}

export const EDIT_COMMANDS = {
  addFacet({phone, first}) {
    phone.dispatch(facetActions.addFacet({id: phone.createId(), name: pickItem(FACET_NAMES, first)}));
  },
  renameFacet: createRecordCommand('facets', (phone, {id}, choice) => {
    phone.dispatch(facetActions.updateFacet({id, name: pickItem(FACET_NAMES, choice)}));
  }),
  deleteFacet: createRecordCommand('facets', (phone, {id}) => phone.dispatch(facetActions.deleteFacet({id}))),

  addPosition({phone, first, second}) {
    const id = phone.createId();
    phone.dispatch(positionActions.addPosition({id, title: pickItem(TITLES, first)}));
    phone.dispatch(positionActions.saveProfile({id, profile: createProfile(phone, second)}));
  },
  renamePosition: createRecordCommand('positions', (phone, {id}, choice) => {
    phone.dispatch(positionActions.renamePosition({id, title: pickItem(TITLES, choice)}));
  }),
  saveProfile: createRecordCommand('positions', (phone, {id}, choice) => {
    phone.dispatch(positionActions.saveProfile({id, profile: createProfile(phone, choice)}));
  }),
  deletePosition: createRecordCommand('positions', (phone, {id}) =>
    phone.dispatch(positionActions.deletePosition({id})),
  ),

  addPerson: createRecordCommand('positions', (phone, position, choice) => {
    const name = pickItem(PERSON_NAMES, choice);
    phone.dispatch(
      personActions.addPerson({id: phone.createId(), name, kind: 'employee', positionId: position.id}),
    );
  }),
  updatePerson: createRecordCommand('people', (phone, person, choice) => {
    const positionId = pickRecord(phone, 'positions', choice)?.id;
    phone.dispatch(personActions.updatePerson({...person, name: pickItem(PERSON_NAMES, choice), positionId}));
  }),
  deletePerson: createRecordCommand('people', (phone, {id}) => {
    const evaluations = selectPersonEvaluations(phone.getState(), id);
    phone.dispatch(personActions.deletePerson({id}));
    if (phone.getState().people[id].deleted) {
      evaluations.forEach(evaluation => phone.expectScore(evaluation.id, null));
    }
  }),

  saveDraft: createRecordCommand('people', saveDraft),
  completeEvaluation: createRecordCommand('people', (phone, person, choice) => {
    const {id, expectedScore} = saveDraft(phone, person, choice);
    phone.dispatch(evaluationActions.completeEvaluation({id}));
    phone.expectScore(id, expectedScore);
  }),
  correctEvaluation: createRecordCommand('evaluations', (phone, evaluation, choice) => {
    const {id, profileSnapshot} = evaluation;
    const fields = createEvaluationFields(profileSnapshot, choice);
    if (isScored(evaluation) && canEditEvaluation(evaluation, phone.getState().syncQueue)) {
      phone.expectScore(id, calculateScore(joinRatings(profileSnapshot, fields.ratings)));
    }
    phone.dispatch(evaluationActions.correctEvaluation({id, ...fields}));
  }),
  deleteEvaluation: createRecordCommand('evaluations', (phone, evaluation) => {
    if (canDeleteEvaluation(evaluation, phone.getState().syncQueue)) {
      phone.expectScore(evaluation.id, null);
    }
    phone.dispatch(evaluationActions.deleteEvaluation(evaluation));
  }),
  moveEvaluations({phone, first}) {
    const namesake = pickItem(selectNamesakes(phone.getState()), first);
    if (namesake) {
      const ids = {localPersonId: namesake.localPerson.id, standardPersonId: namesake.standardPerson.id};
      phone.dispatch(standardsActions.moveEvaluations(ids));
    }
  },
};
