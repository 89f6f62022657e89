import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError, assertRecordsMatch, countStatuses} from '../testing/assertions.js';
import {buildSubmission} from '../testing/builders.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

function changeRole(caller, member, role) {
  return caller.sendRequest('PATCH', `/members/${member.userId}`, {role});
}

function removeMember(caller, member) {
  return caller.sendRequest('DELETE', `/members/${member.userId}`);
}

describeContract('member routes', api => {
  it('lists the members in the order in which they joined', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    assert.deepEqual((await compiler.getBody('/members')).members, [
      {userId: compiler.userId, email: 'helen@team.example', displayName: 'Helen', role: 'compiler'},
      {userId: evaluator.userId, email: 'marcus@team.example', displayName: 'Marcus', role: 'evaluator'},
    ]);
  });

  it('lets a promoted member demote the creator', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await changeRole(compiler, evaluator, 'compiler');
    await changeRole(evaluator, compiler, 'evaluator');
    assertError(await compiler.sendRequest('GET', '/summary'), 403, 'not_compiler');
  });

  it('refuses to demote the only compiler', async () => {
    const {compiler} = await createTeam(api.client);
    assertError(await changeRole(compiler, compiler, 'evaluator'), 409, 'last_compiler');
  });

  it('refuses to let the only compiler leave', async () => {
    const {compiler} = await createTeam(api.client);
    assertError(await removeMember(compiler, compiler), 409, 'last_compiler');
  });

  it('keeps one compiler when one leaves while the other deletes their account', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await changeRole(compiler, evaluator, 'compiler');
    const responses = await Promise.all([
      removeMember(compiler, compiler),
      evaluator.user.sendRequest('DELETE', '/me'),
    ]);
    assert.deepEqual(countStatuses(responses), {204: 1, 409: 1});
  });

  it('keeps one compiler when two demote each other concurrently', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await changeRole(compiler, evaluator, 'compiler');
    const responses = await Promise.all([
      changeRole(compiler, evaluator, 'evaluator'),
      changeRole(evaluator, compiler, 'evaluator'),
    ]);
    assert.deepEqual(countStatuses(responses), {204: 1, 403: 1});
  });

  it('lets a member who left rejoin with the same code', async () => {
    const {workspace, evaluator} = await createTeam(api.client);
    assert.equal((await removeMember(evaluator, evaluator)).status, 204);
    const response = await evaluator.user.sendRequest('POST', '/workspaces/join', {code: workspace.code});
    assert.equal(response.status, 200);
  });

  it('replaces the join code when a member is removed', async () => {
    const {workspace, compiler, evaluator} = await createTeam(api.client);
    await removeMember(compiler, evaluator);
    const response = await evaluator.user.sendRequest('POST', '/workspaces/join', {code: workspace.code});
    assertError(response, 404, 'workspace_not_found');
  });

  it("ends a removed member's access", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await removeMember(compiler, evaluator);
    assertError(await evaluator.sendRequest('GET', '/standards'), 404, 'workspace_not_found');
  });

  it("keeps a removed member's evaluations under their name", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await removeMember(compiler, evaluator);
    const {evaluations} = await compiler.getBody('/evaluations');
    assertRecordsMatch(evaluations, [{evaluator: {userId: evaluator.userId, displayName: 'Marcus'}}]);
  });

  it('answers not_found for a user who is not a member', async () => {
    const {compiler, createOtherWorkspace} = await createTeam(api.client);
    const nonMember = await createOtherWorkspace();
    assertError(await changeRole(compiler, nonMember, 'compiler'), 404, 'not_found');
    assertError(await removeMember(compiler, nonMember), 404, 'not_found');
  });
});
