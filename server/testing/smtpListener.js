import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server on loopback that appends `{to, from, subject, text, html}` to `sentEmails`. */
export async function startSmtpListener({port = 0, sentEmails = []} = {}) {
  async function storeEmail(stream, {envelope}) {
    const {subject, text, html} = await simpleParser(stream);
    const to = envelope.rcptTo.map(({address}) => address).join(', ');
    sentEmails.push({to, from: envelope.mailFrom.address, subject, text, html});
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, callback) => storeEmail(stream, session).then(() => callback(), callback),
  });
  // A client process that a test kills resets its connection.
  smtpServer.on('error', () => {});
  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  const boundPort = tcpServer.address().port;

  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    sentEmails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
