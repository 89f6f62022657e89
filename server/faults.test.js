import assert from 'node:assert/strict';
import {afterEach, beforeEach, describe, it} from 'node:test';
import {createSeededRandom} from '@facetwise/domain/testing/seededRandom.js';
import {assertError, countStatuses} from './testing/assertions.js';
import {buildScoredSubmission} from './testing/builders.js';
import {waitUntil} from './testing/clock.js';
import {runConcurrently} from './testing/concurrency.js';
import {startProductionStack} from './testing/productionStack.js';
import {startSmtpListener} from './testing/smtpListener.js';
import {createTeam, createWorkspaceClient} from './testing/testTeam.js';

const SEED = 6;
const PHONE_COUNT = 8;
const SUBMITS_PER_PHASE = 60;
const MAX_SUBMITS_PER_PHONE = 2000;
const NETWORK_ERROR = 'network error';
const EMAIL = 'ana@team.example';

/** Each phone submits to random `instanceClients`, and retries an evaluation until it gets 201 or 409. */
function startSubmitLoad(instanceClients) {
  const acknowledgedScores = new Map();
  const outcomes = new Set();
  let isStopping = false;

  async function attemptSubmit(random, submission) {
    const [client] = random.sampleItems(instanceClients, 1);
    const {status} = await client
      .sendRequest('POST', '/evaluations', submission)
      .catch(() => ({status: NETWORK_ERROR}));
    outcomes.add(status);
    return status === 201 || status === 409;
  }

  const phones = runConcurrently(PHONE_COUNT, async phoneIndex => {
    const random = createSeededRandom(SEED + phoneIndex);
    for (let index = 0; index < MAX_SUBMITS_PER_PHONE && !isStopping; index += 1) {
      const submission = buildScoredSubmission(random.sampleInteger(101), {id: `${phoneIndex}-${index}`});
      await waitUntil(() => attemptSubmit(random, submission));
      acknowledgedScores.set(submission.id, submission.score);
    }
  });

  return {
    acknowledgedScores,
    outcomes,
    waitForProgress() {
      const expectedCount = acknowledgedScores.size + SUBMITS_PER_PHASE;
      return waitUntil(() => acknowledgedScores.size >= expectedCount);
    },
    stop() {
      isStopping = true;
      return phones;
    },
  };
}

async function readStoredScores(compiler) {
  const evaluations = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await compiler.getBody(`/evaluations?cursor=${cursor}`);
    evaluations.push(...page.evaluations);
    cursor = page.nextCursor;
  }
  return evaluations.map(({id, score}) => [id, score]);
}

describe('two instances on one database', () => {
  let stack;

  beforeEach(async () => {
    stack = await startProductionStack({instanceCount: 2});
  });
  afterEach(() => stack?.stop());

  function sendToBothInstances(requestCount, url, body) {
    return runConcurrently(requestCount, index =>
      stack.servers[index % 2].client.sendRequest('POST', url, body),
    );
  }

  it('migrates from only one of them when both start at once', () => {
    const migratingServers = stack.servers.filter(({outputLines}) =>
      outputLines.some(line => line.includes('initial-schema')),
    );
    assert.equal(migratingServers.length, 1);
  });

  it('stores each acknowledged submit once through a mail outage, a kill and a database outage', async t => {
    const [survivor, killedServer] = stack.servers;
    const {workspace, compiler, evaluator} = await createTeam(survivor.client);
    const load = startSubmitLoad(
      stack.servers.map(({client}) =>
        createWorkspaceClient(client.withToken(evaluator.user.token), workspace.id),
      ),
    );
    t.after(load.stop);

    await stack.smtpListener.close();
    await load.waitForProgress();
    await stack.database.terminateConnections();
    await load.waitForProgress();
    await killedServer.stop('SIGKILL');
    assertError(
      await survivor.client.sendRequest('POST', '/auth/request-code', {email: EMAIL}),
      503,
      'unavailable',
    );
    await load.waitForProgress();
    await stack.database.setConnectionsAllowed(false);
    load.outcomes.delete(503);
    await stack.database.terminateConnections();
    await waitUntil(() => load.outcomes.has(503));
    await stack.database.setConnectionsAllowed(true);
    await load.waitForProgress();
    await load.stop();

    // A 409 occurs only if a fault comes between a commit and its response.
    assert.deepEqual(new Set([...load.outcomes, 409]), new Set([201, 409, 503, NETWORK_ERROR]));
    assert.deepEqual((await readStoredScores(compiler)).sort(), [...load.acknowledgedScores].sort());
  });

  it('reports a database outage on /health, and recovers by itself', async () => {
    await stack.database.setConnectionsAllowed(false);
    await stack.database.terminateConnections();
    assertError(await stack.client.sendRequest('GET', '/health'), 503, 'unavailable');
    await stack.database.setConnectionsAllowed(true);
    assert.equal((await stack.client.sendRequest('GET', '/health')).status, 200);
  });

  it('signs a user in as soon as the mail server is back', async t => {
    await stack.smtpListener.close();
    assertError(
      await stack.client.sendRequest('POST', '/auth/request-code', {email: EMAIL}),
      503,
      'unavailable',
    );
    const smtpListener = await startSmtpListener(stack.smtpListener);
    t.after(smtpListener.close);
    const user = await stack.servers[1].client.signIn({email: EMAIL});
    assert.equal((await stack.client.withToken(user.token).sendRequest('GET', '/me')).status, 200);
  });

  it('shares the rate limits', async () => {
    const codeResponses = await sendToBothInstances(6, '/auth/request-code', {email: EMAIL});
    const verifyResponses = await sendToBothInstances(16, '/auth/verify', {
      email: 'ben@team.example',
      code: '000000',
    });
    assert.deepEqual(countStatuses(codeResponses), {204: 1, 429: 5});
    assert.deepEqual(countStatuses(verifyResponses), {401: 10, 429: 6});
  });
});
