import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {buildState} from '../../testing/buildState';
import {selectNextPerson, selectPersonRows} from './peopleListSelectors';

it.each([
  [{kind: 'candidate', team: null}, true],
  [{kind: 'candidate', team: 'South'}, false],
  [{kind: 'employee', team: null}, false],
])('the team filter North matches %j: %s', (overrides, expectedIsListed) => {
  const state = buildState({
    people: [buildPerson({team: 'North'}), buildPerson({id: 'other', ...overrides})],
    settings: {teamFilter: 'North'},
  });
  expect(selectPersonRows(state, 'Q4 2026').some(row => row.id === 'other')).toBe(expectedIsListed);
});

it('selectNextPerson skips a person whose position has no profile', () => {
  const evaluation = buildEvaluation();
  const state = buildState({
    positions: [buildPosition(), buildPosition({id: 'roaster', title: 'Roaster'})],
    people: [
      buildPerson(),
      buildPerson({id: 'ben', name: 'Ben', positionId: 'driver'}),
      buildPerson({id: 'cora', name: 'Cora', positionId: 'roaster'}),
    ],
    evaluations: [evaluation],
  });
  expect(selectNextPerson(state, evaluation).id).toBe('cora');
});
