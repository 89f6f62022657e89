import {getLiveRecords, isLive} from '@facetwise/domain/records.js';
import {buildDraft, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import fc from 'fast-check';
import {MAX_KEYS_PER_CALL} from '../services/storage/storageFormat';
import {createFakeStorage} from '../testing/createFakeStorage';
import {buildConnection, buildStateWithPerson} from '../testing/reducerTesting';
import {createStorageWithState, dispatchAndStore, launchStore} from '../testing/storageTesting';
import {completeEvaluation, deleteEvaluation} from './slices/evaluationsSlice';
import {addFacet, deleteFacet} from './slices/facetsSlice';
import {importCatalog, importEvaluations, importPeople} from './slices/importSlice';
import {deletePerson, reassignPeople} from './slices/peopleSlice';
import {addPosition, deletePosition, saveProfile} from './slices/positionsSlice';
import {enqueueSubmits} from './slices/syncQueueSlice';

function addProfiledPosition({newId: id}) {
  return [
    addFacet({id, name: id}),
    addPosition({id, title: id}),
    saveProfile({id, profile: [{facetId: id, weight: 5}]}),
  ];
}

function addDrafts({newIds, person, position}) {
  const ratings = position.profile.map(({facetId}) => ({facetId, value: 50, note: ''}));
  return [
    importEvaluations(
      newIds.map(id => buildDraft({id, personId: person.id, positionId: position.id, ratings})),
    ),
  ];
}

/** Each command returns the actions for a live `person`, their `position` and their `evaluationIds`. */
const COMMANDS = {
  addDrafts,
  addPeople: ({newId, newIds}) => [
    ...addProfiledPosition({newId}),
    importPeople(newIds.map(id => buildPerson({id, positionId: newId}))),
  ],
  restoreDeletedPosition({newId, newIds, person}) {
    const position = buildPosition({id: newId, deleted: true});
    return [importCatalog({facets: [], positions: [position]}), ...addDrafts({newIds, person, position})];
  },
  replacePosition: ({state, newId, position}) => [
    ...addProfiledPosition({newId}),
    reassignPeople({personIds: Object.keys(state.people), positionId: newId}),
    deletePosition({id: position.id}),
    ...position.profile.map(({facetId}) => deleteFacet({id: facetId})),
  ],
  replacePerson: ({newId, person}) => [importPeople([{...person, id: newId}]), deletePerson(person)],
  submitEvaluation: ({evaluationIds: [id]}) => [completeEvaluation({id}), enqueueSubmits([id])],
  deleteEvaluation: ({evaluationIds: [id]}) => [deleteEvaluation({id})],
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  personIndex: fc.nat(3),
  recordCount: fc.constantFrom(1, 3, MAX_KEYS_PER_CALL - 1, MAX_KEYS_PER_CALL + 20),
  // A step that is not awaited is written together with the next one.
  isAwaited: fc.boolean(),
});

function createActions(state, {commandName, personIndex, recordCount}, newId) {
  const people = getLiveRecords(state.people);
  const person = people[personIndex % people.length];
  return COMMANDS[commandName]({
    state,
    newId,
    newIds: Array.from({length: recordCount}, (_, index) => `${newId}-${index}`),
    person,
    position: state.positions[person.positionId],
    evaluationIds: Object.keys(state.evaluations).filter(id => state.evaluations[id].personId === person.id),
  });
}

function findRecordWithBrokenReference({facets, positions, people, evaluations, syncQueue}) {
  return (
    getLiveRecords(positions).find(({profile}) => profile.some(({facetId}) => !isLive(facets[facetId]))) ??
    getLiveRecords(people).find(({positionId}) => !isLive(positions[positionId])) ??
    Object.values(evaluations).find(
      ({personId, positionId, ratings}) =>
        !isLive(people[personId]) || !positions[positionId] || ratings.some(({facetId}) => !facets[facetId]),
    ) ??
    Object.values(syncQueue).find(({id}) => evaluations[id]?.status !== 'complete')
  );
}

async function checkLaunchAfterEachWrite(steps) {
  const storage = await createStorageWithState(
    buildStateWithPerson({connection: buildConnection('evaluator')}),
  );
  const interruptedStorage = createFakeStorage(storage.getEntries());
  const store = await launchStore(storage);
  for (const [index, step] of steps.entries()) {
    const write = dispatchAndStore(store, ...createActions(store.getState(), step, `step-${index}`));
    if (step.isAwaited) {
      await write;
    }
  }
  await dispatchAndStore(store);

  for (const entries of storage.writes) {
    await interruptedStorage.setMany(entries);
    const state = (await launchStore(interruptedStorage)).getState();
    expect(state.storageStatus.unreadableRecordCount).toBe(0);
    expect(findRecordWithBrokenReference(state)).toBeUndefined();
  }
}

it('after a stop at any storage write, no record refers to a missing or deleted one', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 2, maxLength: 8}), checkLaunchAfterEachWrite),
    {
      numRuns: 40,
      seed: 1,
      includeErrorInReport: true,
    },
  ));
