const RETRYABLE_CODES = ['network_error', 'timeout', 'rate_limited', 'unavailable'];

/** Every value of `ApiError.code`. Each has a translation in apiErrors.json. */
export const API_ERROR_CODES = [
  ...RETRYABLE_CODES,
  'already_submitted',
  'body_too_large',
  'duplicate_name',
  'invalid_code',
  'invalid_input',
  'invalid_token',
  'last_compiler',
  'not_compiler',
  'not_found',
  'person_erased',
  'too_many_people',
  'unknown',
  'workspace_not_found',
];

export class ApiError extends Error {
  constructor(code, message, {responseBody = null, retryAfterSeconds = 0} = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = API_ERROR_CODES.includes(code) ? code : 'unknown';
    this.isRetryable = RETRYABLE_CODES.includes(code);
    this.responseBody = responseBody;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the key in apiErrors.json for any `error`. */
export function getErrorCode(error) {
  return error instanceof ApiError ? error.code : 'unknown';
}
