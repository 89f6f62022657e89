import {
  evaluationSchema,
  facetSchema,
  personSchema,
  personTombstoneSchema,
  positionSchema,
} from '@facetwise/domain/schemas/phoneRecords.js';

function getJsonType(value) {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Checks only the types of top-level fields: full schema validation costs several times as much as parsing. */
function createShapeCheck(schema) {
  const fields = schema.required.map(name => {
    const property = schema.properties[name];
    return {name, types: [property.type ?? getJsonType(property.const)].flat()};
  });
  return record => fields.every(({name, types}) => types.includes(getJsonType(record[name])));
}

const isPerson = createShapeCheck(personSchema);
const isPersonTombstone = createShapeCheck(personTombstoneSchema);

const SHAPE_CHECKS = {
  facets: createShapeCheck(facetSchema),
  positions: createShapeCheck(positionSchema),
  people: record => (record.deleted ? isPersonTombstone(record) : isPerson(record)),
  evaluations: createShapeCheck(evaluationSchema),
};

function parseJsonObject(json) {
  try {
    const value = JSON.parse(json);
    return getJsonType(value) === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** Returns the object in `json`, or null if it is unreadable. A singleton has no `recordId`. */
export function parseStoredValue(json, collectionName, recordId) {
  const record = parseJsonObject(json);
  if (record === null || record.id !== recordId) {
    return null;
  }
  const hasExpectedShape = SHAPE_CHECKS[collectionName]?.(record) ?? true;
  // Immer does not traverse frozen objects.
  return hasExpectedShape ? Object.freeze(record) : null;
}
