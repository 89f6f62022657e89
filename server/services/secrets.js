import {JOIN_CODE_LENGTH, SIGN_IN_CODE_LENGTH} from '@facetwise/domain/limits.js';
import {createHmac, hash, randomBytes, randomInt} from 'node:crypto';

const SESSION_TOKEN_BYTE_COUNT = 32;

// Excludes 0, O, 1, I and L, which are easy to misread.
const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateSessionToken() {
  return randomBytes(SESSION_TOKEN_BYTE_COUNT).toString('base64url');
}

export function generateJoinCode() {
  return Array.from(
    {length: JOIN_CODE_LENGTH},
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
}

export function hashToken(token) {
  return hash('sha256', token);
}

/** For values with so few possibilities that an unkeyed hash could be reversed by enumeration. */
export function calculateHmac(authSecret, value) {
  return createHmac('sha256', authSecret).update(value).digest('hex');
}
