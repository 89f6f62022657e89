import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {describe, it} from 'node:test';
import {LANGUAGES} from '@facetwise/domain/languages.js';
import {startSmtpListener} from '../testing/smtpListener.js';
import {composeSignInEmail} from './signInEmail.js';
import {createSmtpMailer, createTransportOptions} from './smtpMailer.js';

const MAIL_FROM = 'sign-in@facetwise.example';

function buildEmail(language = 'en') {
  return {to: 'ana@team.example', ...composeSignInEmail({code: '004217', language, lifetimeMinutes: 10})};
}

describe('createSmtpMailer', () => {
  for (const language of LANGUAGES) {
    it(`delivers the ${language} sign-in email with the code in its subject and both parts`, async t => {
      const {url, sentEmails, close} = await startSmtpListener();
      t.after(close);
      await createSmtpMailer({smtpUrl: url, mailFrom: MAIL_FROM}).sendEmail(buildEmail(language));
      const [{to, from, subject, text, html}] = sentEmails;
      assert.deepEqual([to, from, subject], ['ana@team.example', MAIL_FROM, buildEmail(language).subject]);
      [subject, text, html].forEach(part => assert.match(part, /004217/));
    });
  }

  it('rejects with unavailable when the server never answers', async t => {
    const silentServer = createServer(socket => socket.resume()).listen(0, '127.0.0.1');
    t.after(() => silentServer.close());
    await once(silentServer, 'listening');
    const smtpUrl = `smtp://127.0.0.1:${silentServer.address().port}`;
    const mailer = createSmtpMailer({smtpUrl, mailFrom: MAIL_FROM, timeoutMs: 50});
    await assert.rejects(mailer.sendEmail(buildEmail()), {code: 'unavailable'});
  });
});

describe('createTransportOptions', () => {
  for (const [smtpUrl, isTlsRequired] of [
    ['smtp://mail.example?requireTLS=false', true],
    ['smtp://127.0.0.1.mail.example', true],
    ['smtp://127.0.0.1:25', false],
    ['smtp://[::1]:25', false],
  ]) {
    it(`sets requireTLS to ${isTlsRequired} for ${smtpUrl}`, () => {
      assert.equal(createTransportOptions(smtpUrl).requireTLS, isTlsRequired);
    });
  }

  it('decodes the credentials', () => {
    const {auth} = createTransportOptions('smtps://ana%40team.example:p%2Fss@mail.example');
    assert.deepEqual(auth, {user: 'ana@team.example', pass: 'p/ss'});
  });
});
