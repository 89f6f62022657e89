import {isLive} from '@facetwise/domain/records.js';
import {findNamesakes} from '@facetwise/domain/standards/findNamesakes.js';
import {findUsedIds} from '@facetwise/domain/standards/findUsedIds.js';
import {listUnpublishedChanges} from '@facetwise/domain/standards/publishing.js';
import {countItems, isStandard, mapCollections} from '@facetwise/domain/standards/standardItems.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectPeopleById} from './personSelectors';
import {selectPositionsById} from './positionSelectors';

/** `{positions, facets, people}` by id, with the position titles that the user sees. */
export const selectPublishableRecords = createSelector(
  [selectPositionsById, state => state.facets, selectPeopleById],
  (positions, facets, people) => ({positions, facets, people}),
);

export function selectHasStandards(state) {
  return Object.values(selectPublishableRecords(state)).some(records =>
    Object.values(records).some(isStandard),
  );
}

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

/** The local positions that the latest pull renamed and that have no person or evaluation. */
export const selectUnusedRenamedPositions = createSelector(
  [selectLastPullResult, selectPositionsById, selectPeopleById, state => state.evaluations],
  (pullResult, positions, people, evaluations) => {
    const usedIds = findUsedIds('positions', {people, evaluations});
    return (pullResult?.changes.positions.renamedIds ?? [])
      .map(id => positions[id])
      .filter(position => isLive(position) && !isStandard(position) && !usedIds.has(position.id));
  },
);

export const selectNamesakes = createSelector(
  [selectPeopleById, state => state.evaluations, state => state.syncQueue],
  (people, evaluations, syncQueue) => findNamesakes({people, evaluations, syncQueue}),
);
