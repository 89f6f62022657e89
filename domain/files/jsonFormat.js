// JSON files, format 1. docs/file-formats.md describes it.
import {LANGUAGES} from '../languages.js';
import {MAX_DISPLAY_NAME_LENGTH} from '../limits.js';
import {createObjectSchema, createTextSchema, teamSchema, timestampSchema} from '../schemas/fields.js';

export const JSON_FORMAT_VERSION = 1;
export const JSON_MIME_TYPE = 'application/json';
export const JSON_FILE_TYPES = ['export', 'backup'];

/** A record refers only to records of the collections listed before its own. */
export const FILE_COLLECTION_NAMES = ['facets', 'positions', 'people', 'evaluations'];

/** The file without its records, which are validated in chunks. */
export const envelopeSchema = createObjectSchema(
  {
    formatVersion: {const: JSON_FORMAT_VERSION},
    fileType: {enum: JSON_FILE_TYPES},
    createdAt: timestampSchema,
    authorName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
    ...Object.fromEntries(FILE_COLLECTION_NAMES.map(collectionName => [collectionName, {type: 'array'}])),
  },
  {
    settings: createObjectSchema({
      language: {enum: ['system', ...LANGUAGES]},
      appearance: {enum: ['system', 'light', 'dark']},
      teamFilter: teamSchema,
    }),
  },
);
