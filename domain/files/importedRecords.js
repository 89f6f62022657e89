// How an import creates and changes positions, facets and people.
import {MAX_PERSON_COUNT} from '../limits.js';
import {getLiveRecords} from '../records.js';
import {isStandard} from '../standards/standardItems.js';

/** Returns `fileRecord` as a local record. A standard's title was never translated, so it is not `seeded`. */
export function convertToLocalRecord(fileRecord) {
  const record = {...fileRecord, origin: 'local', hasUnpublishedChanges: false};
  return fileRecord.seeded && isStandard(fileRecord) ? {...record, seeded: false} : record;
}

/**
 * Returns `fileRecord` as it is added to the phone. If it replaces a `deletedRecord` whose withdrawal is not
 * published yet, it stays a standard, because the workspace still has it.
 */
export function createImportedRecord(fileRecord, deletedRecord) {
  const record = convertToLocalRecord(fileRecord);
  return deletedRecord?.hasUnpublishedChanges
    ? {...record, origin: 'standard', hasUnpublishedChanges: true}
    : record;
}

export function createUpdatedRecord(localRecord, changes) {
  return {...localRecord, ...changes, hasUnpublishedChanges: isStandard(localRecord)};
}

export function exceedsPersonLimit(peopleById, addedPersonCount) {
  return addedPersonCount > 0 && getLiveRecords(peopleById).length + addedPersonCount > MAX_PERSON_COUNT;
}
