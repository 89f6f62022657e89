import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {dropRequest, dropResponse} from '../../testing/workspace/createTestNetwork';
import {setUpTestApi} from '../../testing/workspace/setUpTestApi';
import {startPhone} from '../../testing/workspace/startPhone';
import {selectWorkspace} from '../selectors/connectionSelectors';
import {enqueuePull, enqueueSubmits} from '../slices/syncQueueSlice';
import {deleteAccount, refreshAccount} from './accountThunks';
import {createWorkspace, deleteWorkspace, joinWorkspace, leaveWorkspace} from './workspaceThunks';

const UNEVALUATED_PERSON = buildPerson({id: 'person-2', name: 'Noah Fischer'});

const api = setUpTestApi();

async function startPhoneWithPendingEvaluation(role) {
  const phone = await startPhone(api, {
    role,
    positions: [buildPosition({origin: 'standard'})],
    people: [buildPerson({origin: 'standard'}), {...UNEVALUATED_PERSON, origin: 'standard'}],
    evaluations: [buildEvaluation()],
  });
  phone.network.addFault(/evaluations$/, dropRequest);
  await phone.dispatchAndWait(enqueueSubmits(['evaluation-1']));
  return phone;
}

async function removeEvaluatorAndPull(phone) {
  await api.fetchAsCompiler('DELETE', `/members/${api.accounts.evaluator.userId}`);
  phone.dispatch(enqueuePull());
}

describe.each([
  ['leaving', phone => phone.dispatch(leaveWorkspace())],
  ['switching', phone => phone.dispatch(createWorkspace('Southside Stores'))],
  ['deleting the account', phone => phone.dispatch(deleteAccount())],
  ['a 404 workspace_not_found', removeEvaluatorAndPull],
])('%s', (_title, disconnectPhone) => {
  let phone;

  beforeEach(async () => {
    phone = await startPhoneWithPendingEvaluation('evaluator');
    await disconnectPhone(phone);
    await phone.waitUntilIdle();
  });

  it('returns a pending evaluation to complete', () => {
    expect(phone.getState().syncQueue).toEqual({});
    expect(phone.getState().evaluations['evaluation-1']).toEqual(buildEvaluation());
  });

  it('makes positions and evaluated people local', () => {
    expect(phone.getState().positions['position-1']).toEqual(buildPosition());
    expect(phone.getState().people['person-1']).toEqual(buildPerson());
  });

  it('erases an unevaluated standard person from storage', () => {
    expect(JSON.stringify(phone.platform.storage.getEntries())).not.toContain(UNEVALUATED_PERSON.name);
  });
});

it('an unreadable connection makes every person local and erases none', async () => {
  const phone = await startPhoneWithPendingEvaluation('evaluator');
  await phone.platform.storage.setMany({connection: '{"account":'});

  await phone.restartApp();

  expect(Object.values(phone.getState().people)).toEqual([buildPerson(), UNEVALUATED_PERSON]);
});

it('a compiler who deletes the workspace keeps every person', async () => {
  const phone = await startPhoneWithPendingEvaluation('compiler');

  await phone.dispatchAndWait(deleteWorkspace());

  expect(phone.getState().people['person-2']).toEqual(UNEVALUATED_PERSON);
});

it('a compiler keeps every person when the response to the deletion is lost', async () => {
  const phone = await startPhoneWithPendingEvaluation('compiler');
  phone.network.addFault(/^DELETE/, dropResponse);
  await expect(phone.dispatch(deleteWorkspace())).rejects.toMatchObject({code: 'timeout'});

  await phone.restartApp();

  expect(phone.getState().people['person-2']).toEqual(UNEVALUATED_PERSON);
});

it('a compiler keeps every person when the retry of a lost deletion gets a 401', async () => {
  const phone = await startPhoneWithPendingEvaluation('compiler');
  phone.network.addFault(/^DELETE/, dropResponse);
  await expect(phone.dispatch(deleteWorkspace())).rejects.toMatchObject({code: 'timeout'});
  await api.expireSession('compiler');
  await expect(phone.dispatch(deleteWorkspace())).rejects.toMatchObject({code: 'invalid_token'});

  await phone.signIn(TEST_LOGINS.compiler);

  expect(phone.getState().people['person-2']).toEqual(UNEVALUATED_PERSON);
});

it('leaving after a deletion that never arrived erases the unevaluated people', async () => {
  await api.setRole('evaluator', 'compiler');
  const phone = await startPhoneWithPendingEvaluation('compiler');
  phone.network.addFault(/^DELETE/, dropRequest);
  await expect(phone.dispatch(deleteWorkspace())).rejects.toMatchObject({code: 'network_error'});

  await phone.dispatchAndWait(leaveWorkspace());

  expect(phone.getState().people['person-2']).toEqual({id: 'person-2', deleted: true});
});

it('an unknown join code leaves the connected workspace alone', async () => {
  const phone = await startPhone(api, {role: 'evaluator'});

  await expect(phone.dispatch(joinWorkspace('ZZZZZZZZ'))).rejects.toMatchObject({
    code: 'workspace_not_found',
  });

  expect(selectWorkspace(phone.getState()).id).toBe(api.workspace.id);
});

it('a refresh that started before a workspace was created does not disconnect it', async () => {
  const phone = await startPhone(api, {role: 'evaluator'});
  const heldResponse = phone.network.holdResponse(/^GET \/me$/);
  const refresh = phone.dispatch(refreshAccount());
  const deliverResponse = await heldResponse;

  await phone.dispatch(createWorkspace('Southside Stores'));
  deliverResponse();
  await refresh;

  expect(selectWorkspace(phone.getState()).name).toBe('Southside Stores');
});
