import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildScoredFields} from '../testing/builders.js';
import {hasDifferentWeights} from './weights.js';

function buildWeightedEvaluation(weights) {
  return buildScoredFields([90, 20], weights);
}

describe('hasDifferentWeights', () => {
  it('is false without evaluations', () => {
    assert.equal(hasDifferentWeights([]), false);
  });

  it('is false for proportional weights', () => {
    assert.equal(
      hasDifferentWeights([buildWeightedEvaluation([8, 2]), buildWeightedEvaluation([4, 1])]),
      false,
    );
  });

  it('is true for different shares', () => {
    assert.equal(
      hasDifferentWeights([buildWeightedEvaluation([8, 2]), buildWeightedEvaluation([8, 3])]),
      true,
    );
  });

  it('is true in either order if one evaluation lacks a facet', () => {
    const teamworkOnly = {profileSnapshot: [{facetId: 'teamwork', weight: 8}]};
    assert.equal(hasDifferentWeights([buildWeightedEvaluation([8, 2]), teamworkOnly]), true);
    assert.equal(hasDifferentWeights([teamworkOnly, buildWeightedEvaluation([8, 2])]), true);
  });
});
