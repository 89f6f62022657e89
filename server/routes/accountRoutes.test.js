import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError, assertRecordsMatch} from '../testing/assertions.js';
import {buildSubmission} from '../testing/builders.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

describeContract('account routes', api => {
  it("returns the caller's account and only their workspaces", async () => {
    const {workspace, evaluator, createOtherWorkspace} = await createTeam(api.client);
    await createOtherWorkspace();
    assert.deepEqual(await evaluator.user.fetchBody('GET', '/me'), {
      account: {
        userId: evaluator.userId,
        email: 'marcus@team.example',
        displayName: 'Marcus',
        provider: 'email',
      },
      workspaces: [{...workspace, role: 'evaluator'}],
    });
  });

  it('stores displayName with its whitespace collapsed', async () => {
    const user = await api.client.signIn({email: 'ana@team.example'});
    await user.fetchBody('PATCH', '/me', {displayName: ' Ana   Ribeiro '});
    assert.equal((await user.fetchBody('GET', '/me')).account.displayName, 'Ana Ribeiro');
  });

  it('ends the session of a deleted account', async () => {
    const user = await api.client.signIn({email: 'ana@team.example'});
    await user.fetchBody('DELETE', '/me');
    assertError(await user.sendRequest('GET', '/me'), 401, 'invalid_token');
  });

  it('ends the memberships of a deleted account', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.user.fetchBody('DELETE', '/me');
    assertRecordsMatch((await compiler.getBody('/members')).members, [{displayName: 'Helen'}]);
  });

  it("keeps a deleted account's evaluations without their author", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await evaluator.user.fetchBody('DELETE', '/me');
    const {evaluations} = await compiler.getBody('/evaluations');
    assertRecordsMatch(evaluations, [{score: 76, evaluator: {userId: null, displayName: null}}]);
  });

  it("refuses to delete the account of a workspace's only compiler", async () => {
    const {compiler} = await createTeam(api.client);
    assertError(await compiler.user.sendRequest('DELETE', '/me'), 409, 'last_compiler');
    assert.equal((await compiler.user.sendRequest('GET', '/me')).status, 200);
  });
});
