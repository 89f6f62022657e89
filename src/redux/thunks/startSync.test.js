import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {buildEvaluatedRecords} from '../../testing/workspace/createPhonePlatform';
import {setUpTestApi} from '../../testing/workspace/setUpTestApi';
import {startPhone} from '../../testing/workspace/startPhone';
import {selectWorkspace} from '../selectors/connectionSelectors';
import {selectPendingCount} from '../selectors/syncSelectors';
import {enqueueSubmits} from '../slices/syncQueueSlice';
import {signOut} from './accountThunks';

const api = setUpTestApi();

it('a phone without an account sends no request', async () => {
  const phone = await startPhone(api, {...buildEvaluatedRecords(), isOnline: false});

  await phone.setOnline(true);
  await phone.dispatchAndWait(enqueueSubmits(['evaluation-1']));

  expect(phone.network.requests).toEqual([]);
});

it('a keychain token without a stored account is cleared and never sent', async () => {
  const phone = await startPhone(api, {token: TEST_LOGINS.evaluator.token});

  expect(await phone.platform.tokenStorage.readToken()).toBeNull();
  expect(phone.network.requests).toEqual([]);
});

it('the token is stored in the keychain only', async () => {
  const phone = await startPhone(api);

  await phone.signIn(TEST_LOGINS.evaluator);

  expect(await phone.platform.tokenStorage.readToken()).toBe(TEST_LOGINS.evaluator.token);
  expect(JSON.stringify([phone.platform.storage.getEntries(), phone.getState()])).not.toContain(
    TEST_LOGINS.evaluator.token,
  );
});

it('launch refreshes the role and the join code', async () => {
  await api.setRole('evaluator', 'compiler');
  const {workspace} = await api.fetchAsCompiler('POST', '/code');

  const phone = await startPhone(api, {role: 'evaluator'});

  expect(selectWorkspace(phone.getState())).toMatchObject({role: 'compiler', code: workspace.code});
});

it('signing out revokes the token', async () => {
  const phone = await startPhone(api, {role: 'evaluator'});

  await phone.dispatchAndWait(signOut());

  expect((await api.evaluator.sendRequest('GET', '/me')).status).toBe(401);
});

it('after a sign-out and a restart, the workspace and the queue remain', async () => {
  const phone = await startPhone(api, {role: 'evaluator', ...buildEvaluatedRecords(), isOnline: false});
  phone.dispatch(enqueueSubmits(['evaluation-1']));

  await phone.dispatchAndWait(signOut());
  await phone.restartApp();

  expect(phone.getState().session.status).toBe('signedOut');
  expect(selectWorkspace(phone.getState()).id).toBe(api.workspace.id);
  expect(selectPendingCount(phone.getState())).toBe(1);
});
