// Fits score = person effect + evaluator offset by ridge regression. docs/calibration.md has the derivation.
import {groupBy, sumBy} from './collections.js';
import {MAX_RATING, MIN_RATING} from './limits.js';
import {calculateAverageScore, convertToTenths, subtractScores} from './score.js';

export const MIN_SHARED_PERSON_COUNT = 3;

const RIDGE_PENALTY = 0.25;
const RESIDUAL_TOLERANCE = 1e-6;
const MAX_ITERATION_COUNT = 1000;

function calculateDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

function addScaledVector(vector, scale, otherVector) {
  return vector.map((value, index) => value + scale * otherVector[index]);
}

/** Solves `multiplyByMatrix(x) = target` by conjugate gradients. The matrix is symmetric positive definite. */
function solveLinearSystem(multiplyByMatrix, target) {
  let solution = target.map(() => 0);
  let residual = target;
  let direction = target;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const squaredNorm = calculateDotProduct(residual, residual);
    if (Math.sqrt(squaredNorm) < RESIDUAL_TOLERANCE) {
      break;
    }
    const product = multiplyByMatrix(direction);
    const stepSize = squaredNorm / calculateDotProduct(direction, product);
    solution = addScaledVector(solution, stepSize, direction);
    residual = addScaledVector(residual, -stepSize, product);
    direction = addScaledVector(residual, calculateDotProduct(residual, residual) / squaredNorm, direction);
  }
  return solution;
}

/** For each evaluator index, sums the deviations of `getValue(observation)` from the mean of its panel. */
function sumDeviations(panels, evaluatorCount, getValue) {
  const sums = new Float64Array(evaluatorCount);
  for (const panel of panels) {
    const mean = sumBy(panel, getValue) / panel.length;
    for (const observation of panel) {
      sums[observation.evaluatorIndex] += getValue(observation) - mean;
    }
  }
  return sums;
}

/**
 * Returns `{evaluatorId, scoreOffset, sharedPersonCount}` for each evaluator of `observations`
 * (`{evaluatorId, personId, score}`). `scoreOffset` is positive for an evaluator who rates high, and null
 * when `sharedPersonCount` is below MIN_SHARED_PERSON_COUNT. Repeated scores of one evaluator for one person
 * count once, as their mean.
 */
export function estimateEvaluatorOffsets(observations) {
  const evaluatorIds = [...new Set(observations.map(({evaluatorId}) => evaluatorId))];
  const evaluatorIndexes = new Map(evaluatorIds.map((evaluatorId, index) => [evaluatorId, index]));

  // A panel holds the scores that two or more evaluators gave to one person.
  const panels = [...groupBy(observations, ({personId}) => personId).values()]
    .filter(scores => scores.some(({evaluatorId}) => evaluatorId !== scores[0].evaluatorId))
    .map(scores =>
      Array.from(
        groupBy(scores, ({evaluatorId}) => evaluatorId),
        ([evaluatorId, ownScores]) => ({
          evaluatorIndex: evaluatorIndexes.get(evaluatorId),
          score: sumBy(ownScores, ({score}) => score) / ownScores.length,
        }),
      ),
    );

  function multiplyByNormalMatrix(vector) {
    const deviations = sumDeviations(panels, vector.length, ({evaluatorIndex}) => vector[evaluatorIndex]);
    return addScaledVector(deviations, RIDGE_PENALTY, vector);
  }
  const scoreDeviations = sumDeviations(panels, evaluatorIds.length, ({score}) => score);
  const offsets = solveLinearSystem(multiplyByNormalMatrix, scoreDeviations);

  const sharedScores = groupBy(panels.flat(), ({evaluatorIndex}) => evaluatorIndex);
  return evaluatorIds.map((evaluatorId, index) => {
    const sharedPersonCount = sharedScores.get(index)?.length ?? 0;
    // `|| 0` replaces -0, which a number formatter prints with its sign.
    const roundedOffset = convertToTenths(offsets[index]) / 10 || 0;
    const scoreOffset = sharedPersonCount < MIN_SHARED_PERSON_COUNT ? null : roundedOffset;
    return {evaluatorId, scoreOffset, sharedPersonCount};
  });
}

/**
 * Returns the mean of `score - scoreOffset` over one person's `scores`, clamped to the rating scale. A null
 * `scoreOffset` leaves its score unchanged, and the result is null when every offset is null.
 */
export function calculateAdjustedScore(scores) {
  if (scores.every(({scoreOffset}) => scoreOffset === null)) {
    return null;
  }
  const mean = calculateAverageScore(
    scores.map(({score, scoreOffset}) => subtractScores(score, scoreOffset ?? 0)),
  );
  return Math.min(MAX_RATING, Math.max(MIN_RATING, mean));
}
