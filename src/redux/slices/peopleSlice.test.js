import {MAX_PERSON_COUNT} from '@facetwise/domain/limits.js';
import {buildDraft, buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {
  applyActions,
  buildConnection,
  buildStateWithPerson,
  buildSyncQueue,
  isRefused,
} from '../../testing/reducerTesting';
import {addPerson, deletePerson, hirePerson, reassignPeople, updatePerson} from './peopleSlice';

const id = 'person-1';
const UNPROFILED_POSITION_ID = 'sales-associate';
const FIELDS = {name: 'Ana Ribeiro', kind: 'employee', positionId: 'position-1'};

function buildPeopleState(options) {
  const positions = [
    buildPosition(),
    buildPosition({id: 'position-2', title: 'Baker'}),
    buildPosition({id: 'deleted-position', deleted: true}),
  ];
  return buildStateWithPerson({positions, ...options});
}

const STATE = buildPeopleState();

describe('addPerson', () => {
  function buildFullState() {
    const people = Array.from({length: MAX_PERSON_COUNT}, (_, index) => buildPerson({id: `person-${index}`}));
    return buildPeopleState({people});
  }

  it('normalizes the texts and stores a blank optional field as null', () => {
    const action = addPerson({...FIELDS, id: 'new', name: ' Li   Wei ', externalId: ' 007 ', team: ' '});
    expect(applyActions(STATE, action).people.new).toMatchObject({
      name: 'Li Wei',
      externalId: '007',
      team: null,
    });
  });

  it('accepts a namesake in the same position', () => {
    expect(isRefused(STATE, addPerson(FIELDS))).toBe(false);
  });

  it('refuses an id that is in use', () => {
    expect(isRefused(STATE, addPerson({...FIELDS, id, name: 'Li Wei'}))).toBe(true);
  });

  it('refuses a person beyond MAX_PERSON_COUNT', () => {
    expect(isRefused(buildFullState(), addPerson(FIELDS))).toBe(true);
  });

  it('does not count deleted people toward MAX_PERSON_COUNT', () => {
    expect(isRefused(applyActions(buildFullState(), deletePerson({id})), addPerson(FIELDS))).toBe(false);
  });
});

describe.each([
  ['a blank name', {name: ' '}],
  ['a name of 81 characters', {name: 'x'.repeat(81)}],
  ['an externalId of 81 characters', {externalId: 'x'.repeat(81)}],
  ['a team of 81 characters', {team: 'x'.repeat(81)}],
  ['an unknown kind', {kind: 'contractor'}],
  ['an unprofiled position', {positionId: UNPROFILED_POSITION_ID}],
  ['a deleted position', {positionId: 'deleted-position'}],
  ['an unknown position', {positionId: 'unknown'}],
])('%s', (_description, fields) => {
  it('is refused by addPerson', () => {
    expect(isRefused(STATE, addPerson({...FIELDS, ...fields}))).toBe(true);
  });

  it('is refused by updatePerson', () => {
    expect(isRefused(STATE, updatePerson({id, ...FIELDS, ...fields}))).toBe(true);
  });
});

describe('updatePerson', () => {
  const correctKind = updatePerson({id, ...FIELDS, kind: 'candidate'});

  it('lets a person keep an unprofiled position', () => {
    const state = buildPeopleState({people: [buildPerson({positionId: UNPROFILED_POSITION_ID})]});
    const action = updatePerson({id, ...FIELDS, name: 'Ana Lima', positionId: UNPROFILED_POSITION_ID});
    expect(applyActions(state, action).people[id].name).toBe('Ana Lima');
  });

  it('leaves past evaluations in their position', () => {
    const state = buildPeopleState({evaluations: [buildEvaluation()]});
    const {people, evaluations} = applyActions(
      state,
      updatePerson({id, ...FIELDS, positionId: 'position-2'}),
    );
    expect(people[id].positionId).toBe('position-2');
    expect(evaluations['evaluation-1'].positionId).toBe('position-1');
  });

  it.each([buildDraft(), buildEvaluation()])('corrects the kind of a $status evaluation', evaluation => {
    const {evaluations} = applyActions(buildPeopleState({evaluations: [evaluation]}), correctKind);
    expect(evaluations['evaluation-1'].personKind).toBe('candidate');
  });

  it.each([
    ['a Pending', {evaluations: [buildEvaluation()], syncQueue: buildSyncQueue('evaluation-1')}],
    ['a submitted', {evaluations: [buildEvaluation({status: 'submitted'})]}],
    ['an imported', {evaluations: [buildEvaluation({evaluatorName: 'Helen Park'})]}],
  ])('leaves the kind of %s evaluation unchanged', (_description, options) => {
    const {evaluations} = applyActions(buildPeopleState(options), correctKind);
    expect(evaluations['evaluation-1'].personKind).toBe('employee');
  });
});

describe('hirePerson', () => {
  const state = buildPeopleState({
    people: [buildPerson({kind: 'candidate'})],
    evaluations: [buildEvaluation({personKind: 'candidate'})],
  });

  it('makes a candidate an employee', () => {
    expect(applyActions(state, hirePerson({id})).people[id].kind).toBe('employee');
  });

  it('leaves the interviews labelled candidate', () => {
    expect(applyActions(state, hirePerson({id})).evaluations['evaluation-1'].personKind).toBe('candidate');
  });
});

describe('reassignPeople', () => {
  it('moves only the given people', () => {
    const state = buildPeopleState({people: [buildPerson(), buildPerson({id: 'person-2'})]});
    const {people} = applyActions(state, reassignPeople({personIds: [id], positionId: 'position-2'}));
    expect(Object.values(people).map(person => person.positionId)).toEqual(['position-2', 'position-1']);
  });

  it('refuses an unprofiled position', () => {
    expect(isRefused(STATE, reassignPeople({personIds: [id], positionId: UNPROFILED_POSITION_ID}))).toBe(
      true,
    );
  });
});

describe('deletePerson', () => {
  it('leaves a tombstone without the name', () => {
    expect(applyActions(STATE, deletePerson({id})).people[id]).toEqual({id, deleted: true});
  });

  it('erases the evaluations of that person only', () => {
    const state = buildPeopleState({
      people: [buildPerson(), buildPerson({id: 'person-2'})],
      evaluations: [
        buildDraft({id: 'draft'}),
        buildEvaluation({id: 'submitted', status: 'submitted'}),
        buildEvaluation({id: 'other', personId: 'person-2'}),
      ],
    });
    expect(Object.keys(applyActions(state, deletePerson({id})).evaluations)).toEqual(['other']);
  });

  it('refuses a person with a Pending evaluation', () => {
    const state = buildPeopleState({
      evaluations: [buildEvaluation()],
      syncQueue: buildSyncQueue('evaluation-1'),
    });
    expect(isRefused(state, deletePerson({id}))).toBe(true);
  });
});

describe.each([
  updatePerson({id, ...FIELDS, name: 'Ana Lima'}),
  hirePerson({id}),
  reassignPeople({personIds: [id], positionId: 'position-2'}),
  deletePerson({id}),
])('$type', action => {
  function buildStandardState(role) {
    return buildPeopleState({
      people: [buildPerson({origin: 'standard', kind: 'candidate'})],
      connection: buildConnection(role),
    });
  }

  it('is refused on a standard for an evaluator', () => {
    expect(isRefused(buildStandardState('evaluator'), action)).toBe(true);
  });

  it('flags a standard as unpublished for a compiler', () => {
    expect(applyActions(buildStandardState('compiler'), action).people[id].hasUnpublishedChanges).toBe(true);
  });

  it('is refused on a deleted person', () => {
    expect(isRefused(buildPeopleState({people: [{id, deleted: true}]}), action)).toBe(true);
  });
});
