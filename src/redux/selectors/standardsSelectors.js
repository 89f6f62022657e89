import {isLive, isProfiled} from '@facetwise/domain/records.js';
import {findNamesakes} from '@facetwise/domain/standards/findNamesakes.js';
import {findUsedIds} from '@facetwise/domain/standards/findUsedIds.js';
import {listUnpublishedChanges} from '@facetwise/domain/standards/publishing.js';
import {countItems, isStandard, mapCollections} from '@facetwise/domain/standards/standardItems.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectPeople, selectPeopleById} from './personSelectors';
import {selectPositions, selectPositionsById} from './positionSelectors';

/** `{positions, facets, people}` by id, with the position titles that the user sees. */
export const selectPublishableRecords = createSelector(
  [selectPositionsById, state => state.facets, selectPeopleById],
  (positions, facets, people) => ({positions, facets, people}),
);

export const selectHasStandards = createSelector([selectPublishableRecords], collections =>
  Object.values(collections).some(records => Object.values(records).some(isStandard)),
);

/** Live positions by title, with the profiled ones first. */
export const selectPositionsByReadiness = createSelector([selectPositions], positions => [
  ...positions.filter(isProfiled),
  ...positions.filter(position => !isProfiled(position)),
]);

/** Live people by name, with the unpublished ones first. */
export const selectPeopleByOrigin = createSelector([selectPeople], people => [
  ...people.filter(person => !isStandard(person)),
  ...people.filter(isStandard),
]);

export const selectUnpublishedChanges = createSelector([selectPublishableRecords], records =>
  mapCollections(name => listUnpublishedChanges(records[name])),
);

export function selectUnpublishedChangeCount(state) {
  return countItems(selectUnpublishedChanges(state));
}

/** Returns the result of the latest pull that changed anything, or null. It holds ids and counts, never names. */
export function selectLastPullResult(state) {
  return state.connection.lastPullResult;
}

function createPullRecordSelector(idListName, isStillRelevant) {
  return createSelector([selectLastPullResult, selectPublishableRecords], (pullResult, records) =>
    mapCollections(name =>
      (pullResult?.changes[name][idListName] ?? []).map(id => records[name][id]).filter(isStillRelevant),
    ),
  );
}

/** By collection, the unpublished changes to items that another compiler also changed. */
export const selectConflictingRecords = createPullRecordSelector(
  'conflictIds',
  record => record?.hasUnpublishedChanges,
);

export const selectRenamedRecords = createPullRecordSelector('renamedIds', isLive);

/** The local positions that the latest pull renamed and that have no person or evaluation. */
export const selectUnusedRenamedPositions = createSelector(
  [selectRenamedRecords, selectPeopleById, state => state.evaluations],
  ({positions}, people, evaluations) => {
    const usedIds = findUsedIds('positions', {people, evaluations});
    return positions.filter(position => !isStandard(position) && !usedIds.has(position.id));
  },
);

export const selectNamesakes = createSelector(
  [selectPeopleById, state => state.evaluations, state => state.syncQueue],
  (people, evaluations, syncQueue) => findNamesakes({people, evaluations, syncQueue}),
);
