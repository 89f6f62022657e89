import {once} from 'node:events';
import {createServer} from 'node:http';
import englishErrors from '../../translations/en/apiErrors.json';
import {API_ERROR_CODES} from './ApiError';
import {createApiClient} from './createApiClient';

let server;

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

async function startClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApiClient({apiUrl: `http://127.0.0.1:${server.address().port}`});
}

it('the token is sent as a bearer header', async () => {
  const client = await startClient((request, response) => response.end(JSON.stringify(request.headers)));
  client.setToken('token-1');

  expect(await client.sendRequest({path: '/me'})).toMatchObject({authorization: 'Bearer token-1'});
});

it('a request without a response times out after 15 seconds', async () => {
  const client = await startClient(() => jest.advanceTimersByTime(15000));
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});

  await expect(client.sendRequest({path: '/me'})).rejects.toMatchObject({code: 'timeout'});
});

it.each([
  ['an HTML page', 200, '<html></html>', 'network_error'],
  ['JSON from another service', 200, '{"status":"ok"}', 'network_error'],
  ["a proxy's 401", 401, 'Unauthorized', 'network_error'],
  ["a proxy's 502", 502, 'Bad Gateway', 'unavailable'],
  ['an error of the API', 403, '{"error":{"code":"not_compiler"}}', 'not_compiler'],
  ['an error code of a newer server', 400, '{"error":{"code":"new_rule"}}', 'unknown'],
])('%s, where 204 is expected, has its error code', async (_title, status, body, expectedCode) => {
  const client = await startClient((_request, response) => response.writeHead(status).end(body));

  await expect(client.sendRequest({method: 'DELETE', path: '/me'})).rejects.toMatchObject({
    code: expectedCode,
  });
});

it('a 429 carries its Retry-After', async () => {
  const client = await startClient((_request, response) =>
    response.writeHead(429, {'Retry-After': 42}).end(),
  );

  await expect(client.sendRequest({path: '/me'})).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 42,
  });
});

it('every error code has a message', () => {
  expect(Object.keys(englishErrors).sort()).toEqual([...API_ERROR_CODES].sort());
});
