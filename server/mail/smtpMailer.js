import nodemailer from 'nodemailer';
import {ApiError} from '../errors.js';

// Below the app's 15 s request timeout.
const SEND_TIMEOUT_MS = 9000;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1)$/;

/** Returns nodemailer's options for `smtpUrl`. Its query string is ignored, so it cannot turn TLS off. */
export function createTransportOptions(smtpUrl, timeoutMs) {
  const {protocol, hostname, port, username, password} = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const isLoopback = LOOPBACK_HOST.test(host);
  return {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate, which would fail verification.
    ignoreTLS: isLoopback,
    auth: username ? {user: decodeURIComponent(username), pass: decodeURIComponent(password)} : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
}

/** nodemailer's timeouts apply to each step of a send, not to their sum. */
function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(timeoutMs);
    signal.addEventListener('abort', () => reject(signal.reason));
    promise.then(resolve, reject);
  });
}

export function createSmtpMailer({smtpUrl, mailFrom, timeoutMs = SEND_TIMEOUT_MS}) {
  const transport = nodemailer.createTransport(createTransportOptions(smtpUrl, timeoutMs));
  return {
    async sendEmail({to, subject, text, html}) {
      // nodemailer would parse a string `to` as a list of addresses.
      const message = {from: mailFrom, to: {address: to}, subject, text, html};
      try {
        await applyTimeout(transport.sendMail(message), timeoutMs);
      } catch (error) {
        throw new ApiError('unavailable', 'the mail server did not accept the email', {cause: error});
      }
    },
  };
}
