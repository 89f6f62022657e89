import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getCalendarDate, getQuarterLabel} from '@facetwise/domain/dates.js';
import {assertError} from '../../server/testing/assertions.js';
import {createTestDatabase} from '../../server/testing/testDatabase.js';
import {createWorkspaceClient} from '../../server/testing/testTeam.js';
import {createDevApi} from './createDevApi.js';
import {createPostgresStorage} from './postgresStorage.js';
import {TEST_LOGINS} from './testLogins.js';

async function listWorkspaces(client) {
  return (await client.withToken(TEST_LOGINS.compiler.token).fetchBody('GET', '/me')).workspaces;
}

describe('createDevApi', () => {
  it('gives a test login its fixed token for its fixed code, with no rate limit', async () => {
    const {client} = await createDevApi();
    const {email, code, token} = TEST_LOGINS.evaluator;
    for (let signInCount = 0; signInCount < 12; signInCount += 1) {
      await client.fetchBody('POST', '/auth/request-code', {email});
      assert.equal((await client.fetchBody('POST', '/auth/verify', {email, code})).token, token);
    }
  });

  it('lists the emails that were sent', async () => {
    const {client} = await createDevApi();
    await client.fetchBody('POST', '/auth/request-code', {email: 'ana@team.example'});
    const {emails} = await client.fetchBody('GET', '/dev/emails');
    assert.deepEqual(
      emails.map(({to}) => to),
      ['ana@team.example'],
    );
  });

  it('fails requests only while isFailing is true', async () => {
    const {client} = await createDevApi();
    await client.fetchBody('PUT', '/dev/faults', {isFailing: true});
    assertError(await client.sendRequest('GET', '/health'), 503, 'unavailable');
    await client.fetchBody('PUT', '/dev/faults', {isFailing: false});
    assert.equal((await client.sendRequest('GET', '/health')).status, 200);
  });

  it('deletes the workspaces on a reset without sample data', async () => {
    const {client} = await createDevApi({withSampleData: true});
    await client.fetchBody('POST', '/dev/reset', {withSampleData: false});
    assert.deepEqual(await listWorkspaces(client), []);
  });

  it('has sample data for every report of the current period', async () => {
    const {client} = await createDevApi({withSampleData: true});
    const [workspace] = await listWorkspaces(client);
    const compiler = createWorkspaceClient(client.withToken(TEST_LOGINS.compiler.token), workspace.id);
    const query = new URLSearchParams({periodLabel: getQuarterLabel(getCalendarDate(new Date()))});
    const {results} = await compiler.getBody(`/person-results?${query}`);
    const {evaluators} = await compiler.getBody(`/evaluators?${query}`);
    const {totalCount} = await compiler.getBody(`/unevaluated-people?${query}`);
    assert.ok(results.some(({origin}) => origin === 'local'));
    assert.ok(evaluators.some(({scoreOffset}) => scoreOffset > 5));
    assert.ok(totalCount > 0);
  });

  it("keeps its data out of the production server's schema on PostgreSQL", async t => {
    const database = await createTestDatabase();
    t.after(database.drop);
    const api = await createDevApi({storage: await createPostgresStorage(database.url)});
    await api.close();
    const rows = await database.queryRows("SELECT schemaname FROM pg_tables WHERE tablename = 'sessions'");
    assert.deepEqual(rows, [{schemaname: 'facetwise_dev'}]);
  });
});
