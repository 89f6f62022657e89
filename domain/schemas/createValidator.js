import Ajv from 'ajv';
import {SCHEMA_FORMATS} from './fields.js';

/**
 * Returns a function that gives Ajv's first error for a value, or null if the value matches `schema`. The schema
 * is compiled on first use, which keeps compilation out of app launch.
 */
export function createValidator(schema) {
  let validateValue;
  return function findSchemaError(value) {
    // Compiling the meta-schema can overflow the stack of Hermes.
    validateValue ??= new Ajv({formats: SCHEMA_FORMATS, meta: false, validateSchema: false}).compile(schema);
    return validateValue(value) ? null : validateValue.errors[0];
  };
}
