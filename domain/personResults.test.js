import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {calibrateEvaluators, rankPersonResults} from './personResults.js';

function buildScore(personName, score, {evaluatorId = 'first', positionTitle = 'Barista'} = {}) {
  const position = {positionId: positionTitle, positionTitle};
  return {evaluatorId, personId: personName, personName, personKind: 'employee', ...position, score};
}

function rankScores(latestScores) {
  return rankPersonResults({latestScores, publishedPeopleById: new Map(), publishedPositionsById: new Map()});
}

function formatResults(results) {
  return results.map(({positionTitle, rank, personName}) => `${positionTitle} ${rank} ${personName}`);
}

// The offsets are +4.6 for `generous` and -4.6 for `strict`.
const PANEL_SCORES = ['Ana', 'Ben', 'Caio'].flatMap(name => [
  buildScore(name, 50, {evaluatorId: 'generous'}),
  buildScore(name, 40, {evaluatorId: 'strict'}),
]);

describe('rankPersonResults', () => {
  it('gives equal averages one rank, ordered by name, and skips the next', () => {
    const results = rankScores([buildScore('Dora', 60), buildScore('Caio', 80), buildScore('Ben', 80)]);
    assert.deepEqual(formatResults(results), ['Barista 1 Ben', 'Barista 1 Caio', 'Barista 3 Dora']);
  });

  it('ranks a person separately in each position', () => {
    const results = rankScores([
      buildScore('Ana', 10, {positionTitle: 'Cook'}),
      buildScore('Ana', 70),
      buildScore('Ben', 80),
    ]);
    assert.deepEqual(formatResults(results), ['Barista 1 Ben', 'Barista 2 Ana', 'Cook 1 Ana']);
  });

  it('keeps namesakes apart', () => {
    const results = rankScores([buildScore('Ana', 70), {...buildScore('Ana', 90), personId: 'namesake'}]);
    assert.deepEqual(formatResults(results), ['Barista 1 Ana', 'Barista 2 Ana']);
  });

  it('rounds the average half up', () => {
    const [result] = rankScores([buildScore('Ana', 70.1), buildScore('Ana', 70.8, {evaluatorId: 'second'})]);
    assert.equal(result.averageScore, 70.5);
  });

  it('adjusts scores with offsets from shared people, and still ranks by the raw average', () => {
    const [first, second] = rankScores([
      ...PANEL_SCORES,
      buildScore('Dora', 80, {evaluatorId: 'generous'}),
      buildScore('Emil', 78, {evaluatorId: 'strict'}),
    ]);
    assert.deepEqual([first.personName, first.adjustedScore], ['Dora', 75.4]);
    assert.deepEqual([second.personName, second.adjustedScore], ['Emil', 82.6]);
  });
});

describe('calibrateEvaluators', () => {
  it('takes no evidence from scores of one person in different positions', () => {
    const scores = PANEL_SCORES.map(score => ({...score, positionId: score.evaluatorId}));
    assert.equal(calibrateEvaluators(scores).size, 0);
  });
});
