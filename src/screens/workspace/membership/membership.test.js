import {screen, waitFor} from '@testing-library/react-native';
import {buildStandardPosition, buildStandards} from '../../../../server/testing/builders';
import {enterText, pressButton, pressSheetButton} from '../../../testing/userActions';
import {dropRequest} from '../../../testing/workspace/createTestNetwork';
import {expectText, openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

async function openWorkspaceDetails(role) {
  const phone = await openShareTab(api, {role});
  await pressButton(/^Northside Stores/);
  return phone;
}

async function enterJoinCode(code) {
  await pressButton(/^Switch workspace/);
  await pressButton(/^Join a workspace/);
  await enterText('Workspace code', code);
  await pressButton('Join');
}

async function createOtherWorkspace(client) {
  const {workspace} = await client.fetchBody('POST', '/workspaces', {name: 'Southside Stores'});
  await client.fetchBody(
    'PUT',
    `/workspaces/${workspace.id}/standards`,
    buildStandards({positions: [buildStandardPosition()]}),
  );
  return workspace;
}

async function chooseMemberAction(name, actionName, confirmLabel) {
  await pressButton(/^Members/);
  await pressButton(`Actions for ${name}`);
  await pressSheetButton(actionName);
  await pressSheetButton(confirmLabel);
}

it('joining pulls the standards at once', async () => {
  const {code} = await createOtherWorkspace(api.compiler);
  await openWorkspaceDetails('evaluator');

  await enterJoinCode(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

  await expectText('1 new');
});

it('an unknown join code is explained', async () => {
  await openWorkspaceDetails('evaluator');

  await enterJoinCode('ZZZZZZZZ');

  await expectText(/^No workspace has this code/);
});

it('an existing membership can be chosen', async () => {
  await createOtherWorkspace(api.evaluator);
  await openWorkspaceDetails('evaluator');

  await pressButton(/^Switch workspace/);
  await pressButton(/^Southside Stores/);
  await pressSheetButton('Switch');

  await expectText('1 new');
});

it('the creator of a workspace is its compiler', async () => {
  await openWorkspaceDetails('evaluator');

  await pressButton(/^Switch workspace/);
  await pressButton(/^Create a workspace/);
  await enterText('Workspace name', 'Southside Stores');
  await pressButton('Create');

  await expectText('You are a compiler');
});

it('the invitation holds the code', async () => {
  const {platform} = await openWorkspaceDetails('compiler');

  await pressButton('Share the code');

  expect(platform.sharing.sharedTexts).toEqual([expect.stringContaining(api.workspace.code)]);
});

it('a new code replaces the shown one', async () => {
  await openWorkspaceDetails('compiler');

  await pressButton(/^New code/);
  await pressSheetButton('Replace');

  await expectText('Code replaced');
  await expectText((await api.compiler.fetchBody('GET', '/me')).workspaces[0].code);
});

it('a compiler promotes a member', async () => {
  await openWorkspaceDetails('compiler');

  await chooseMemberAction('Marcus Reed', 'Make compiler', 'Change role');

  await waitFor(() => expect(screen.getAllByText('Compiler')).toHaveLength(2));
});

it('a compiler removes a member', async () => {
  await openWorkspaceDetails('compiler');

  await chooseMemberAction('Marcus Reed', 'Remove from workspace', 'Remove');

  await expectText('1 member');
});

it('the only compiler cannot be demoted', async () => {
  await openWorkspaceDetails('compiler');

  await chooseMemberAction('Helen Park', 'Make evaluator', 'Change role');

  await expectText(/^A workspace needs a compiler/);
});

it('the member list can be retried after a failure', async () => {
  const {network} = await openWorkspaceDetails('compiler');
  network.addFault(/members/, dropRequest);

  await pressButton(/^Members/);
  await pressButton('Retry');

  await expectText('2 members');
});

it('leaving returns to the Share tab without a workspace', async () => {
  await openWorkspaceDetails('evaluator');

  await pressButton(/^Leave workspace/);
  await pressSheetButton('Leave');

  await expectText('Choose a workspace');
});

it('deleting the workspace requires typing its name', async () => {
  await openWorkspaceDetails('compiler');
  await pressButton(/^Delete workspace/);
  await pressButton('Delete');
  expect((await api.compiler.fetchBody('GET', '/me')).workspaces).toHaveLength(1);

  await enterText('Workspace name', 'northside stores');
  await pressSheetButton('Delete');

  await expectText('Choose a workspace');
  expect((await api.compiler.fetchBody('GET', '/me')).workspaces).toEqual([]);
});

it('a removed member is told at launch', async () => {
  await api.fetchAsCompiler('DELETE', `/members/${api.accounts.evaluator.userId}`);

  await openShareTab(api, {role: 'evaluator'});

  await expectText(/^Northside Stores was deleted, or you are not a member/);
});
