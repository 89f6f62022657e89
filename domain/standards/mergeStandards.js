import {CATALOG_TEXTS} from '../catalog/catalogTexts.js';
import {indexById} from '../collections.js';
import {getNameKey} from '../names.js';
import {createFacet, createPerson, createPosition, isLive} from '../records.js';
import {findUsedIds} from './findUsedIds.js';
import {renameCollidingFacets, renameCollidingPositions} from './renameCollisions.js';
import {
  clearChangeFlag,
  convertToLocal,
  createItem,
  createPersonTombstone,
  isSameItem,
  isStandard,
} from './standardItems.js';

// Whether a record is in use depends on the merged state of the collections before it.
const MERGE_ORDER = ['people', 'positions', 'facets'];

// The API does not transfer seedKey, which selects a position's icon, so it is recovered from the title.
const SEED_KEYS_BY_TITLE = new Map(
  Object.values(CATALOG_TEXTS).flatMap(({positionTitles}) =>
    Object.entries(positionTitles).map(([seedKey, title]) => [getNameKey(title), seedKey]),
  ),
);

function createStandardRecord({collectionName, item, record, timestamp}) {
  const fields = {...createItem(collectionName, item), origin: 'standard'};
  if (collectionName === 'positions') {
    const seedKey = record?.seedKey ?? SEED_KEYS_BY_TITLE.get(getNameKey(item.title)) ?? null;
    return createPosition({...fields, seedKey, updatedAt: timestamp});
  }
  return collectionName === 'facets'
    ? createFacet({...fields, hidden: record?.hidden ?? false})
    : createPerson(fields);
}

function createWithdrawnRecord(collectionName, record, usedIds) {
  if (usedIds.has(record.id)) {
    return convertToLocal(record);
  }
  return collectionName === 'people' ? createPersonTombstone(record) : {...record, deleted: true};
}

function mergeCollection({collectionName, records, items, timestamp}) {
  const changedRecords = [];
  const changes = {addedCount: 0, updatedCount: 0, withdrawnCount: 0, conflictIds: []};
  const usedIds = items.some(item => item.deleted) ? findUsedIds(collectionName, records) : new Set();

  for (const item of items) {
    const record = records[collectionName][item.id];
    const isLiveStandard = isLive(record) && isStandard(record);
    if (record?.hasUnpublishedChanges) {
      if ((record.deleted && item.deleted) || isSameItem(collectionName, record, item)) {
        changedRecords.push(clearChangeFlag(record));
      } else {
        changes.conflictIds.push(item.id);
      }
    } else if (item.deleted) {
      if (isLiveStandard) {
        changedRecords.push(createWithdrawnRecord(collectionName, record, usedIds));
        changes.withdrawnCount += 1;
      }
    } else if (!isLiveStandard || !isSameItem(collectionName, record, item)) {
      changedRecords.push(createStandardRecord({collectionName, item, record, timestamp}));
      changes[isLiveStandard ? 'updatedCount' : 'addedCount'] += 1;
    }
  }
  return {changedRecords, changes};
}

/** Undoes each unpublished deletion of a record that a live person or position now refers to. */
function restoreReferencedRecords(collectionName, records) {
  const referencedIds = findUsedIds(collectionName, {...records, evaluations: {}});
  return Object.values(records[collectionName])
    .filter(record => record.deleted && record.hasUnpublishedChanges && referencedIds.has(record.id))
    .map(record => ({...record, deleted: false}));
}

function renameCollisions(collectionName, records, language) {
  if (collectionName === 'positions') {
    return renameCollidingPositions(records.positions, language);
  }
  return collectionName === 'facets' ? renameCollidingFacets(records.facets) : [];
}

/**
 * Merges a pull response (`standards`) into the phone's `records`. Returns the merged `collections` and the
 * `changes` to each. A collection that did not change keeps its identity.
 */
export function mergeStandards({records, standards, language, timestamp}) {
  const collections = {positions: records.positions, facets: records.facets, people: records.people};
  const getRecords = () => ({...collections, evaluations: records.evaluations});
  const changesByCollection = {};

  function storeRecords(collectionName, changedRecords) {
    if (changedRecords.length > 0) {
      collections[collectionName] = {...collections[collectionName], ...indexById(changedRecords)};
    }
    return changedRecords.map(({id}) => id);
  }

  for (const collectionName of MERGE_ORDER) {
    const items = standards[collectionName];
    const {changedRecords, changes} = mergeCollection({
      collectionName,
      records: getRecords(),
      items,
      timestamp,
    });
    storeRecords(collectionName, changedRecords);
    const restoredIds = storeRecords(collectionName, restoreReferencedRecords(collectionName, getRecords()));
    const renamedIds = storeRecords(collectionName, renameCollisions(collectionName, getRecords(), language));
    const conflictIds = [...new Set([...changes.conflictIds, ...restoredIds])];
    changesByCollection[collectionName] = {...changes, conflictIds, renamedIds};
  }
  return {collections, changes: changesByCollection};
}

/** Returns whether the `changes` of mergeStandards hold anything to report. */
export function hasReportableChanges(changes) {
  return Object.values(changes).some(
    ({addedCount, updatedCount, withdrawnCount, conflictIds, renamedIds}) =>
      addedCount + updatedCount + withdrawnCount + conflictIds.length + renamedIds.length > 0,
  );
}
