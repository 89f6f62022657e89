import {buildEvaluation, buildFacet, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {buildState} from '../../testing/buildState';
import {applyActions, buildConnection, buildStateWithPerson, isRefused} from '../../testing/reducerTesting';
import {selectPosition} from '../selectors/positionSelectors';
import {addPosition, deletePosition, renamePosition, saveProfile} from './positionsSlice';

const id = 'position-1';
const STATE = buildState({positions: [buildPosition()]});
const PROFILE = [{facetId: 'judgment', weight: 3}];

function buildStandardState(role) {
  return buildState({positions: [buildPosition({origin: 'standard'})], connection: buildConnection(role)});
}

describe('addPosition', () => {
  it('adds a local, unprofiled position with a normalized title', () => {
    const {positions} = applyActions(STATE, addPosition({id: 'new', title: '  Head   Baker '}));
    expect(positions.new).toMatchObject({title: 'Head Baker', profile: [], origin: 'local', seeded: false});
  });

  it.each([
    ['a title that differs only in case and spaces', ' sales  associate '],
    ['a blank title', '   '],
    ['a title of 61 characters', 'x'.repeat(61)],
  ])('refuses %s', (_description, title) => {
    expect(isRefused(STATE, addPosition({title}))).toBe(true);
  });

  it('accepts a title of 60 characters', () => {
    expect(isRefused(STATE, addPosition({title: 'x'.repeat(60)}))).toBe(false);
  });

  it('refuses a title that differs only in Unicode composition', () => {
    const state = buildState({positions: [buildPosition({title: 'Caf\u00e9 Lead'})]});
    expect(isRefused(state, addPosition({title: 'Cafe\u0301 Lead'}))).toBe(true);
  });

  it('refuses the translated title of a seeded position', () => {
    const state = buildState({settings: {language: 'pt'}});
    const {title} = selectPosition(state, 'sales-associate');
    expect(isRefused(state, addPosition({title}))).toBe(true);
  });

  it('refuses an id that is in use', () => {
    expect(isRefused(STATE, addPosition({id, title: 'Baker'}))).toBe(true);
  });

  it('accepts the title of a deleted position', () => {
    const state = applyActions(STATE, deletePosition({id}));
    expect(isRefused(state, addPosition({title: 'Barista'}))).toBe(false);
  });

  it('lets an evaluator duplicate a standard as a local position', () => {
    const action = addPosition({id: 'new', title: 'Baker', sourcePositionId: id});
    const {positions} = applyActions(buildStandardState('evaluator'), action);
    expect(positions.new).toMatchObject({origin: 'local', profile: buildPosition().profile});
  });

  it('refuses to duplicate a deleted position', () => {
    const state = applyActions(STATE, deletePosition({id}));
    expect(isRefused(state, addPosition({title: 'Baker', sourcePositionId: id}))).toBe(true);
  });
});

describe('renamePosition', () => {
  it('stops translating a seeded title', () => {
    const state = applyActions(
      buildState({settings: {language: 'pt'}}),
      renamePosition({id: 'sales-associate', title: 'Seller'}),
    );
    expect(selectPosition(state, 'sales-associate').title).toBe('Seller');
  });

  it('leaves a seeded position unchanged when its title is saved as shown', () => {
    expect(isRefused(STATE, renamePosition({id: 'sales-associate', title: 'Sales Associate'}))).toBe(true);
  });

  it('accepts a change of case in its own title', () => {
    expect(applyActions(STATE, renamePosition({id, title: 'BARISTA'})).positions[id].title).toBe('BARISTA');
  });

  it('refuses the title of another position', () => {
    expect(isRefused(STATE, renamePosition({id, title: 'sales associate'}))).toBe(true);
  });
});

describe('saveProfile', () => {
  function isProfileSizeRefused(facetCount) {
    const facets = Array.from({length: facetCount}, (_, index) => buildFacet({id: `facet-${index}`}));
    const profile = facets.map(facet => ({facetId: facet.id, weight: 1}));
    return isRefused(buildState({facets, positions: [buildPosition()]}), saveProfile({id, profile}));
  }

  it('replaces the profile', () => {
    expect(applyActions(STATE, saveProfile({id, profile: PROFILE})).positions[id].profile).toEqual(PROFILE);
  });

  it('leaves past evaluations unchanged', () => {
    const state = buildStateWithPerson({evaluations: [buildEvaluation()]});
    expect(applyActions(state, saveProfile({id, profile: PROFILE})).evaluations).toBe(state.evaluations);
  });

  it.each([
    ['an empty profile', []],
    ['a weight of 0', [{facetId: 'teamwork', weight: 0}]],
    ['a weight of 11', [{facetId: 'teamwork', weight: 11}]],
    ['a fractional weight', [{facetId: 'teamwork', weight: 1.5}]],
    ['a repeated facet', [...PROFILE, ...PROFILE]],
    ['an unknown facet', [{facetId: 'unknown', weight: 1}]],
  ])('refuses %s', (_description, profile) => {
    expect(isRefused(STATE, saveProfile({id, profile}))).toBe(true);
  });

  it('refuses a deleted facet', () => {
    const state = buildStateWithPerson({facets: [buildFacet({deleted: true})]});
    expect(isRefused(state, saveProfile({id, profile: [{facetId: 'facet-1', weight: 1}]}))).toBe(true);
  });

  it('accepts 50 facets', () => {
    expect(isProfileSizeRefused(50)).toBe(false);
  });

  it('refuses 51 facets', () => {
    expect(isProfileSizeRefused(51)).toBe(true);
  });
});

describe('deletePosition', () => {
  it('refuses a position that has people', () => {
    expect(isRefused(buildStateWithPerson(), deletePosition({id}))).toBe(true);
  });

  it('keeps the title and profile of a position that has only evaluations', () => {
    const state = buildStateWithPerson({
      people: [buildPerson({positionId: 'sales-associate'})],
      evaluations: [buildEvaluation()],
    });
    const {positions} = applyActions(state, deletePosition({id}));
    expect(positions[id]).toMatchObject({deleted: true, title: 'Barista', profile: buildPosition().profile});
  });
});

describe.each([
  renamePosition({id, title: 'Baker'}),
  saveProfile({id, profile: PROFILE}),
  deletePosition({id}),
])('$type', action => {
  it('is refused on a standard for an evaluator', () => {
    expect(isRefused(buildStandardState('evaluator'), action)).toBe(true);
  });

  it('flags a standard as unpublished for a compiler', () => {
    expect(applyActions(buildStandardState('compiler'), action).positions[id].hasUnpublishedChanges).toBe(
      true,
    );
  });

  it('is refused on a deleted position', () => {
    expect(isRefused(buildState({positions: [buildPosition({deleted: true})]}), action)).toBe(true);
  });
});

it('saving an unchanged standard profile does not flag it as unpublished', () => {
  const {positions} = applyActions(
    buildStandardState('compiler'),
    saveProfile({id, profile: buildPosition().profile}),
  );
  expect(positions[id].hasUnpublishedChanges).toBe(false);
});
