import * as recordSchemas from '@facetwise/domain/schemas/phoneRecords.js';
import {createShapeCheck} from './createShapeCheck';
import {isIntactEvaluation} from './isIntactEvaluation';
import {connectionSchema, noticeSchema, queueEntrySchema, settingsSchema} from './storedSchemas';

const isPerson = createShapeCheck(recordSchemas.personSchema);
const isPersonTombstone = createShapeCheck(recordSchemas.personTombstoneSchema);

const VALUE_CHECKS = {
  facets: createShapeCheck(recordSchemas.facetSchema),
  positions: createShapeCheck(recordSchemas.positionSchema),
  people: value => isPerson(value) || isPersonTombstone(value),
  evaluations: isIntactEvaluation,
  syncQueue: createShapeCheck(queueEntrySchema),
  syncNotices: createShapeCheck(noticeSchema),
  settings: createShapeCheck(settingsSchema),
  connection: createShapeCheck(connectionSchema),
};

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/**
 * Returns the object in `json`, or null if it is unreadable. `stateName` is the name of its collection or singleton,
 * and a singleton has no `recordId`.
 */
export function parseStoredValue(json, stateName, recordId) {
  const value = parseJson(json);
  // Immer does not traverse frozen objects.
  return VALUE_CHECKS[stateName](value) && value.id === recordId ? Object.freeze(value) : null;
}
