import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {pickLatestEvaluations, rankEvaluations} from './ranking.js';
import {buildEvaluation} from './testing/builders.js';

function rankScores(scores) {
  return rankEvaluations(scores.map(score => buildEvaluation({score})));
}

describe('rankEvaluations', () => {
  it('sorts by score descending', () => {
    assert.deepEqual(
      rankScores([68, 100, 76]).map(({score}) => score),
      [100, 76, 68],
    );
  });

  it('gives equal scores one rank and skips the next', () => {
    assert.deepEqual(
      rankScores([82.3, 76, 76, 71.8]).map(({rank}) => rank),
      [1, 2, 2, 4],
    );
  });

  it('orders equal scores by the more recent date', () => {
    const evaluations = ['2026-12-02', '2026-12-09'].map(date => buildEvaluation({date}));
    assert.deepEqual(
      rankEvaluations(evaluations).map(({date}) => date),
      ['2026-12-09', '2026-12-02'],
    );
  });

  it('does not mutate its argument', () => {
    const evaluations = [buildEvaluation({score: 10}), buildEvaluation({score: 90})];
    rankEvaluations(evaluations);
    assert.deepEqual(evaluations, [buildEvaluation({score: 10}), buildEvaluation({score: 90})]);
  });
});

describe('pickLatestEvaluations', () => {
  it('prefers the later date to the later createdAt', () => {
    const backdated = buildEvaluation({date: '2026-01-10', createdAt: '2026-12-31T00:00:00.000Z'});
    const latest = buildEvaluation({date: '2026-06-10', createdAt: '2026-06-10T00:00:00.000Z'});
    assert.deepEqual(pickLatestEvaluations([backdated, latest]), [latest]);
  });

  it('uses createdAt when dates are equal', () => {
    const earlier = buildEvaluation({createdAt: '2026-12-14T09:00:00.000Z'});
    const later = buildEvaluation({createdAt: '2026-12-14T15:00:00.000Z'});
    assert.deepEqual(pickLatestEvaluations([earlier, later]), [later]);
  });
});
