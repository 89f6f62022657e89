import {createDevApi} from '../../../dev/api/createDevApi';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {buildStandards} from '../../../server/testing/builders';
import {buildConnection} from '../reducerTesting';

/**
 * Registers the Jest hooks that give each test the real routes on empty in-memory repositories, with the two test
 * logins as the compiler and the evaluator of one workspace. The fields of the result are set by those hooks.
 */
export function setUpTestApi() {
  const api = {
    async reset() {
      await api.resetData();
      api.compiler = api.client.withToken(TEST_LOGINS.compiler.token);
      api.evaluator = api.client.withToken(TEST_LOGINS.evaluator.token);
      const {workspace} = await api.compiler.fetchBody('POST', '/workspaces', {name: 'Northside Stores'});
      await api.evaluator.fetchBody('POST', '/workspaces/join', {code: workspace.code});
      api.workspace = workspace;
      api.accounts = {
        compiler: (await api.compiler.fetchBody('GET', '/me')).account,
        evaluator: (await api.evaluator.fetchBody('GET', '/me')).account,
      };
    },
    /** `path` is relative to the workspace. */
    fetchAsCompiler: (method, path, body) =>
      api.compiler.fetchBody(method, `/workspaces/${api.workspace.id}${path}`, body),
    publishStandards: standards => api.fetchAsCompiler('PUT', '/standards', buildStandards(standards)),
    listEvaluations: async () => (await api.fetchAsCompiler('GET', '/evaluations?limit=500')).evaluations,
    setRole: (loginName, role) =>
      api.fetchAsCompiler('PATCH', `/members/${api.accounts[loginName].userId}`, {role}),
    expireSession: loginName => api[loginName].sendRequest('POST', '/auth/sign-out'),
    /** Returns the stored `connection` of a phone that has joined the workspace with the login of `role`. */
    buildConnection: role => ({
      account: api.accounts[role],
      workspace: {...buildConnection(role).workspace, ...api.workspace, role},
      lastPullResult: null,
    }),
  };

  beforeAll(async () => {
    Object.assign(api, await createDevApi());
  });
  beforeEach(() => api.reset());
  afterAll(() => api.close());
  return api;
}
