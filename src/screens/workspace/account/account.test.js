import {act, fireEvent, screen} from '@testing-library/react-native';
import {TEST_LOGINS} from '../../../../dev/api/testLogins';
import {readSignInCode} from '../../../../server/testing/testClient';
import {enterText, pressButton, pressSheetButton} from '../../../testing/userActions';
import {createErrorFault, dropRequest, dropResponse} from '../../../testing/workspace/createTestNetwork';
import {expectText, openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

afterEach(() => {
  jest.useRealTimers();
});

async function requestCode(email) {
  await pressButton('Sign in');
  await enterText('Email', email);
  await pressButton('Send code');
}

it('a first sign-in asks for a name and then for a workspace', async () => {
  await openShareTab(api);
  await requestCode(' Ana@Northside.example ');
  await expectText('ana@northside.example');

  await enterText('Six-digit code', readSignInCode(api.sentEmails, 'ana@northside.example'));
  await enterText('Name', 'Ana Ribeiro');
  await pressButton('Continue');

  await expectText('No workspace yet');
});

it('a pasted code may contain other text', async () => {
  await openShareTab(api);
  await requestCode(TEST_LOGINS.evaluator.email);

  await enterText('Six-digit code', 'Your code: 222 222');

  await expectText('Your workspaces');
});

it('an incomplete address is refused without a request', async () => {
  const {network} = await openShareTab(api);

  await requestCode('ana@northside');

  await expectText('Enter a complete email address.');
  expect(network.requests).toEqual([]);
});

it('a wrong code is explained', async () => {
  await openShareTab(api);
  await requestCode(TEST_LOGINS.evaluator.email);

  await enterText('Six-digit code', '000000');

  await expectText('That code is wrong or has expired.');
});

it('a new code can be requested after a minute', async () => {
  await openShareTab(api);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  await requestCode(TEST_LOGINS.evaluator.email);
  await expectText('Send a new code in 1:00');

  await act(async () => jest.advanceTimersByTime(60000));
  await pressButton('Send a new code');

  await expectText(/^Send a new code in/);
  expect(api.sentEmails).toHaveLength(2);
});

it.each([
  ['a connection failure', dropRequest, "Can't connect, try again."],
  ['a timeout', dropResponse, /took too long/],
  ['a 429', createErrorFault(429, 'rate_limited'), /^Too many attempts/],
  ['a 503', createErrorFault(503, 'unavailable'), /^The service is unavailable/],
])('%s has its own message', async (_title, fault, expectedMessage) => {
  const {network} = await openShareTab(api);
  network.addFault(/request-code/, fault);

  await requestCode(TEST_LOGINS.evaluator.email);

  await expectText(expectedMessage);
});

it('the button is busy while the server is slow', async () => {
  const {network} = await openShareTab(api);
  const heldResponse = network.holdResponse(/request-code/);
  await pressButton('Sign in');
  await enterText('Email', TEST_LOGINS.evaluator.email);

  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
  await act(() => heldResponse);

  expect(screen.getByRole('button', {name: 'Send code'})).toBeBusy();
});

it('a 401 opens sign-in, which returns to the interrupted screen', async () => {
  await openShareTab(api, {role: 'evaluator'});
  await api.expireSession('evaluator');

  await pressButton(/^Pull standards/);
  await expectText('Your session has ended');
  await pressButton('Send code');
  await enterText('Six-digit code', TEST_LOGINS.evaluator.code);

  await expectText('Standards are up to date');
});

it('signing out keeps the workspace on the phone', async () => {
  await openShareTab(api, {role: 'evaluator'});

  await pressButton(/^Marcus Reed/);
  await pressButton(/^Sign out,/);
  await pressSheetButton(/^Sign out$/);

  await expectText('You are signed out');
  await expectText('Northside Stores');
});

it('deleting the account returns to the introduction', async () => {
  await openShareTab(api, {role: 'evaluator'});

  await pressButton(/^Marcus Reed/);
  await pressButton(/^Delete account/);
  await pressSheetButton('Delete');

  await expectText('Everything else works without an account.');
});

it('the only compiler is told why the account cannot be deleted', async () => {
  await openShareTab(api, {role: 'compiler'});

  await pressButton(/^Helen Park/);
  await pressButton(/^Delete account/);
  await pressSheetButton('Delete');

  await expectText(/^A workspace needs a compiler/);
});
