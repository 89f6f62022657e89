import {isIP} from 'node:net';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65535;
const ADDRESS_BITS_BY_IP_VERSION = {4: 32, 6: 128};
const UNESCAPED_PERCENT_SIGN = /%(?![0-9a-f]{2})/i;
const SENDER = /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@,]+@[^\s<>@,]+)$/;

function isUrl(value, protocols) {
  return (
    URL.canParse(value) && !UNESCAPED_PERCENT_SIGN.test(value) && protocols.includes(new URL(value).protocol)
  );
}

function isAddressOrSubnet(value) {
  const [, address = '', prefixLength = 1] = value.match(/^([^/]+)(?:\/([1-9]\d*))?$/) ?? [];
  return isIP(address) !== 0 && Number(prefixLength) <= ADDRESS_BITS_BY_IP_VERSION[isIP(address)];
}

function splitList(value) {
  return value === '' ? [] : value.split(',').map(item => item.trim());
}

const VARIABLES = {
  DATABASE_URL: {
    requirement: 'a percent-encoded postgres:// URL',
    isValid: value => isUrl(value, ['postgres:', 'postgresql:']),
  },
  SMTP_URL: {
    requirement: 'a percent-encoded smtp:// or smtps:// URL with a host',
    isValid: value => isUrl(value, ['smtp:', 'smtps:']) && new URL(value).hostname !== '',
  },
  MAIL_FROM: {
    requirement: 'an email address, or "Name <address>"',
    isValid: value => SENDER.test(value),
  },
  AUTH_SECRET: {
    requirement: `at least ${MIN_AUTH_SECRET_LENGTH} characters long`,
    isValid: value => value.length >= MIN_AUTH_SECRET_LENGTH,
  },
  HOST: {
    defaultValue: '127.0.0.1',
    requirement: 'an IP address or a host name',
    isValid: value => isIP(value) !== 0 || /^[\w.-]+$/.test(value),
  },
  PORT: {
    defaultValue: '3000',
    requirement: `an integer from 0 to ${MAX_PORT}`,
    isValid: value => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
  },
  TRUST_PROXY: {
    requirement: 'a comma-separated list of IP addresses or CIDR subnets',
    isValid: value => splitList(value).every(isAddressOrSubnet),
  },
};

/** Throws an Error that names every invalid variable of `environment`. It omits values, which are secret. */
export function readSettings(environment) {
  const values = {};
  const problems = [];
  for (const [name, {defaultValue = '', requirement, isValid}] of Object.entries(VARIABLES)) {
    values[name] = environment[name] || defaultValue;
    if (!isValid(values[name])) {
      problems.push(`${name} ${values[name] === '' ? 'is not set and ' : ''}must be ${requirement}`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    authSecret: values.AUTH_SECRET,
    host: values.HOST,
    port: Number(values.PORT),
    trustProxy: values.TRUST_PROXY === '' ? false : splitList(values.TRUST_PROXY),
  };
}
