// A latest score is `{evaluatorId, personId, personName, personKind, positionId, positionTitle, score}`, from
// one evaluator's newest evaluation of one person in one position. Lists of them are ordered newest first
// within each person and position.
import {calculateAdjustedScore, estimateEvaluatorOffsets} from './calibration.js';
import {compareStrings, groupBy} from './collections.js';
import {compareNames} from './names.js';
import {calculateAverageScore} from './score.js';

/** Scores in different positions use different weights, so they are never combined. */
function getResultKey({personId, positionId}) {
  return `${personId}:${positionId}`;
}

/** Of the evaluations with equal keys, only the newest counts towards a person's result. */
export function getLatestScoreKey(evaluation) {
  return `${getResultKey(evaluation)}:${evaluation.evaluatorId}`;
}

/** Returns a Map from evaluatorId to `{scoreOffset, sharedPersonCount}`. */
export function calibrateEvaluators(latestScores) {
  const estimates = estimateEvaluatorOffsets(
    latestScores.map(entry => ({
      evaluatorId: entry.evaluatorId,
      personId: getResultKey(entry),
      score: entry.score,
    })),
  );
  return new Map(estimates.map(estimate => [estimate.evaluatorId, estimate]));
}

/** Returns the current title of a published position, and the submitted title of a local one. */
export function describePosition({positionId, positionTitle}, publishedPositionsById) {
  const publishedPosition = publishedPositionsById.get(positionId);
  return {
    positionId,
    positionTitle: publishedPosition?.title ?? positionTitle,
    positionOrigin: publishedPosition ? 'standard' : 'local',
  };
}

function createResult(personScores, position, {publishedPeopleById, calibration}) {
  const [{personId, personName, personKind}] = personScores;
  const publishedPerson = publishedPeopleById.get(personId);
  const scores = personScores.map(({score}) => score);
  return {
    personId,
    personName: publishedPerson?.name ?? personName,
    personKind,
    origin: publishedPerson ? 'standard' : 'local',
    team: publishedPerson?.team ?? null,
    positionId: position.positionId,
    positionTitle: position.positionTitle,
    positionOrigin: position.positionOrigin,
    rank: null,
    averageScore: calculateAverageScore(scores),
    adjustedScore: calculateAdjustedScore(
      personScores.map(({evaluatorId, score}) => ({
        score,
        scoreOffset: calibration.get(evaluatorId).scoreOffset,
      })),
    ),
    lowestScore: Math.min(...scores),
    highestScore: Math.max(...scores),
    evaluatorCount: scores.length,
  };
}

function compareResults(first, second) {
  return (
    second.averageScore - first.averageScore ||
    compareNames(first.personName, second.personName) ||
    compareStrings(first.personId, second.personId)
  );
}

function rankPosition(positionScores, context) {
  const position = describePosition(positionScores[0], context.publishedPositionsById);
  const results = [...groupBy(positionScores, ({personId}) => personId).values()]
    .map(personScores => createResult(personScores, position, context))
    .sort(compareResults);
  results.forEach((result, index) => {
    const previousResult = results[index - 1];
    result.rank = result.averageScore === previousResult?.averageScore ? previousResult.rank : index + 1;
  });
  return results;
}

/** Returns one result per person and position, ordered by position title and then by competition rank. */
export function rankPersonResults({latestScores, publishedPeopleById, publishedPositionsById}) {
  const context = {
    publishedPeopleById,
    publishedPositionsById,
    calibration: calibrateEvaluators(latestScores),
  };
  return [...groupBy(latestScores, ({positionId}) => positionId).values()]
    .map(positionScores => rankPosition(positionScores, context))
    .sort(
      ([first], [second]) =>
        compareNames(first.positionTitle, second.positionTitle) ||
        compareStrings(first.positionId, second.positionId),
    )
    .flat();
}

/** Comparator for people: by `team`, with people who have none last, then by `name`. */
export function compareByTeamAndName(first, second) {
  return (
    Number(!first.team) - Number(!second.team) ||
    compareNames(first.team ?? '', second.team ?? '') ||
    compareNames(first.name, second.name) ||
    compareStrings(first.id, second.id)
  );
}
