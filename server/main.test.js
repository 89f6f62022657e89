import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {assertError} from './testing/assertions.js';
import {
  buildStandardPerson,
  buildStandardPosition,
  buildStandards,
  buildSubmission,
} from './testing/builders.js';
import {waitUntil} from './testing/clock.js';
import {lockTable, waitForBlockedStatement} from './testing/databaseLocks.js';
import {startProductionStack} from './testing/productionStack.js';
import {readSignInCode} from './testing/testClient.js';
import {createTeam} from './testing/testTeam.js';

async function startStack(testContext, options) {
  const stack = await startProductionStack(options);
  testContext.after(stack.stop);
  return {...stack, server: stack.servers[0]};
}

describe('production server', () => {
  it('exits with the name of an invalid variable', async () => {
    await assert.rejects(
      startProductionStack({environment: {AUTH_SECRET: 'short'}}),
      /code 1:\nAUTH_SECRET must be at least 32/,
    );
  });

  it('keeps a calendar date in a time zone east of UTC', async t => {
    const {client} = await startStack(t, {environment: {TZ: 'Pacific/Auckland'}});
    const {compiler} = await createTeam(client);
    await compiler.submitEvaluation(buildSubmission({date: '2026-03-31'}));
    assert.equal((await compiler.getBody('/evaluations')).evaluations[0].date, '2026-03-31');
  });

  it('finishes a request in progress before it exits on SIGTERM', async t => {
    const {client, database, server} = await startStack(t);
    const {evaluator} = await createTeam(client);
    const releaseLock = await lockTable(database, 'evaluations');
    const response = evaluator.sendRequest('POST', '/evaluations', buildSubmission());
    await waitForBlockedStatement(database);

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => server.outputLines.some(line => line.includes('shutting down')));
    await releaseLock();

    assert.deepEqual([(await response).status, await exitCode], [201, 0]);
  });

  it('stores no part of a publish whose connection is dropped', async t => {
    const {client, database} = await startStack(t);
    const {compiler} = await createTeam(client);
    const standards = buildStandards({positions: [buildStandardPosition()], people: [buildStandardPerson()]});
    await lockTable(database, 'standard_people');
    const response = compiler.sendRequest('PUT', '/standards', standards);
    await waitForBlockedStatement(database);

    await database.queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );

    assertError(await response, 503, 'unavailable');
    assert.deepEqual((await compiler.getBody('/standards')).positions, []);
  });

  for (const [trustProxy, expectedCount] of [
    ['', 1],
    ['127.0.0.1', 2],
  ]) {
    it(`counts two forwarded addresses as ${expectedCount} with TRUST_PROXY="${trustProxy}"`, async t => {
      const {url, database} = await startStack(t, {environment: {TRUST_PROXY: trustProxy}});
      for (const address of ['192.0.2.1', '192.0.2.2']) {
        await fetch(`${url}/auth/verify`, {method: 'POST', headers: {'x-forwarded-for': address}});
      }
      assert.equal((await database.queryRows('SELECT FROM rate_limits')).length, expectedCount);
    });
  }

  it('logs JSON lines with no code, token, address, name or note, even for a database error', async t => {
    const {client, database, server, sentEmails} = await startStack(t);
    const {compiler} = await createTeam(client);
    await compiler.getBody('/person-results?search=Ribeiro');
    await client.sendRequest('GET', '/Ribeiro');
    // PostgreSQL quotes the name in the message of the failed cast.
    await database.queryRows('ALTER TABLE evaluations ADD CHECK (person_name::integer > 0)');
    await compiler.sendRequest('POST', '/evaluations', buildSubmission({comment: 'Often late'}));
    await server.stop();

    const entries = server.outputLines.map(line => JSON.parse(line));
    const code = readSignInCode(sentEmails, compiler.user.email);
    assert.equal(entries.find(({err}) => err).err.code, '22P02');
    assert.doesNotMatch(
      JSON.stringify(entries),
      new RegExp(`Ribeiro|Helen|team\\.example|Often late|\\b${code}\\b|${compiler.user.token}`),
    );
  });
});
