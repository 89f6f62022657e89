import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, before, describe, it, mock} from 'node:test';
import {assertError, assertRecordsMatch} from '../testing/assertions.js';
import {buildSubmission} from '../testing/builders.js';
import {createTestApi, openPostgresStorage} from '../testing/testApi.js';
import {createWorkspaceClient} from '../testing/testTeam.js';

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

describe('a database at schema 1, after migration', () => {
  const fixture = JSON.parse(readFixture('schema-1.json'));
  let api;
  let compiler;

  before(async () => {
    api = createTestApi(await openPostgresStorage(readFixture('schema-1.sql')));
    compiler = createWorkspaceClient(api.client.withToken(fixture.compilerToken), fixture.workspaceId);
    mock.method(Date, 'now', () => Date.parse(fixture.dumpedAt));
  });
  after(() => api?.app.close());

  for (const [path, expectedBody] of Object.entries(fixture.responsesByPath)) {
    it(`returns every recorded value of ${path}`, async () => {
      assertRecordsMatch([await compiler.getBody(path)], [expectedBody]);
    });
  }

  it('accepts a sign-in code that was sent before', async () => {
    assert.equal((await api.client.sendRequest('POST', '/auth/verify', fixture.pendingSignIn)).status, 200);
  });

  it('still recognizes a submitted id', async () => {
    assertError(
      await compiler.sendRequest('POST', '/evaluations', buildSubmission()),
      409,
      'already_submitted',
    );
  });

  it('still refuses an erased person', async () => {
    const submission = buildSubmission({id: 'new', personId: 'erased-person'});
    assertError(await compiler.sendRequest('POST', '/evaluations', submission), 410, 'person_erased');
  });
});
