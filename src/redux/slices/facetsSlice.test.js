import {buildFacet, buildPosition} from '@facetwise/domain/testing/builders.js';
import {buildState} from '../../testing/buildState';
import {applyActions, buildConnection, isRefused} from '../../testing/reducerTesting';
import {addFacet, deleteFacet, setFacetHidden, updateFacet} from './facetsSlice';

const id = 'facet-1';
const STATE = buildState({facets: [buildFacet()]});
const PROFILE = [{facetId: id, weight: 5}];

function buildStandardState(role) {
  return buildState({facets: [buildFacet({origin: 'standard'})], connection: buildConnection(role)});
}

function buildStateWithProfile(positionFields) {
  return buildState({
    facets: [buildFacet()],
    positions: [buildPosition({profile: PROFILE, ...positionFields})],
  });
}

describe('addFacet', () => {
  it('adds a custom facet with normalized texts', () => {
    const {facets} = applyActions(
      STATE,
      addFacet({id: 'new', name: ' Food  hygiene ', description: ' Clean '}),
    );
    expect(facets.new).toMatchObject({
      name: 'Food hygiene',
      description: 'Clean',
      custom: true,
      origin: 'local',
    });
  });

  it('stores a blank rating guide as null', () => {
    const action = addFacet({
      id: 'new',
      name: 'Hygiene',
      levelDescriptions: ['', ' ', '', '', ''],
      interviewQuestion: ' ',
    });
    expect(applyActions(STATE, action).facets.new).toMatchObject({
      levelDescriptions: null,
      interviewQuestion: null,
    });
  });

  it.each([
    ['the name of a custom facet', {name: ' SAFETY '}],
    ['the name of a common facet', {name: 'teamwork'}],
    ['a blank name', {name: ' '}],
    ['a name of 41 characters', {name: 'x'.repeat(41)}],
    ['a description of 501 characters', {description: 'x'.repeat(501)}],
    ['an interview question of 501 characters', {interviewQuestion: 'x'.repeat(501)}],
    ['fewer than five level descriptions', {levelDescriptions: ['Poor']}],
    ['an id that is in use', {id}],
  ])('refuses %s', (_description, fields) => {
    expect(isRefused(STATE, addFacet({name: 'Hygiene', ...fields}))).toBe(true);
  });

  it('refuses the name of a hidden facet', () => {
    expect(isRefused(buildState({facets: [buildFacet({hidden: true})]}), addFacet({name: 'Safety'}))).toBe(
      true,
    );
  });

  it('accepts the name of a deleted facet', () => {
    expect(isRefused(buildState({facets: [buildFacet({deleted: true})]}), addFacet({name: 'Safety'}))).toBe(
      false,
    );
  });
});

describe('updateFacet', () => {
  it('changes the description under the same name', () => {
    const {facets} = applyActions(STATE, updateFacet({id, name: 'Safety', description: 'Wears gloves'}));
    expect(facets[id].description).toBe('Wears gloves');
  });

  it('refuses the name of another facet', () => {
    expect(isRefused(STATE, updateFacet({id, name: 'Teamwork'}))).toBe(true);
  });

  it('refuses a common facet', () => {
    expect(isRefused(STATE, updateFacet({id: 'teamwork', name: 'Cooperation'}))).toBe(true);
  });
});

describe('setFacetHidden', () => {
  it('hides a common facet', () => {
    expect(applyActions(STATE, setFacetHidden({id: 'teamwork', hidden: true})).facets.teamwork.hidden).toBe(
      true,
    );
  });

  it('leaves the facet in the profiles that use it', () => {
    const {positions} = applyActions(buildStateWithProfile(), setFacetHidden({id, hidden: true}));
    expect(positions['position-1'].profile).toEqual(PROFILE);
  });

  it('hides a standard without flagging it as unpublished', () => {
    const {facets} = applyActions(buildStandardState('evaluator'), setFacetHidden({id, hidden: true}));
    expect(facets[id]).toMatchObject({hidden: true, hasUnpublishedChanges: false});
  });
});

describe('deleteFacet', () => {
  it('keeps the record of an unused custom facet', () => {
    expect(applyActions(STATE, deleteFacet({id})).facets[id]).toMatchObject({name: 'Safety', deleted: true});
  });

  it('refuses a facet that a profile uses', () => {
    expect(isRefused(buildStateWithProfile(), deleteFacet({id}))).toBe(true);
  });

  it('accepts a facet that only a deleted position uses', () => {
    expect(isRefused(buildStateWithProfile({deleted: true}), deleteFacet({id}))).toBe(false);
  });

  it('refuses a common facet', () => {
    expect(isRefused(STATE, deleteFacet({id: 'teamwork'}))).toBe(true);
  });
});

describe.each([updateFacet({id, name: 'Hygiene'}), deleteFacet({id})])('$type on a standard', action => {
  it('is refused for an evaluator', () => {
    expect(isRefused(buildStandardState('evaluator'), action)).toBe(true);
  });

  it('flags it as unpublished for a compiler', () => {
    expect(applyActions(buildStandardState('compiler'), action).facets[id].hasUnpublishedChanges).toBe(true);
  });
});
