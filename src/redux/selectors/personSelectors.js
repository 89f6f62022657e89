import {groupBy} from '@facetwise/domain/collections.js';
import {compareNames, getNameKey} from '@facetwise/domain/names.js';
import {getLiveRecords, isLive} from '@facetwise/domain/records.js';
import {createSelector} from '@reduxjs/toolkit';

const NO_PEOPLE = [];

export function selectPeopleById(state) {
  return state.people;
}

/** Returns the person with `personId`, or null if that person is deleted. */
export function selectPerson(state, personId) {
  const person = state.people[personId];
  return isLive(person) ? person : null;
}

/** Live people, sorted by name. */
export const selectPeople = createSelector([selectPeopleById], peopleById =>
  getLiveRecords(peopleById).sort((first, second) => compareNames(first.name, second.name)),
);

export const selectPersonCount = createSelector(
  [selectPeopleById],
  peopleById => getLiveRecords(peopleById).length,
);

export const selectPersonKinds = createSelector(
  [selectPeople],
  people => new Set(people.map(person => person.kind)),
);

const selectPeopleByPositionId = createSelector([selectPeople], people =>
  groupBy(people, person => person.positionId),
);

export function selectPeopleInPosition(state, positionId) {
  return selectPeopleByPositionId(state).get(positionId) ?? NO_PEOPLE;
}

export const selectTeams = createSelector([selectPeople], people =>
  [...new Set(people.map(person => person.team))].filter(Boolean).sort(compareNames),
);

/** Returns whether a live person other than `id` has `name` in the position `positionId`. */
export function selectHasNamesake(state, {id, name, positionId}) {
  const nameKey = getNameKey(name);
  return selectPeopleInPosition(state, positionId).some(
    person => person.id !== id && getNameKey(person.name) === nameKey,
  );
}
