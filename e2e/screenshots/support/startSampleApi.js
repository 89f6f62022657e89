const {lengthenNames} = require('./lengthenNames');

// Long enough to capture a loading state, and shorter than the app's request timeout.
const RESPONSE_DELAY_MS = 2500;

function addLongNamesHook(app) {
  app.addHook('onSend', async (_request, _reply, payload) => payload && lengthenNames(payload));
}

/** Starts the dev API with the sample workspace in memory. A `loginName` is a key of TEST_LOGINS. */
async function startSampleApi({hasLongNames}) {
  const {createDevApi} = await import('../../../dev/api/createDevApi.js');
  const {TEST_LOGINS} = await import('../../../dev/api/testLogins.js');
  const api = await createDevApi({
    withSampleData: true,
    extendApp: hasLongNames ? addLongNamesHook : undefined,
  });
  const url = await api.app.listen({host: '127.0.0.1', port: 0});

  function fetchAs(loginName, method, path, body) {
    return api.client.withToken(TEST_LOGINS[loginName].token).fetchBody(method, path, body);
  }

  /** Resolves to the stored `connection` of a phone that has joined the workspace and not yet pulled. */
  async function fetchConnection(loginName) {
    const {account, workspaces} = await fetchAs(loginName, 'GET', '/me');
    const pullState = {currentPeriodLabel: null, lastPullAt: null, lastCheckedAt: null};
    const workspace = {...workspaces[0], ...pullState, isDeletionRequested: false};
    return {account, workspace, lastPullResult: null};
  }

  const workspacePath = `/workspaces/${(await fetchConnection('compiler')).workspace.id}`;

  async function setRole({loginName, role}) {
    const {account} = await fetchConnection(loginName);
    await fetchAs('compiler', 'PATCH', `${workspacePath}/members/${account.userId}`, {role});
  }

  function setSlow(isSlow) {
    api.faults.delayMs = isSlow ? RESPONSE_DELAY_MS : 0;
  }

  function stopServer() {
    api.app.server.closeAllConnections();
    return api.close();
  }

  return {
    url,
    workspacePath,
    logins: TEST_LOGINS,
    faults: api.faults,
    sentEmails: api.sentEmails,
    fetchAs,
    fetchConnection,
    setRole,
    setSlow,
    stopServer,
  };
}

module.exports = {startSampleApi};
