import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {readSettings} from './settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://facetwise@db.example/facetwise',
  SMTP_URL: 'smtp://mail.example:587',
  MAIL_FROM: 'Facetwise <sign-in@facetwise.example>',
  AUTH_SECRET: 'x'.repeat(32),
};

const INVALID_VALUES = [
  ['DATABASE_URL', 'mysql://db.example'],
  ['SMTP_URL', 'mail.example:587'],
  ['SMTP_URL', 'smtp://user:100%@mail.example'],
  ['MAIL_FROM', 'Facetwise'],
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['HOST', 'http://localhost'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
];

describe('readSettings', () => {
  it('defaults to loopback, port 3000 and no trusted proxy', () => {
    const {host, port, trustProxy} = readSettings(ENVIRONMENT);
    assert.deepEqual({host, port, trustProxy}, {host: '127.0.0.1', port: 3000, trustProxy: false});
  });

  it('splits TRUST_PROXY at commas', () => {
    const {trustProxy} = readSettings({...ENVIRONMENT, TRUST_PROXY: '::1, 10.0.0.0/8'});
    assert.deepEqual(trustProxy, ['::1', '10.0.0.0/8']);
  });

  it('names every missing variable', () => {
    assert.throws(() => readSettings({}), /DATABASE_URL is not set.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET/s);
  });

  for (const [name, value] of INVALID_VALUES) {
    it(`refuses ${name}=${value} without quoting the value`, () => {
      assert.throws(
        () => readSettings({...ENVIRONMENT, [name]: value}),
        ({message}) => message.startsWith(`${name} must be`) && !message.includes(value),
      );
    });
  }
});
