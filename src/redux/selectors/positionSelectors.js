import {translatePositions} from '@facetwise/domain/catalog/translateRecords.js';
import {compareNames, getNameKey} from '@facetwise/domain/names.js';
import {getLiveRecords, hasFacet, isProfiled} from '@facetwise/domain/records.js';
import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectIsCompiler} from './connectionSelectors';
import {selectPeopleById} from './personSelectors';
import {selectLanguage} from './settingsSelectors';

/** All positions, deleted ones included, with titles in the app's language. */
export const selectPositionsById = createSelector(
  [state => state.positions, selectLanguage],
  translatePositions,
);

export function selectPosition(state, positionId) {
  return selectPositionsById(state)[positionId];
}

/** Live positions, sorted by title. */
export const selectPositions = createSelector([selectPositionsById], positionsById =>
  getLiveRecords(positionsById).sort((first, second) => compareNames(first.title, second.title)),
);

export const selectProfiledPositions = createSelector([selectPositions], positions =>
  positions.filter(isProfiled),
);

/** The unprofiled positions that have people and that the user can profile. */
export const selectPositionsMissingProfile = createSelector(
  [selectPositions, selectPeopleById, selectIsCompiler],
  (positions, peopleById, isCompiler) => {
    const assignedIds = new Set(getLiveRecords(peopleById).map(person => person.positionId));
    return positions
      .filter(position => assignedIds.has(position.id) && !isProfiled(position))
      .filter(position => isCompiler || !isStandard(position));
  },
);

export const selectPositionsUsingFacet = createSelector(
  [selectPositions, (_state, facetId) => facetId],
  (positions, facetId) => positions.filter(position => hasFacet(position.profile, facetId)),
);

/** Returns whether a live position other than `positionId` has `title`. */
export function selectIsTitleInUse(state, title, positionId) {
  const titleKey = getNameKey(title);
  return selectPositions(state).some(
    position => position.id !== positionId && getNameKey(position.title) === titleKey,
  );
}
