import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {
  calculateAverageScore,
  calculateScore,
  calculateShare,
  hasCorrectScore,
  joinRatings,
  subtractScores,
} from './score.js';
import {buildDraft, buildEvaluation} from './testing/builders.js';

function zipRatings(weights, values) {
  return weights.map((weight, index) => ({weight, value: values[index]}));
}

function repeatRating(count, weightedRating) {
  return Array(count).fill(weightedRating);
}

describe('calculateScore', () => {
  it('weights each rating', () => {
    assert.equal(calculateScore(zipRatings([8, 2], [90, 20])), 76);
    assert.equal(calculateScore(zipRatings([8, 2], [60, 100])), 68);
  });

  it('excludes an unrated facet from the total weight', () => {
    assert.equal(calculateScore(zipRatings([5, 5, 5], [100, 100, null])), 100);
  });

  it('counts 0 as a rating', () => {
    assert.equal(calculateScore(zipRatings([5, 5, 5], [100, 100, 0])), 66.7);
  });

  it('returns null when no facet is rated', () => {
    assert.equal(calculateScore(zipRatings([5, 5], [null, null])), null);
  });

  it('rounds 70.05 up', () => {
    const weightedRatings = [...repeatRating(9, {weight: 10, value: 70}), ...zipRatings([9, 1], [70, 75])];
    assert.equal(calculateScore(weightedRatings), 70.1);
  });

  it('gives one score to means that round to the same tenth', () => {
    const commonRatings = repeatRating(6, {weight: 10, value: 75});
    assert.equal(calculateScore([...commonRatings, {weight: 1, value: 85}]), 75.2);
    assert.equal(calculateScore([...commonRatings, {weight: 1, value: 90}]), 75.2);
  });

  it('throws for a fractional weight', () => {
    assert.throws(() => calculateScore([{weight: 0.75, value: 50}]), {
      message: 'weight must be an integer from 1 to 10, received 0.75',
    });
  });

  it('throws for a value above 100', () => {
    assert.throws(() => calculateScore([{weight: 1, value: 105}]), {
      message: 'value must be an integer from 0 to 100, received 105',
    });
  });

  it('equals a BigInt reference for generated profiles', () => {
    const weightedRating = fc.record({weight: fc.integer({min: 1, max: 10}), value: fc.nat(100)});
    const property = fc.property(fc.array(weightedRating, {minLength: 1, maxLength: 50}), ratings => {
      const numerator = ratings.reduce((sum, {weight, value}) => sum + BigInt(10 * weight * value), 0n);
      const denominator = ratings.reduce((sum, {weight}) => sum + BigInt(weight), 0n);
      const carry = 2n * (numerator % denominator) >= denominator ? 1n : 0n;
      assert.equal(calculateScore(ratings), Number(numerator / denominator + carry) / 10);
    });
    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});

describe('calculateAverageScore', () => {
  it('rounds 70.45 up', () => {
    assert.equal(calculateAverageScore([70.1, 70.8]), 70.5);
  });

  it('returns null for an empty array', () => {
    assert.equal(calculateAverageScore([]), null);
  });
});

describe('subtractScores', () => {
  it('has no floating-point error', () => {
    assert.equal(subtractScores(82.3, 76), 6.3);
  });
});

describe('calculateShare', () => {
  it('returns a percentage with at most one decimal place', () => {
    assert.deepEqual([calculateShare(8, 10), calculateShare(5, 15)], [80, 33.3]);
  });
});

describe('joinRatings', () => {
  it('returns one entry per profile facet, unrated where ratings has none', () => {
    const ratings = [{facetId: 'creativity', value: 20, note: 'Removed from the profile'}];
    assert.deepEqual(joinRatings([{facetId: 'teamwork', weight: 8}], ratings), [
      {facetId: 'teamwork', weight: 8, value: null, note: ''},
    ]);
  });
});

describe('hasCorrectScore', () => {
  const {ratings} = buildEvaluation();

  it('accepts ratings in another order than the snapshot', () => {
    assert.equal(hasCorrectScore(buildEvaluation({ratings: [...ratings].reverse(), score: 76})), true);
  });

  it('refuses a score that is off by a tenth', () => {
    assert.equal(hasCorrectScore(buildEvaluation({score: 76.1})), false);
  });

  it('refuses the provisional score of a partly rated evaluation', () => {
    assert.equal(hasCorrectScore(buildEvaluation({ratings: [ratings[0]], score: 90})), false);
  });

  it('refuses a draft that has a score', () => {
    assert.equal(hasCorrectScore(buildDraft({score: 76})), false);
  });
});
