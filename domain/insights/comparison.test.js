import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildScoredFields} from '../testing/builders.js';
import {alignFacets, compareEvaluations} from './comparison.js';

const TEAMWORK_ONLY = {
  profileSnapshot: [{facetId: 'teamwork', facetName: 'Teamwork', weight: 5}],
  ratings: [{facetId: 'teamwork', value: 0, note: ''}],
  score: 0,
};

/** Each argument holds the teamwork (weight 8) and creativity (weight 2) ratings of one evaluation. */
function compareRatings(...valuePairs) {
  return compareEvaluations(
    valuePairs.map(values => buildScoredFields(values)),
    'en',
  );
}

describe('alignFacets', () => {
  it('counts a rating of 0 in the spread, and not a missing one', () => {
    const [teamwork, creativity] = alignFacets([buildScoredFields([90, 20]), TEAMWORK_ONLY], 'en');
    assert.deepEqual([teamwork.spread, creativity.spread], [90, 0]);
  });
});

describe('compareEvaluations', () => {
  it('takes the lead between the two highest of three scores', () => {
    const {leaderIndex, runnerUpIndex, lead} = compareRatings([50, 50], [70, 70], [75, 75]);
    assert.deepEqual({leaderIndex, runnerUpIndex, lead}, {leaderIndex: 2, runnerUpIndex: 1, lead: 5});
  });

  it('prefers a difference of 20 at weight 8 to one of 60 at weight 2', () => {
    assert.equal(compareRatings([80, 100], [60, 40]).leaderAdvantage.facetId, 'teamwork');
  });

  it('names the facet on which the runner-up is ahead', () => {
    assert.equal(compareRatings([90, 20], [60, 100]).runnerUpAdvantage.facetId, 'creativity');
  });

  it('finds no advantage between equal ratings', () => {
    const {leaderAdvantage, runnerUpAdvantage} = compareRatings([90, 20], [90, 20]);
    assert.deepEqual([leaderAdvantage, runnerUpAdvantage], [null, null]);
  });

  it('leaves out the facets that not every evaluation has', () => {
    const {sharedFacets, unsharedFacetCount} = compareEvaluations(
      [buildScoredFields([90, 20]), TEAMWORK_ONLY],
      'en',
    );
    assert.deepEqual(
      sharedFacets.map(({facetId}) => facetId),
      ['teamwork'],
    );
    assert.equal(unsharedFacetCount, 1);
  });
});
