import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {calculateAdjustedScore, estimateEvaluatorOffsets} from './calibration.js';
import {sumBy} from './collections.js';
import {calculateAverageScore} from './score.js';
import {createSeededRandom} from './testing/seededRandom.js';

const SEED_COUNT = 200;

/** `scoresByEvaluator` maps each evaluatorId to an object from personId to score. */
function buildObservations(scoresByEvaluator) {
  return Object.entries(scoresByEvaluator).flatMap(([evaluatorId, scores]) =>
    Object.entries(scores).map(([personId, score]) => ({evaluatorId, personId, score})),
  );
}

function estimateOffsets(observations) {
  return Object.fromEntries(
    estimateEvaluatorOffsets(observations).map(({evaluatorId, scoreOffset}) => [evaluatorId, scoreOffset]),
  );
}

function calculateStandardDeviation(values) {
  const mean = sumBy(values, value => value) / values.length;
  return Math.sqrt(sumBy(values, value => (value - mean) ** 2) / values.length);
}

/** 12 evaluators; 60 candidates with true scores of SD 10; two or three evaluators each; noise of SD 4. */
function simulateHiringRound(random, offsetStandardDeviation) {
  const evaluators = Array.from({length: 12}, (_, evaluatorId) => ({
    evaluatorId,
    trueOffset: random.sampleNormal(0, offsetStandardDeviation),
  }));
  return Array.from({length: 60}, (_, personId) => {
    const trueScore = random.sampleNormal(60, 10);
    const observations = random
      .sampleItems(evaluators, 2 + random.sampleInteger(2))
      .map(({evaluatorId, trueOffset}) => ({
        evaluatorId,
        personId,
        score: random.sampleNormal(trueScore + trueOffset, 4),
      }));
    return {trueScore, observations};
  });
}

function measureErrors(candidates) {
  const offsets = estimateOffsets(candidates.flatMap(({observations}) => observations));
  const errors = candidates.map(({trueScore, observations}) => {
    const rawScore = calculateAverageScore(observations.map(({score}) => score));
    const adjustedScore = calculateAdjustedScore(
      observations.map(({evaluatorId, score}) => ({score, scoreOffset: offsets[evaluatorId]})),
    );
    return {raw: rawScore - trueScore, adjusted: (adjustedScore ?? rawScore) - trueScore};
  });
  return {
    rawError: calculateStandardDeviation(errors.map(({raw}) => raw)),
    adjustedError: calculateStandardDeviation(errors.map(({adjusted}) => adjusted)),
  };
}

function measureErrorRatio(testContext, offsetStandardDeviation) {
  const rounds = Array.from({length: SEED_COUNT}, (_, index) =>
    measureErrors(simulateHiringRound(createSeededRandom(index + 1), offsetStandardDeviation)),
  );
  const rawError = sumBy(rounds, round => round.rawError) / SEED_COUNT;
  const adjustedError = sumBy(rounds, round => round.adjustedError) / SEED_COUNT;
  const ratio = adjustedError / rawError;
  testContext.diagnostic(
    `raw error ${rawError.toFixed(2)}, adjusted error ${adjustedError.toFixed(2)}, ratio ${ratio.toFixed(2)}`,
  );
  return ratio;
}

describe('estimateEvaluatorOffsets', () => {
  const SHARED_SCORES = {generous: {ana: 90, ben: 70, caio: 50}, strict: {ana: 80, ben: 60, caio: 40}};

  it('shrinks offsets of 5 points over three people to 5 × 3 / 3.25', () => {
    assert.deepEqual(estimateEvaluatorOffsets(buildObservations(SHARED_SCORES)), [
      {evaluatorId: 'generous', scoreOffset: 4.6, sharedPersonCount: 3},
      {evaluatorId: 'strict', scoreOffset: -4.6, sharedPersonCount: 3},
    ]);
  });

  it('returns a null offset for fewer than three shared people', () => {
    const observations = buildObservations({
      generous: {ana: 90, ben: 90, caio: 90},
      strict: {ana: 10, ben: 10},
    });
    assert.deepEqual(estimateOffsets(observations), {generous: null, strict: null});
  });

  it('takes no evidence from a person with one evaluator', () => {
    const observations = buildObservations({...SHARED_SCORES, strict: {...SHARED_SCORES.strict, dora: 100}});
    assert.deepEqual(estimateOffsets(observations), {generous: 4.6, strict: -4.6});
  });

  it('counts repeated scores of one evaluator once', () => {
    const observations = buildObservations(SHARED_SCORES);
    assert.deepEqual(
      estimateEvaluatorOffsets([...observations, ...observations]),
      estimateEvaluatorOffsets(observations),
    );
  });

  it('does not mistake stronger people for a generous evaluator', () => {
    const strongScores = {ana: 95, ben: 90, caio: 85};
    const weakScores = {dora: 45, emil: 40, fay: 35};
    const observations = buildObservations({
      first: strongScores,
      second: weakScores,
      third: {...strongScores, ...weakScores},
    });
    assert.deepEqual(estimateOffsets(observations), {first: 0, second: 0, third: 0});
  });

  it('returns no estimates for no observations', () => {
    assert.deepEqual(estimateEvaluatorOffsets([]), []);
  });

  it('leaves at most 0.6 of the raw error when offsets have SD 8', t => {
    assert.ok(measureErrorRatio(t, 8) <= 0.6);
  });

  it('leaves at most 1.1 of the raw error when no evaluator is biased', t => {
    assert.ok(measureErrorRatio(t, 0) <= 1.1);
  });
});

describe('calculateAdjustedScore', () => {
  it('subtracts known offsets and leaves the other scores unchanged', () => {
    assert.equal(
      calculateAdjustedScore([
        {score: 80, scoreOffset: 6},
        {score: 70, scoreOffset: null},
      ]),
      72,
    );
  });

  it('returns null when no offset is known', () => {
    assert.equal(calculateAdjustedScore([{score: 80, scoreOffset: null}]), null);
  });

  it('stays within the rating scale', () => {
    assert.equal(calculateAdjustedScore([{score: 98, scoreOffset: -6}]), 100);
    assert.equal(calculateAdjustedScore([{score: 2, scoreOffset: 6}]), 0);
  });
});
