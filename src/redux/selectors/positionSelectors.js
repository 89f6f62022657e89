import {translatePositions} from '@facetwise/domain/catalog/translateRecords.js';
import {compareNames, getNameKey} from '@facetwise/domain/names.js';
import {getLiveRecords, hasFacet, isProfiled} from '@facetwise/domain/records.js';
import {createSelector} from '@reduxjs/toolkit';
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
