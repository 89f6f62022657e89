import {
  buildDraft,
  buildEvaluation,
  buildPerson,
  buildPosition,
  buildScoredFields,
} from '@facetwise/domain/testing/builders.js';
import {applyActions, buildStateWithPerson, buildSyncQueue, isRefused} from '../../testing/reducerTesting';
import {completeEvaluation, correctEvaluation, deleteEvaluation, saveDraft} from './evaluationsSlice';
import {saveProfile} from './positionsSlice';

const id = 'evaluation-1';
const STATE = buildStateWithPerson();
const COMPLETE_STATE = buildStateWithPerson({evaluations: [buildEvaluation()]});

/** Returns the ratings of teamwork (weight 8) and creativity (weight 2). */
function buildRatings(teamworkValue, creativityValue) {
  return [
    {facetId: 'teamwork', value: teamworkValue, note: ''},
    {facetId: 'creativity', value: creativityValue, note: ''},
  ];
}

function buildFields(overrides) {
  return {
    id,
    personId: 'person-1',
    ratings: buildRatings(60, 100),
    comment: '',
    periodLabel: 'Q4 2026',
    date: '2026-12-14',
    ...overrides,
  };
}

function buildDraftState(ratings, options) {
  return buildStateWithPerson({evaluations: [buildDraft({ratings})], ...options});
}

describe('saveDraft', () => {
  it('starts an unscored draft in the current position and kind of the person', () => {
    const state = buildStateWithPerson({people: [buildPerson({kind: 'candidate'})]});
    expect(applyActions(state, saveDraft(buildFields())).evaluations[id]).toMatchObject({
      status: 'draft',
      score: null,
      profileSnapshot: [],
      positionId: 'position-1',
      personKind: 'candidate',
    });
  });

  it('changes only the editable fields of a stored draft', () => {
    const action = saveDraft(buildFields({personId: 'person-2', status: 'complete', score: 100}));
    const {evaluations} = applyActions(buildDraftState([]), action);
    expect(evaluations[id]).toEqual(
      buildDraft({ratings: buildRatings(60, 100), updatedAt: action.payload.timestamp}),
    );
  });

  it('removes the characters that the API refuses', () => {
    const ratings = [{facetId: 'teamwork', value: 50, note: 'Helps\u0000 others\ud83d'}];
    const {evaluations} = applyActions(STATE, saveDraft(buildFields({ratings})));
    expect(evaluations[id].ratings[0].note).toBe('Helps others');
  });

  it.each([
    ['an unknown person', {personId: 'unknown'}],
    ['a rating of an unknown facet', {ratings: [{facetId: 'unknown', value: 50, note: ''}]}],
    ['two ratings of one facet', {ratings: [...buildRatings(10, 20), ...buildRatings(30, 40)]}],
  ])('refuses %s', (_description, fields) => {
    expect(isRefused(STATE, saveDraft(buildFields(fields)))).toBe(true);
  });

  it('refuses a deleted person', () => {
    const state = buildStateWithPerson({people: [{id: 'person-1', deleted: true}]});
    expect(isRefused(state, saveDraft(buildFields()))).toBe(true);
  });

  it('refuses a complete evaluation', () => {
    expect(isRefused(COMPLETE_STATE, saveDraft(buildFields()))).toBe(true);
  });
});

describe.each([
  ['a rating of 101', {ratings: buildRatings(101, 0)}],
  ['a negative rating', {ratings: buildRatings(-5, 0)}],
  ['a fractional rating', {ratings: buildRatings(49.9, 0)}],
  [
    'a note of 501 characters',
    {ratings: buildRatings(0, 0).map(rating => ({...rating, note: 'x'.repeat(501)}))},
  ],
  ['a comment of 2,001 characters', {comment: 'x'.repeat(2001)}],
  ['a blank periodLabel', {periodLabel: ' '}],
  ['a periodLabel of 41 characters', {periodLabel: 'x'.repeat(41)}],
  ['a date that does not exist', {date: '2026-02-30'}],
])('%s', (_description, fields) => {
  it('is refused by saveDraft', () => {
    expect(isRefused(STATE, saveDraft(buildFields(fields)))).toBe(true);
  });

  it('is refused by correctEvaluation', () => {
    expect(isRefused(COMPLETE_STATE, correctEvaluation(buildFields(fields)))).toBe(true);
  });
});

describe('completeEvaluation', () => {
  it('freezes weights 8 and 2 and scores ratings 90 and 20 as 76', () => {
    const {evaluations} = applyActions(buildDraftState(buildRatings(90, 20)), completeEvaluation({id}));
    expect(evaluations[id]).toMatchObject({...buildScoredFields([90, 20]), status: 'complete', score: 76});
  });

  it('pairs ratings with weights by facet, whatever order they were given in', () => {
    const {evaluations} = applyActions(
      buildDraftState(buildRatings(90, 20).reverse()),
      completeEvaluation({id}),
    );
    expect(evaluations[id].score).toBe(76);
  });

  it('accepts 0 as a rating', () => {
    const {evaluations} = applyActions(buildDraftState(buildRatings(0, 0)), completeEvaluation({id}));
    expect(evaluations[id]).toMatchObject({status: 'complete', score: 0});
  });

  it('drops the rating of a facet that left the profile', () => {
    const {evaluations} = applyActions(
      buildDraftState(buildRatings(90, 20)),
      saveProfile({id: 'position-1', profile: [{facetId: 'teamwork', weight: 3}]}),
      completeEvaluation({id}),
    );
    expect(evaluations[id]).toMatchObject({score: 90, ratings: [{facetId: 'teamwork'}]});
  });

  it('uses the last profile of a deleted position', () => {
    const state = buildDraftState(buildRatings(90, 20), {positions: [buildPosition({deleted: true})]});
    expect(applyActions(state, completeEvaluation({id})).evaluations[id].score).toBe(76);
  });

  it.each([
    ['a cleared rating', buildRatings(90, null)],
    ['a facet that was never rated', buildRatings(90, 20).slice(1)],
  ])('refuses %s', (_description, ratings) => {
    expect(isRefused(buildDraftState(ratings), completeEvaluation({id}))).toBe(true);
  });

  it('refuses an unprofiled position', () => {
    const state = buildDraftState([], {positions: [buildPosition({profile: []})]});
    expect(isRefused(state, completeEvaluation({id}))).toBe(true);
  });

  it('refuses an evaluation that is already complete', () => {
    expect(isRefused(COMPLETE_STATE, completeEvaluation({id}))).toBe(true);
  });
});

describe('correctEvaluation', () => {
  it('scores against the frozen weights after the profile changed', () => {
    const {evaluations} = applyActions(
      COMPLETE_STATE,
      saveProfile({id: 'position-1', profile: [{facetId: 'teamwork', weight: 2}]}),
      correctEvaluation(buildFields({ratings: buildRatings(60, 100)})),
    );
    expect(evaluations[id].score).toBe(68);
  });

  it('refuses an unrated facet', () => {
    expect(isRefused(COMPLETE_STATE, correctEvaluation(buildFields({ratings: buildRatings(60, null)})))).toBe(
      true,
    );
  });

  it('refuses a draft', () => {
    expect(isRefused(buildDraftState([]), correctEvaluation(buildFields()))).toBe(true);
  });
});

it.each([buildDraft(), buildEvaluation()])('deleteEvaluation removes a $status evaluation', evaluation => {
  const state = buildStateWithPerson({evaluations: [evaluation]});
  expect(applyActions(state, deleteEvaluation({id})).evaluations).toEqual({});
});

describe('read-only evaluations', () => {
  const editActions = [saveDraft(buildFields()), completeEvaluation({id}), correctEvaluation(buildFields())];

  it.each([...editActions, deleteEvaluation({id})])('$type is refused while Pending', action => {
    expect(isRefused({...COMPLETE_STATE, syncQueue: buildSyncQueue(id)}, action)).toBe(true);
  });

  it.each([...editActions, deleteEvaluation({id})])('$type is refused once submitted', action => {
    const state = buildStateWithPerson({evaluations: [buildEvaluation({status: 'submitted'})]});
    expect(isRefused(state, action)).toBe(true);
  });

  it.each(['Helen Park', ''])('a correction is refused when evaluatorName is "%s"', evaluatorName => {
    const state = buildStateWithPerson({evaluations: [buildEvaluation({evaluatorName})]});
    expect(isRefused(state, correctEvaluation(buildFields()))).toBe(true);
  });
});
