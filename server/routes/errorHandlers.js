import {ApiError} from '../errors.js';

function convertToApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('body_too_large', `body must be at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid_input', error.message);
  }
  return new ApiError('internal_error', `unexpected error in request ${request.id}`);
}

export function handleError(error, request, reply) {
  const {statusCode, code, message, headers, responseFields} = convertToApiError(error, request);
  if (statusCode >= 500) {
    request.log.error({err: error}, message);
  }
  reply
    .code(statusCode)
    // A malformed URL is rejected before the onRequest hook that sets Cache-Control.
    .headers({...headers, 'cache-control': 'no-store'})
    .send({error: {code, message}, ...responseFields});
}

export function handleUnknownRoute(request) {
  throw new ApiError('not_found', `no ${request.method} route matches the URL`);
}
