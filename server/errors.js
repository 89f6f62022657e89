export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  too_many_people: 400,
  invalid_code: 401,
  invalid_token: 401,
  not_compiler: 403,
  not_found: 404,
  workspace_not_found: 404,
  already_submitted: 409,
  duplicate_name: 409,
  last_compiler: 409,
  person_erased: 410,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/**
 * An error that is sent to the client as `{error: {code, message}, ...responseFields}` with `headers`. Its
 * `cause` is only logged.
 */
export class ApiError extends Error {
  constructor(code, message, {cause, headers = {}, responseFields = {}} = {}) {
    super(message, {cause});
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.headers = headers;
    this.responseFields = responseFields;
  }
}
