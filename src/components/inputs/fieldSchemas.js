// yup schemas for form fields. `t` translates their messages, and `maxLength` comes from domain/limits.js.
import {normalizeName} from '@facetwise/domain/names.js';
import {string} from 'yup';

export function createTextFieldSchema(t, maxLength) {
  return string().max(maxLength, t('common.validation.tooLong', {maxLength}));
}

/** An optional single-line text, normalized as it will be stored. Chain `.required(message)` to require it. */
export function createNameFieldSchema(t, maxLength) {
  return createTextFieldSchema(t, maxLength).transform(normalizeName);
}
