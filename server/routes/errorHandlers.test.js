import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError} from '../testing/assertions.js';
import {describeContract} from '../testing/testApi.js';

const INVALID_BODIES = [
  ['an empty body', '', /body must be object/],
  ['truncated JSON', '{"email":', /not valid JSON/],
  ['a __proto__ key', '{"email": "ana@team.example", "__proto__": {}}', /not valid JSON/],
];

describeContract('error responses', api => {
  for (const [description, body, messagePattern] of INVALID_BODIES) {
    it(`reports ${description} as invalid_input`, async () => {
      assertError(
        await api.client.sendRequest('POST', '/auth/request-code', body),
        400,
        'invalid_input',
        messagePattern,
      );
    });
  }

  it('reports a malformed URL as invalid_input', async () => {
    assertError(await api.client.sendRequest('GET', '/workspaces/%zz/summary'), 400, 'invalid_input');
  });

  it('reports an unknown route as not_found', async () => {
    assertError(await api.client.sendRequest('GET', '/unknown'), 404, 'not_found');
  });

  it('omits the message of an unexpected error', async t => {
    t.mock.method(api.storage.repositories, 'checkConnection', async () => {
      throw new Error('Ana Ribeiro');
    });
    assertError(
      await api.client.sendRequest('GET', '/health'),
      500,
      'internal_error',
      /^unexpected error in request \S+$/,
    );
  });

  for (const url of ['/health', '/me', '/unknown', '/%zz']) {
    it(`forbids caching of the response to ${url}`, async () => {
      assert.equal((await api.client.sendRequest('GET', url)).headers['cache-control'], 'no-store');
    });
  }
});
