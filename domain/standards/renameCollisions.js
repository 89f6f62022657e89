import {translatePositions} from '../catalog/translateRecords.js';
import {indexById} from '../collections.js';
import {MAX_FACET_NAME_LENGTH, MAX_POSITION_TITLE_LENGTH} from '../limits.js';
import {createUniqueName, getNameKey} from '../names.js';
import {getLiveRecords} from '../records.js';
import {isStandard} from './standardItems.js';

// The same word in all three languages.
const COLLISION_LABEL = 'local';

/** A compiler's unpublished name yields like a local one, since the server would refuse it as a duplicate. */
function isRenamable(record) {
  return !isStandard(record) || record.hasUnpublishedChanges;
}

function renameRecords({liveRecords, renamableRecords, nameField, maxLength}) {
  const getRecordKey = record => getNameKey(record[nameField]);
  const reservedKeys = new Set(liveRecords.filter(record => !isRenamable(record)).map(getRecordKey));
  const usedNameKeys = new Set([...reservedKeys, ...renamableRecords.map(getRecordKey)]);

  // The first record with a name keeps it, and a changed standard has priority over a local record.
  const orderedRecords = [...renamableRecords].sort(
    (first, second) => isStandard(second) - isStandard(first),
  );

  const renamedRecords = [];
  for (const record of orderedRecords) {
    if (reservedKeys.has(getRecordKey(record))) {
      const name = createUniqueName({
        name: record[nameField],
        label: COLLISION_LABEL,
        maxLength,
        usedNameKeys,
      });
      usedNameKeys.add(getNameKey(name));
      renamedRecords.push({...record, [nameField]: name});
    }
    reservedKeys.add(getRecordKey(record));
  }
  return renamedRecords;
}

/** Returns a renamed copy of each position whose title, as shown in `language`, belongs to a standard. */
export function renameCollidingPositions(positionsById, language) {
  const liveRecords = getLiveRecords(positionsById);
  const translatedPositions = translatePositions(indexById(liveRecords.filter(isRenamable)), language);
  return renameRecords({
    liveRecords,
    renamableRecords: Object.values(translatedPositions),
    nameField: 'title',
    maxLength: MAX_POSITION_TITLE_LENGTH,
  }).map(position => ({...position, seeded: false}));
}

/** Returns a renamed copy of each custom facet whose name belongs to a standard. */
export function renameCollidingFacets(facetsById) {
  const liveRecords = getLiveRecords(facetsById).filter(facet => facet.custom);
  return renameRecords({
    liveRecords,
    renamableRecords: liveRecords.filter(isRenamable),
    nameField: 'name',
    maxLength: MAX_FACET_NAME_LENGTH,
  });
}
