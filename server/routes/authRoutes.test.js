import assert from 'node:assert/strict';
import {it} from 'node:test';
import {ApiError} from '../errors.js';
import {assertError, countStatuses} from '../testing/assertions.js';
import {DAY_MS, freezeClock, MINUTE_MS} from '../testing/clock.js';
import {runConcurrently} from '../testing/concurrency.js';
import {describeContract} from '../testing/testApi.js';
import {readSignInCode} from '../testing/testClient.js';

const EMAIL = 'ana@team.example';

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describeContract('auth routes', api => {
  const sendCodeRequest = body =>
    api.client.sendRequest('POST', '/auth/request-code', {email: EMAIL, ...body});
  const verifyCode = (code, email = EMAIL) => api.client.sendRequest('POST', '/auth/verify', {email, code});

  async function requestCode() {
    assert.equal((await sendCodeRequest()).status, 204);
    return readSignInCode(api.sentEmails, EMAIL);
  }

  async function requestCodeWhileMailIsDown(testContext) {
    const {mock} = testContext.mock.method(api.mailer, 'sendEmail', async () => {
      throw new ApiError('unavailable', 'the mail server is down');
    });
    assertError(await sendCodeRequest(), 503, 'unavailable');
    mock.restore();
  }

  it('creates an account with an empty displayName at the first sign-in', async () => {
    const {body} = await verifyCode(await requestCode());
    assert.deepEqual(body.account, {
      userId: body.account.userId,
      email: EMAIL,
      displayName: '',
      provider: 'email',
    });
  });

  it('issues a token of 32 bytes', async () => {
    const {body} = await verifyCode(await requestCode());
    assert.equal(Buffer.from(body.token, 'base64url').length, 32);
  });

  it('finds the same account whatever the case and surrounding spaces of the address', async t => {
    const advanceClock = freezeClock(t);
    const {userId} = await api.client.signIn({email: EMAIL});
    advanceClock(MINUTE_MS);
    await sendCodeRequest({email: ' Ana@Team.example '});
    const {body} = await verifyCode(readSignInCode(api.sentEmails, EMAIL), 'ANA@team.example');
    assert.equal(body.account.userId, userId);
  });

  for (const [language, expectedSubject] of [
    ['pt-BR', /código de acesso/],
    ['es', /código de acceso/],
    ['de', /sign-in code/],
    [null, /sign-in code/],
  ]) {
    it(`writes the email for language ${language} with the subject ${expectedSubject}`, async () => {
      await sendCodeRequest({language});
      assert.match(api.sentEmails[0].subject, expectedSubject);
    });
  }

  for (const email of [
    'a@x.example,b@x.example',
    'a@x.example\r\nBcc: b@x.example',
    'Ana <a@x.example>',
    'ana',
  ]) {
    it(`sends nothing to ${JSON.stringify(email)}`, async () => {
      assertError(await sendCodeRequest({email}), 400, 'invalid_input', /email must be one email address/);
      assert.deepEqual(api.sentEmails, []);
    });
  }

  it("refuses another address's code", async () => {
    assertError(await verifyCode(await requestCode(), 'ben@team.example'), 401, 'invalid_code');
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await requestCode();
    assert.deepEqual(countStatuses(await runConcurrently(8, () => verifyCode(code))), {200: 1, 401: 7});
  });

  for (const [ageMs, expectedStatus] of [
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ]) {
    it(`answers ${expectedStatus} to a code that is ${ageMs} ms old`, async t => {
      const advanceClock = freezeClock(t);
      const code = await requestCode();
      advanceClock(ageMs);
      assert.equal((await verifyCode(code)).status, expectedStatus);
    });
  }

  for (const [wrongAttemptCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`answers ${expectedStatus} to the right code after ${wrongAttemptCount} wrong attempts`, async () => {
      const code = await requestCode();
      await runConcurrently(wrongAttemptCount, () => verifyCode(getWrongCode(code)));
      assert.equal((await verifyCode(code)).status, expectedStatus);
    });
  }

  it('ends a code when a new one is sent', async t => {
    const advanceClock = freezeClock(t);
    const firstCode = await requestCode();
    advanceClock(MINUTE_MS);
    await requestCode();
    assertError(await verifyCode(firstCode), 401, 'invalid_code');
  });

  it('sends one code per address per minute', async t => {
    const advanceClock = freezeClock(t);
    await requestCode();
    advanceClock(18000);
    const response = await sendCodeRequest();
    assertError(response, 429, 'rate_limited');
    assert.equal(response.headers['retry-after'], '42');
  });

  it('sends ten codes per address per hour', async t => {
    const advanceClock = freezeClock(t);
    for (let codeCount = 0; codeCount < 10; codeCount += 1) {
      await requestCode();
      advanceClock(MINUTE_MS);
    }
    assertError(await sendCodeRequest(), 429, 'rate_limited', /codesPerHour/);
  });

  it('does not count a send that failed', async t => {
    await requestCodeWhileMailIsDown(t);
    assert.equal((await sendCodeRequest()).status, 204);
  });

  it('keeps the previous code when a send fails', async t => {
    const advanceClock = freezeClock(t);
    const code = await requestCode();
    advanceClock(MINUTE_MS);
    await requestCodeWhileMailIsDown(t);
    assert.equal((await verifyCode(code)).status, 200);
  });

  it('allows ten wrong attempts per address under concurrent requests', async () => {
    const wrongCode = getWrongCode(await requestCode());
    assert.deepEqual(countStatuses(await runConcurrently(15, () => verifyCode(wrongCode))), {
      401: 10,
      429: 5,
    });
  });

  it('keeps the count of wrong attempts when a new code is sent', async t => {
    const advanceClock = freezeClock(t);
    const wrongCode = getWrongCode(await requestCode());
    await runConcurrently(10, () => verifyCode(wrongCode));
    advanceClock(MINUTE_MS);
    assertError(await verifyCode(await requestCode()), 429, 'rate_limited');
  });

  it('allows 600 requests per client address', async () => {
    const responses = [];
    for (let requestCount = 0; requestCount < 601; requestCount += 1) {
      responses.push(await sendCodeRequest({email: 'malformed'}));
    }
    assert.deepEqual(countStatuses(responses), {400: 600, 429: 1});
  });

  for (const [ageInDays, expectedStatus] of [
    [89, 200],
    [90, 401],
  ]) {
    it(`answers ${expectedStatus} to a token that is ${ageInDays} days old`, async t => {
      const advanceClock = freezeClock(t);
      const user = await api.client.signIn({email: EMAIL});
      advanceClock(ageInDays * DAY_MS);
      assert.equal((await user.sendRequest('GET', '/me')).status, expectedStatus);
    });
  }

  it('revokes only the token that signs out', async t => {
    const advanceClock = freezeClock(t);
    const firstSession = await api.client.signIn({email: EMAIL});
    advanceClock(MINUTE_MS);
    const secondSession = await api.client.signIn({email: EMAIL});
    await firstSession.fetchBody('POST', '/auth/sign-out');
    assertError(await firstSession.sendRequest('GET', '/me'), 401, 'invalid_token');
    assert.equal((await secondSession.sendRequest('GET', '/me')).status, 200);
  });
});
