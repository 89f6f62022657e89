// A latest score is `{evaluatorId, personId, personName, personKind, positionId, positionTitle, score}`, from
// one evaluator's newest evaluation of one person in one position. Lists of them are ordered newest first.
import {calculateAdjustedScore, estimateEvaluatorOffsets} from './calibration.js';
import {compareStrings, groupBy} from './collections.js';
import {compareNames} from './names.js';
import {rankEvaluations} from './ranking.js';
import {calculateAverageScore} from './score.js';

/** Of the evaluations with equal keys, only the newest counts towards a person's result. */
export function getLatestScoreKey({personId, positionId, evaluatorId}) {
  return `${personId}:${positionId}:${evaluatorId}`;
}

/**
 * Returns an array per position, which holds an array of scores per person. Scores in different positions use
 * different weights, so they are never combined.
 */
function groupByPositionAndPerson(latestScores) {
  const scoresByPosition = groupBy(latestScores, ({positionId}) => positionId);
  return Array.from(scoresByPosition.values(), scores => [
    ...groupBy(scores, ({personId}) => personId).values(),
  ]);
}

function calibrateGroups(positionGroups) {
  const observations = positionGroups
    .flat()
    .filter(personScores => personScores.length > 1)
    .flatMap((personScores, index) =>
      personScores.map(({evaluatorId, score}) => ({evaluatorId, personId: index, score})),
    );
  return new Map(estimateEvaluatorOffsets(observations).map(estimate => [estimate.evaluatorId, estimate]));
}

/** Returns a Map from the id of each evaluator who shares a person to `{scoreOffset, sharedPersonCount}`. */
export function calibrateEvaluators(latestScores) {
  return calibrateGroups(groupByPositionAndPerson(latestScores));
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
    externalId: publishedPerson?.externalId ?? null,
    team: publishedPerson?.team ?? null,
    positionId: position.positionId,
    positionTitle: position.positionTitle,
    positionOrigin: position.positionOrigin,
    rank: null,
    averageScore: calculateAverageScore(scores),
    adjustedScore: calculateAdjustedScore(
      personScores.map(({evaluatorId, score}) => ({
        score,
        scoreOffset: calibration.get(evaluatorId)?.scoreOffset ?? null,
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

function rankPosition(personGroups, context) {
  const [[newestScore]] = personGroups;
  const position = describePosition(newestScore, context.publishedPositionsById);
  const results = personGroups
    .map(personScores => createResult(personScores, position, context))
    .sort(compareResults);
  // Both arrays are sorted by score descending, so their indexes correspond.
  rankEvaluations(results.map(({averageScore}) => ({score: averageScore}))).forEach(({rank}, index) => {
    results[index].rank = rank;
  });
  return results;
}

/** Returns one result per person and position, ordered by position title and then by competition rank. */
export function rankPersonResults({latestScores, publishedPeopleById, publishedPositionsById}) {
  const positionGroups = groupByPositionAndPerson(latestScores);
  const context = {publishedPeopleById, publishedPositionsById, calibration: calibrateGroups(positionGroups)};
  return positionGroups
    .map(personGroups => rankPosition(personGroups, context))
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
