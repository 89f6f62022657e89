import {buildStandards} from './builders.js';

/** Returns a client for `user` whose paths are relative to the workspace, such as `/summary`. */
export function createWorkspaceClient(user, workspaceId) {
  const workspaceUrl = `/workspaces/${workspaceId}`;
  const sendRequest = (method, path, body) => user.sendRequest(method, workspaceUrl + path, body);
  const fetchBody = (method, path, body) => user.fetchBody(method, workspaceUrl + path, body);
  return {
    user,
    userId: user.userId,
    sendRequest,
    fetchBody,
    getBody: path => fetchBody('GET', path),
    publishStandards: standards => fetchBody('PUT', '/standards', buildStandards(standards)),
    submitEvaluation: evaluation => fetchBody('POST', '/evaluations', evaluation),
  };
}

/** Creates a workspace with the compiler Helen and the evaluator Marcus, through the anonymous `client`. */
export async function createTeam(client) {
  function signInAs(displayName) {
    return client.signIn({email: `${displayName.toLowerCase()}@team.example`, displayName});
  }

  const owner = await signInAs('Helen');
  const {workspace} = await owner.fetchBody('POST', '/workspaces', {name: 'Corner Café'});

  async function addEvaluator(displayName) {
    const user = await signInAs(displayName);
    await user.fetchBody('POST', '/workspaces/join', {code: workspace.code});
    return createWorkspaceClient(user, workspace.id);
  }

  /** Returns the compiler of a second workspace. */
  async function createOtherWorkspace() {
    const user = await signInAs('Olga');
    const response = await user.fetchBody('POST', '/workspaces', {name: 'Other Company'});
    return createWorkspaceClient(user, response.workspace.id);
  }

  const compiler = createWorkspaceClient(owner, workspace.id);
  return {workspace, compiler, evaluator: await addEvaluator('Marcus'), addEvaluator, createOtherWorkspace};
}
