// A transport is an async function from `{method, url, headers, payload}` to `{status, headers, text}`.

export function createInjectTransport(app) {
  return async request => {
    const response = await app.inject(request);
    return {status: response.statusCode, headers: response.headers, text: response.body};
  };
}

export function createHttpTransport(baseUrl) {
  return async ({method, url, headers, payload}) => {
    const response = await fetch(baseUrl + url, {method, headers, body: payload});
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: await response.text(),
    };
  };
}

/** Returns the sign-in code in the newest of `sentEmails` that is addressed to `email`. */
export function readSignInCode(sentEmails, email) {
  const sentEmail = sentEmails.findLast(({to}) => to === email);
  if (!sentEmail) {
    throw new Error(`no email was sent to ${email}`);
  }
  return sentEmail.subject.match(/\d{6}/)[0];
}

/**
 * Returns an API client, anonymous unless `token` is set. `sendRequest(method, url, body)` resolves to
 * `{status, headers, body}`. `fetchBody` resolves to the body alone, and rejects unless the status is 2xx. A
 * string `body` is sent verbatim.
 */
export function createTestClient({transport, sentEmails, token}) {
  async function sendRequest(method, url, body) {
    const {status, headers, text} = await transport({
      method,
      url,
      headers: {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})},
      payload: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {status, headers, body: text === '' ? null : JSON.parse(text)};
  }

  async function fetchBody(method, url, body) {
    const response = await sendRequest(method, url, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${url} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  function withToken(sessionToken) {
    return createTestClient({transport, sentEmails, token: sessionToken});
  }

  /** Returns a client for the account of `email`, which also has that account's `userId` and `email`. */
  async function signIn({email, displayName}) {
    await fetchBody('POST', '/auth/request-code', {email});
    const session = await fetchBody('POST', '/auth/verify', {email, code: readSignInCode(sentEmails, email)});
    const user = {...withToken(session.token), userId: session.account.userId, email};
    if (displayName) {
      await user.fetchBody('PATCH', '/me', {displayName});
    }
    return user;
  }

  return {token, sendRequest, fetchBody, withToken, signIn};
}
