import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createRanking, pickLatestEvaluations, rankEvaluations} from './ranking.js';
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

describe('createRanking', () => {
  const evaluations = [
    buildEvaluation({id: 'interview', score: 90, date: '2026-03-31', personKind: 'candidate'}),
    buildEvaluation({id: 'review', score: 70, date: '2026-09-30'}),
    buildEvaluation({id: 'other', score: 80, date: '2026-06-30', personId: 'person-2'}),
  ];

  function listRanks(filters) {
    const noFilters = {kind: null, dateRange: {startDate: null, endDate: null}, isLatestOnly: false};
    return createRanking(evaluations, {...noFilters, ...filters}).map(({rank, id}) => `${rank} ${id}`);
  }

  it('filters by the kind at the time of rating before it ranks', () => {
    assert.deepEqual(listRanks({kind: 'employee'}), ['1 other', '2 review']);
  });

  it('keeps the latest of a person, not the highest', () => {
    assert.deepEqual(listRanks({isLatestOnly: true}), ['1 other', '2 review']);
  });

  it('takes the latest of a person from within the date range', () => {
    const dateRange = {startDate: '2026-03-31', endDate: '2026-06-30'};
    assert.deepEqual(listRanks({dateRange, isLatestOnly: true}), ['1 interview', '2 other']);
  });
});
