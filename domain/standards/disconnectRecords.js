import {indexById} from '../collections.js';
import {findUsedIds} from './findUsedIds.js';
import {
  clearChangeFlag,
  convertToLocal,
  createPersonTombstone,
  isStandard,
  mapCollections,
} from './standardItems.js';

/**
 * Returns the collections of a phone that no longer has a workspace. Standards become local, except that standard
 * people without an evaluation are erased unless `keepsAllPeople` is set.
 */
export function disconnectRecords(records, {keepsAllPeople}) {
  const evaluatedPersonIds = findUsedIds('people', records);

  function disconnectRecord(collectionName, record) {
    if (!isStandard(record)) {
      return record.hasUnpublishedChanges ? clearChangeFlag(record) : record;
    }
    const isErased = collectionName === 'people' && !keepsAllPeople && !evaluatedPersonIds.has(record.id);
    return isErased ? createPersonTombstone(record) : convertToLocal(record);
  }

  return mapCollections(name =>
    indexById(Object.values(records[name]).map(record => disconnectRecord(name, record))),
  );
}
