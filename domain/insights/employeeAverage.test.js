import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {indexById} from '../collections.js';
import {buildEvaluation, buildPerson, buildScoredFields} from '../testing/builders.js';
import {calculateEmployeeAverage} from './employeeAverage.js';

const PEOPLE_BY_ID = indexById([
  ...['ana', 'ben', 'cara'].map(id => buildPerson({id})),
  buildPerson({id: 'candidate', kind: 'candidate'}),
  buildPerson({id: 'reassigned', positionId: 'position-2'}),
]);

function buildPersonEvaluation(personId, values, overrides) {
  return buildEvaluation({personId, ...buildScoredFields(values), ...overrides});
}

/** Scores 76, 68 and 0, whose average is 48. */
const EVALUATIONS = [
  buildPersonEvaluation('ana', [90, 20]),
  buildPersonEvaluation('ben', [60, 100]),
  buildPersonEvaluation('cara', [0, 0]),
];

function calculateAverageWith(...otherEvaluations) {
  return calculateEmployeeAverage([...EVALUATIONS, ...otherEvaluations], PEOPLE_BY_ID);
}

describe('calculateEmployeeAverage', () => {
  it('averages the scores and each facet, including 0', () => {
    const {score, ratingsByFacetId} = calculateAverageWith();
    assert.equal(score, 48);
    assert.deepEqual(Object.fromEntries(ratingsByFacetId), {teamwork: 50, creativity: 40});
  });

  it('is null for two employees', () => {
    assert.equal(calculateEmployeeAverage(EVALUATIONS.slice(1), PEOPLE_BY_ID), null);
  });

  it('ignores the earlier scores of an employee', () => {
    assert.equal(
      calculateAverageWith(buildPersonEvaluation('ana', [100, 100], {date: '2026-01-05'})).score,
      48,
    );
  });

  it('ignores candidates', () => {
    assert.equal(calculateAverageWith(buildPersonEvaluation('candidate', [100, 100])).score, 48);
  });

  it('ignores an employee who is now in another position', () => {
    assert.equal(calculateAverageWith(buildPersonEvaluation('reassigned', [100, 100])).score, 48);
  });

  it('omits a facet on which only two employees were rated', () => {
    const ratings = [{facetId: 'teamwork', value: 0, note: ''}];
    const {ratingsByFacetId} = calculateAverageWith(
      buildPersonEvaluation('cara', [0, 0], {date: '2026-12-31', ratings}),
    );
    assert.deepEqual([...ratingsByFacetId.keys()], ['teamwork']);
  });
});
