import {COMMON_FACET_IDS} from '../catalog/commonFacets.js';
import {isDraft} from '../evaluations.js';
import {hasUniqueFacets, isLive} from '../records.js';
import {createValidator} from '../schemas/createValidator.js';
import * as schemas from '../schemas/phoneRecords.js';
import {hasCorrectScore} from '../score.js';
import {FileError} from './FileError.js';
import {FILE_COLLECTION_NAMES} from './jsonFormat.js';
import {mapCollectionChunks} from './mapCollectionChunks.js';

// Keeps an evaluation below the 2 MB that Android can read from one storage row.
const MAX_RATING_COUNT = 500;

const findFacetError = createValidator(schemas.facetSchema);
const findPositionError = createValidator(schemas.positionSchema);
const findPersonError = createValidator(schemas.personSchema);
const findTombstoneError = createValidator(schemas.personTombstoneSchema);
const findEvaluationError = createValidator(schemas.evaluationSchema);

function assertRule(condition, code, record, rule) {
  if (!condition) {
    throw new FileError(code, `record ${JSON.stringify(record?.id)}: ${rule}`);
  }
}

function assertSchema(record, findSchemaError) {
  const error = findSchemaError(record);
  assertRule(error === null, 'invalidRecord', record, error && `${error.instancePath} ${error.message}`);
}

function assertUniqueFacets(record, entries) {
  assertRule(hasUniqueFacets(entries), 'invalidRecord', record, 'facetId must not repeat');
}

function assertReference(record, recordsById, referencedId) {
  assertRule(
    recordsById.has(referencedId),
    'missingReference',
    record,
    `"${referencedId}" is not in the file`,
  );
}

function validateFacet(facet) {
  assertSchema(facet, findFacetError);
  const isValid = COMMON_FACET_IDS.includes(facet.id) ? !facet.custom && !facet.deleted : facet.custom;
  assertRule(isValid, 'invalidRecord', facet, 'a facet must be custom, or common and not deleted');
}

function validatePosition(position, {facets}) {
  assertSchema(position, findPositionError);
  assertUniqueFacets(position, position.profile);
  position.profile.forEach(({facetId}) => assertReference(position, facets, facetId));
}

function validatePerson(person, {positions}) {
  if (person?.deleted === true) {
    assertSchema(person, findTombstoneError);
    return;
  }
  assertSchema(person, findPersonError);
  assertReference(person, positions, person.positionId);
}

function validateEvaluation(evaluation, {facets, positions, people}) {
  assertSchema(evaluation, findEvaluationError);
  const {ratings, profileSnapshot, personId, positionId} = evaluation;
  assertRule(
    ratings.length <= MAX_RATING_COUNT,
    'invalidRecord',
    evaluation,
    'ratings exceed MAX_RATING_COUNT',
  );
  assertUniqueFacets(evaluation, ratings);
  assertUniqueFacets(evaluation, profileSnapshot);
  assertRule(
    isLive(people.get(personId)),
    'missingReference',
    evaluation,
    `"${personId}" is not a live person`,
  );
  assertReference(evaluation, positions, positionId);
  // A scored evaluation names its facets in profileSnapshot, so only a draft needs their records.
  if (isDraft(evaluation)) {
    ratings.forEach(({facetId}) => assertReference(evaluation, facets, facetId));
  }
  assertRule(hasCorrectScore(evaluation), 'wrongScore', evaluation, 'score must follow from the ratings');
}

const VALIDATORS = {
  facets: validateFacet,
  positions: validatePosition,
  people: validatePerson,
  evaluations: validateEvaluation,
};

/** Rejects with a FileError at the first record with a wrong shape, a repeated id, a broken reference or a wrong score. */
export async function validateFileRecords(file, reportProgress) {
  const validRecords = Object.fromEntries(
    FILE_COLLECTION_NAMES.map(collectionName => [collectionName, new Map()]),
  );

  function validateChunk(records, _chunkIndex, collectionName) {
    for (const record of records) {
      VALIDATORS[collectionName](record, validRecords);
      assertRule(!validRecords[collectionName].has(record.id), 'duplicateId', record, 'id must be unique');
      validRecords[collectionName].set(record.id, record);
    }
  }

  await mapCollectionChunks(file, validateChunk, reportProgress);
}
