import {indexById} from '../collections.js';
import {getLiveRecords, isLive} from '../records.js';
import {
  clearChangeFlag,
  convertToLocal,
  createItem,
  isSameItem,
  isStandard,
  mapCollections,
} from './standardItems.js';

export function listUnpublishedChanges(recordsById) {
  return Object.values(recordsById).filter(record => record.hasUnpublishedChanges);
}

/** Returns the changed standards of `recordsById`, and the live local records among `includedIds`. */
function listRecordsToPublish(recordsById, includedIds) {
  const newRecords = [...new Set(includedIds)]
    .map(id => recordsById[id])
    .filter(record => isLive(record) && !isStandard(record));
  return [...listUnpublishedChanges(recordsById), ...newRecords];
}

/**
 * Returns the items of a publish: every unpublished change, the chosen local positions and people, and the local
 * positions and custom facets that those refer to. `records.positions` must hold the titles that the user sees.
 */
export function createPublishItems(records, {positionIds, personIds}) {
  const people = listRecordsToPublish(records.people, personIds);
  const referencedPositionIds = people.filter(isLive).map(({positionId}) => positionId);
  const positions = listRecordsToPublish(records.positions, [...positionIds, ...referencedPositionIds]);
  const referencedFacetIds = positions
    .filter(isLive)
    .flatMap(({profile}) => profile.map(({facetId}) => facetId));
  const facets = listRecordsToPublish(records.facets, referencedFacetIds).filter(facet => facet.custom);

  const publishedRecords = {positions, facets, people};
  return mapCollections(name => publishedRecords[name].map(record => createItem(name, record)));
}

/** Returns the items that withdraw the standard `id`. A position is withdrawn with its standard people. */
export function createWithdrawalItems(records, collectionName, id) {
  const withdrawnRecords = {
    positions: [],
    facets: [],
    people: [],
    [collectionName]: [records[collectionName][id]],
  };
  if (collectionName === 'positions') {
    withdrawnRecords.people = getLiveRecords(records.people).filter(
      person => isStandard(person) && person.positionId === id,
    );
  }
  return mapCollections(name =>
    withdrawnRecords[name].map(record => createItem(name, {...record, deleted: true})),
  );
}

function updateRecords(records, items, updateRecord) {
  return mapCollections(name => ({
    ...records[name],
    ...indexById(items[name].map(item => updateRecord(records[name][item.id], item, name))),
  }));
}

/** `record` may have been edited, deleted or pulled while the request that carried `item` was in flight. */
function markRecordPublished(record, item, collectionName) {
  if (isStandard(record) && !record.hasUnpublishedChanges) {
    return record;
  }
  if (collectionName === 'people' && record.deleted) {
    return item.deleted ? clearChangeFlag(record) : {...record, hasUnpublishedChanges: true};
  }
  // A seeded position stores its English title, and was published under the translated one.
  const titledRecord = record.seeded ? {...record, title: item.title, seeded: false} : record;
  const hasUnpublishedChanges = !isSameItem(collectionName, titledRecord, item);
  return {...titledRecord, origin: 'standard', hasUnpublishedChanges};
}

/** Returns the collections of `records` after the server accepted the `items` of createPublishItems. */
export function markItemsPublished(records, items) {
  return updateRecords(records, items, markRecordPublished);
}

/** Returns the collections after the server accepted a withdrawal. The compiler keeps `items` as local records. */
export function markItemsWithdrawn(records, items) {
  return updateRecords(records, items, record =>
    isLive(record) ? convertToLocal(record) : clearChangeFlag(record),
  );
}

/** Returns the collections without change flags, so that a full pull overwrites the changed records. */
export function clearChangeFlags(records) {
  const changedRecords = mapCollections(name => listUnpublishedChanges(records[name]));
  return updateRecords(records, changedRecords, clearChangeFlag);
}
