import {ApiError} from '../errors.js';

/** Throws an ApiError with `errorCode` if one of `values` occurs twice. */
export function assertUnique(fieldName, values, errorCode = 'invalid_input') {
  const seenValues = new Set();
  for (const value of values) {
    if (seenValues.has(value)) {
      throw new ApiError(errorCode, `${fieldName} must be unique, but "${value}" is repeated`);
    }
    seenValues.add(value);
  }
}
