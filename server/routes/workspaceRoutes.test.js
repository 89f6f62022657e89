import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError, countStatuses} from '../testing/assertions.js';
import {runConcurrently} from '../testing/concurrency.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

function joinWorkspace({user}, code) {
  return user.sendRequest('POST', '/workspaces/join', {code});
}

describeContract('workspace routes', api => {
  it('makes the creator a compiler', async () => {
    const user = await api.client.signIn({email: 'ana@team.example'});
    const {status, body} = await user.sendRequest('POST', '/workspaces', {name: 'Corner Café'});
    assert.deepEqual([status, body.workspace.name, body.workspace.role], [201, 'Corner Café', 'compiler']);
  });

  it('issues a join code of eight unambiguous characters', async () => {
    const {workspace} = await createTeam(api.client);
    assert.match(workspace.code, /^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('ignores case, spaces and hyphens in a join code', async () => {
    const {workspace} = await createTeam(api.client);
    const user = await api.client.signIn({email: 'ana@team.example'});
    const {body} = await joinWorkspace(
      {user},
      ` ${workspace.code.slice(0, 4)} - ${workspace.code.slice(4)}`.toLowerCase(),
    );
    assert.deepEqual(body.workspace, {...workspace, role: 'evaluator'});
  });

  it('keeps the role of a member who joins again', async () => {
    const {workspace, compiler} = await createTeam(api.client);
    assert.equal((await joinWorkspace(compiler, workspace.code)).body.workspace.role, 'compiler');
  });

  it('allows ten wrong join codes per account', async () => {
    const {evaluator} = await createTeam(api.client);
    const responses = await runConcurrently(12, () => joinWorkspace(evaluator, '00000000'));
    assert.deepEqual(countStatuses(responses), {404: 10, 429: 2});
  });

  it('accepts only the new join code after a replacement', async () => {
    const {workspace, compiler, evaluator} = await createTeam(api.client);
    const replacement = await compiler.fetchBody('POST', '/code');
    assertError(await joinWorkspace(evaluator, workspace.code), 404, 'workspace_not_found');
    assert.equal((await joinWorkspace(evaluator, replacement.workspace.code)).status, 200);
  });

  it('answers 404 to the members of a deleted workspace', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await compiler.fetchBody('DELETE', '');
    assertError(await evaluator.sendRequest('GET', '/standards'), 404, 'workspace_not_found');
  });
});
