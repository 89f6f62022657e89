import {LogController} from 'fastify';

/**
 * Returns the loggable fields of `error`. The message is omitted because PostgreSQL and SMTP servers quote
 * row values and email addresses in theirs.
 */
function serializeError(error) {
  const stack = error.stack ?? '';
  const messageEndIndex = stack.indexOf(error.message) + error.message.length;
  return {
    type: error.name,
    code: error.code,
    smtpResponseCode: error.responseCode,
    stackFrames: stack.slice(messageEndIndex).match(/(?<=^ {4}at ).*/gm),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Value for Fastify's `logger` option: JSON lines on standard output, with no personal data. */
export const LOGGER_OPTIONS = {
  serializers: {
    err: serializeError,
    // The route pattern replaces the URL, whose query string can hold a name.
    req: request => ({method: request.method, route: request.routeOptions?.url ?? null}),
  },
};

/** Writes one line per request instead of Fastify's two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    request.log.info(
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'request completed',
    );
  }
}
