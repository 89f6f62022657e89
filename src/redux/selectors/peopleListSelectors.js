import {isDraft, isScored} from '@facetwise/domain/evaluations.js';
import {getPeriodProgress} from '@facetwise/domain/insights/periodProgress.js';
import {pickLatestEvaluations} from '@facetwise/domain/ranking.js';
import {isProfiled} from '@facetwise/domain/records.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectEvaluationsByPersonId} from './evaluationSelectors';
import {selectPeople, selectTeams} from './personSelectors';
import {selectPositionsById} from './positionSelectors';

/** Returns the remembered team filter, or null if there is none or nobody is in that team any more. */
export function selectTeamFilter(state) {
  const {teamFilter} = state.settings;
  return selectTeams(state).includes(teamFilter) ? teamFilter : null;
}

/** A candidate with no team matches every `teamFilter`, so a remembered filter does not hide an interview. */
function matchesTeamFilter({team, kind}, teamFilter) {
  return teamFilter === null || team === teamFilter || (kind === 'candidate' && team === null);
}

/** One `{id, person, latestEvaluation, draft, progress}` per person in the filtered team, sorted by name. */
export const selectPersonRows = createSelector(
  [selectPeople, selectEvaluationsByPersonId, selectTeamFilter, (_state, periodLabel) => periodLabel],
  (people, evaluationsByPersonId, teamFilter, periodLabel) =>
    people
      .filter(person => matchesTeamFilter(person, teamFilter))
      .map(person => {
        const evaluations = evaluationsByPersonId.get(person.id) ?? [];
        return {
          id: person.id,
          person,
          latestEvaluation: pickLatestEvaluations(evaluations.filter(isScored))[0],
          draft: evaluations.find(isDraft),
          progress: getPeriodProgress(evaluations, periodLabel),
        };
      }),
);

/**
 * Returns a person of the same kind who can be rated and has no score in the period of `evaluation`, preferably in
 * its position.
 */
export function selectNextPerson(state, {periodLabel, personKind, positionId}) {
  const positionsById = selectPositionsById(state);
  const remainingPeople = selectPersonRows(state, periodLabel)
    .filter(({person, progress}) => progress !== 'done' && person.kind === personKind)
    .map(row => row.person)
    .filter(person => isProfiled(positionsById[person.positionId]));
  return remainingPeople.find(person => person.positionId === positionId) ?? remainingPeople[0];
}
