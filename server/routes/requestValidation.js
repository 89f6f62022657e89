import {EMAIL_PATTERN, UUID_PATTERN} from '@facetwise/domain/schemas/apiRecords.js';
import {NON_BLANK_PATTERN, SCHEMA_FORMATS, STORABLE_TEXT_PATTERN} from '@facetwise/domain/schemas/fields.js';
import Ajv from 'ajv';

const AJV_OPTIONS = {formats: SCHEMA_FORMATS, removeAdditional: true, useDefaults: true};

// Bodies are never coerced: coercion would turn an unrated facet's `value: null` into a rating of 0.
const exactAjv = new Ajv(AJV_OPTIONS);
const coercingAjv = new Ajv({...AJV_OPTIONS, coerceTypes: true});

const MESSAGE_BY_PATTERN = {
  [STORABLE_TEXT_PATTERN]: 'must not contain NUL or an unpaired surrogate',
  [NON_BLANK_PATTERN]: 'must not be blank',
  [EMAIL_PATTERN]: 'must be one email address',
  [UUID_PATTERN]: 'must be a lower-case UUID',
};

export function compileValidator({schema, httpPart}) {
  const validateExactly = exactAjv.compile(schema);
  if (httpPart !== 'querystring') {
    return validateExactly;
  }
  // Coercion is a separate pass, because Ajv coerces "Infinity" to a number and then skips its range checks.
  const coerceValues = coercingAjv.compile(schema);
  return query => {
    coerceValues(query);
    return validateExactly(query) ? {value: query} : {error: validateExactly.errors};
  };
}

export function formatValidationError([{instancePath, keyword, params, message}], httpPart) {
  const reason =
    keyword === 'not' ? 'must not be a reserved id' : (MESSAGE_BY_PATTERN[params.pattern] ?? message);
  return new Error(`${httpPart}${instancePath} ${reason}`);
}
