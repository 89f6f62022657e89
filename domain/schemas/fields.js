// JSON Schemas of the fields that phone records and API records have in common.
import {isCalendarDate, isTimestamp} from '../dates.js';
import * as limits from '../limits.js';
import {RATING_LEVELS} from '../ratingLevels.js';

/** Value for Ajv's `formats` option. */
export const SCHEMA_FORMATS = {date: isCalendarDate, 'date-time': isTimestamp};

export const PERSON_KINDS = ['employee', 'candidate'];

/** Matches strings without NUL and unpaired surrogates, which PostgreSQL cannot store. */
export const STORABLE_TEXT_PATTERN = '^[^\\u0000\\uD800-\\uDFFF]*$';
export const NON_BLANK_PATTERN = '\\S';

export function createTextSchema(maxLength) {
  return {type: 'string', maxLength, pattern: STORABLE_TEXT_PATTERN};
}

export function createNameSchema(maxLength) {
  return {...createTextSchema(maxLength), allOf: [{pattern: NON_BLANK_PATTERN}]};
}

export function allowNull(schema) {
  return {...schema, type: [schema.type, 'null']};
}

export function createObjectSchema(requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    required: Object.keys(requiredProperties),
    properties: {...requiredProperties, ...optionalProperties},
    additionalProperties: false,
  };
}

export const booleanSchema = {type: 'boolean'};
export const idSchema = {type: 'string', pattern: '^[A-Za-z0-9_-]{1,64}$'};

/** Id of a record that phones store. They use it as an object key, so Object.prototype's names are excluded. */
export const recordIdSchema = {...idSchema, not: {enum: Object.getOwnPropertyNames(Object.prototype).sort()}};

export const calendarDateSchema = {type: 'string', format: 'date'};
export const timestampSchema = {type: 'string', format: 'date-time'};
export const kindSchema = {type: 'string', enum: PERSON_KINDS};
export const originSchema = {type: 'string', enum: ['local', 'standard']};
export const weightSchema = {type: 'integer', minimum: limits.MIN_WEIGHT, maximum: limits.MAX_WEIGHT};
export const ratingValueSchema = {type: 'integer', minimum: limits.MIN_RATING, maximum: limits.MAX_RATING};
export const scoreSchema = {type: 'number', minimum: limits.MIN_RATING, maximum: limits.MAX_RATING};

export const positionTitleSchema = createNameSchema(limits.MAX_POSITION_TITLE_LENGTH);
export const facetNameSchema = createNameSchema(limits.MAX_FACET_NAME_LENGTH);
export const facetTextSchema = createTextSchema(limits.MAX_FACET_TEXT_LENGTH);
export const personNameSchema = createNameSchema(limits.MAX_PERSON_NAME_LENGTH);
export const externalIdSchema = allowNull(createTextSchema(limits.MAX_EXTERNAL_ID_LENGTH));
export const teamSchema = allowNull(createTextSchema(limits.MAX_TEAM_LENGTH));
export const periodLabelSchema = createNameSchema(limits.MAX_PERIOD_LABEL_LENGTH);
export const noteSchema = createTextSchema(limits.MAX_NOTE_LENGTH);
export const commentSchema = createTextSchema(limits.MAX_COMMENT_LENGTH);

export const levelDescriptionsSchema = allowNull({
  type: 'array',
  items: facetTextSchema,
  minItems: RATING_LEVELS.length,
  maxItems: RATING_LEVELS.length,
});

export const profileSchema = {
  type: 'array',
  items: createObjectSchema({facetId: recordIdSchema, weight: weightSchema}),
  maxItems: limits.MAX_PROFILE_FACET_COUNT,
};

export const profileSnapshotSchema = {
  type: 'array',
  items: createObjectSchema({facetId: recordIdSchema, facetName: facetNameSchema, weight: weightSchema}),
  maxItems: limits.MAX_PROFILE_FACET_COUNT,
};
