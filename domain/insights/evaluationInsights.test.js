import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getScoredFacets} from '../evaluations.js';
import {buildEvaluation, buildScoredFields} from '../testing/builders.js';
import {calculateLatestRank, calculateScoreChange, findLargestPotentialGain} from './evaluationInsights.js';

const MARCH = buildEvaluation({id: 'march', date: '2026-03-20', score: 95});
const JUNE = buildEvaluation({id: 'june', date: '2026-06-18', score: 77.8});
const SEPTEMBER = buildEvaluation({id: 'september', date: '2026-09-21', score: 82.3});
const EVALUATIONS = [
  MARCH,
  JUNE,
  SEPTEMBER,
  buildEvaluation({id: 'tied', personId: 'person-2', date: '2026-10-01', score: 82.3}),
  buildEvaluation({id: 'best', personId: 'person-3', personKind: 'candidate', date: '2026-01-05', score: 90}),
];

describe('calculateScoreChange', () => {
  it('subtracts the previous score without floating-point error', () => {
    assert.equal(calculateScoreChange(SEPTEMBER, EVALUATIONS).scoreChange, 4.5);
  });

  it('compares an older evaluation with the one before it', () => {
    assert.equal(calculateScoreChange(JUNE, EVALUATIONS).previousEvaluation, MARCH);
  });

  it('is null for the first evaluation of a person', () => {
    assert.equal(calculateScoreChange(MARCH, EVALUATIONS), null);
  });
});

describe('calculateLatestRank', () => {
  it('ranks among the latest evaluations of both kinds, and shares a rank on a tie', () => {
    assert.deepEqual(calculateLatestRank(SEPTEMBER, EVALUATIONS), {
      rank: 2,
      personCount: 3,
      hasDifferentWeights: false,
    });
  });

  it('is null if the person has a newer evaluation', () => {
    assert.equal(calculateLatestRank(MARCH, EVALUATIONS), null);
  });
});

describe('findLargestPotentialGain', () => {
  function findGain(values) {
    return findLargestPotentialGain(getScoredFacets(buildScoredFields(values, [8, 2]), 'en'));
  }

  it('prefers a gap of 20 at weight 8 to a gap of 60 at weight 2', () => {
    const {facetId, potentialGain} = findGain([80, 40]);
    assert.deepEqual({facetId, potentialGain}, {facetId: 'teamwork', potentialGain: 16});
  });

  it('is null if every rating is 100', () => {
    assert.equal(findGain([100, 100]), null);
  });
});
