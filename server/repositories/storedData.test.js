import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError} from '../testing/assertions.js';
import {
  buildStandardFacet,
  buildStandardPerson,
  buildStandardPosition,
  buildSubmission,
} from '../testing/builders.js';
import {waitForBlockedStatement} from '../testing/databaseLocks.js';
import {describeOnPostgres} from '../testing/testApi.js';
import {readSignInCode} from '../testing/testClient.js';
import {createTeam} from '../testing/testTeam.js';

describeOnPostgres('stored data', api => {
  /** Returns every row of every table as one text. */
  async function dumpRows() {
    const {queryRows} = api.storage.database;
    const tables = await queryRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    return JSON.stringify(await Promise.all(tables.map(({tablename}) => queryRows(`TABLE ${tablename}`))));
  }

  async function createPopulatedTeam() {
    const team = await createTeam(api.client);
    await team.compiler.publishStandards({
      positions: [buildStandardPosition()],
      facets: [buildStandardFacet()],
      people: [buildStandardPerson({externalId: 'NS-42', team: 'Downtown'})],
    });
    await team.evaluator.submitEvaluation(buildSubmission({comment: 'Often late'}));
    return team;
  }

  it('holds no session token, sign-in code or unverified address', async () => {
    const {token} = await api.client.signIn({email: 'ana@team.example'});
    await api.client.fetchBody('POST', '/auth/request-code', {email: 'ben@team.example'});
    const code = readSignInCode(api.sentEmails, 'ben@team.example');
    assert.doesNotMatch(await dumpRows(), new RegExp(`${token}|\\b${code}\\b|ben@`));
  });

  it('holds no text about an erased person', async () => {
    const {compiler} = await createPopulatedTeam();
    await compiler.fetchBody('POST', '/evaluations/evaluation-1/void', {reason: 'On leave'});
    const personalText = /Ribeiro|NS-42|Downtown|Often late|On leave/;
    assert.match(await dumpRows(), personalText);
    await compiler.fetchBody('DELETE', '/people/person-1');
    assert.doesNotMatch(await dumpRows(), personalText);
  });

  it('holds no name or address of a deleted account', async () => {
    const {evaluator} = await createPopulatedTeam();
    await evaluator.user.fetchBody('DELETE', '/me');
    assert.doesNotMatch(await dumpRows(), /marcus/i);
  });

  it('holds no row of a deleted workspace', async () => {
    const {workspace, compiler} = await createPopulatedTeam();
    await compiler.fetchBody('DELETE', '');
    assert.doesNotMatch(await dumpRows(), new RegExp(workspace.id));
  });

  /** Commits `write(transaction)` only once `sendRequest()` is waiting for it, and returns the response. */
  async function sendDuringTransaction(write, sendRequest) {
    let response;
    await api.storage.repositories.runInTransaction(async transaction => {
      await write(transaction);
      response = sendRequest();
      await waitForBlockedStatement(api.storage.testDatabase);
    });
    return response;
  }

  it('refuses a submit that starts while the erasure is uncommitted', async () => {
    const {workspace, evaluator} = await createPopulatedTeam();
    const response = await sendDuringTransaction(
      ({erasures}) => erasures.eraseEvaluations(workspace.id, 'person-1'),
      () => evaluator.sendRequest('POST', '/evaluations', buildSubmission({id: 'concurrent'})),
    );
    assertError(response, 410, 'person_erased');
  });

  it('erases a submit that is uncommitted when the erasure starts', async () => {
    const {workspace, compiler, evaluator} = await createPopulatedTeam();
    await sendDuringTransaction(
      ({evaluations}) =>
        evaluations.insertEvaluation(workspace.id, evaluator.userId, buildSubmission({id: 'concurrent'})),
      () => compiler.sendRequest('DELETE', '/people/person-1'),
    );
    assert.doesNotMatch(await dumpRows(), /Ribeiro/);
  });

  it('asks for a retry of a submit whose workspace is deleted during the request', async () => {
    const {workspace, evaluator} = await createPopulatedTeam();
    const response = await sendDuringTransaction(
      ({workspaces}) => workspaces.deleteWorkspace(workspace.id),
      () => evaluator.sendRequest('POST', '/evaluations', buildSubmission({id: 'concurrent'})),
    );
    assertError(response, 503, 'unavailable');
  });
});
