/** Parses `queryString`, treating a parameter with an empty value as absent. */
export function parseQueryString(queryString) {
  return Object.fromEntries([...new URLSearchParams(queryString)].filter(([, value]) => value !== ''));
}

/**
 * Parses every body as JSON, and treats an empty one as absent: HTTP clients send a default Content-Type even
 * on requests that have no body.
 */
export function addBodyParser(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'string'}, (request, body, done) => {
    if (body === '') {
      done(null, undefined);
    } else {
      parseJson(request, body, done);
    }
  });
}
