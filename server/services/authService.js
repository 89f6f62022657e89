import {DEFAULT_LANGUAGE, resolveLanguage} from '@facetwise/domain/languages.js';
import {ApiError} from '../errors.js';
import {composeSignInEmail} from '../mail/signInEmail.js';
import {formatAccount} from './accountService.js';
import * as secrets from './secrets.js';

const MINUTE_MS = 60 * 1000;
const CODE_LIFETIME_MINUTES = 10;
const SESSION_LIFETIME_MS = 90 * 24 * 60 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

function isExpired({expiresAt}) {
  return expiresAt.getTime() <= Date.now();
}

export function createAuthService({
  repositories,
  mailer,
  rateLimiters,
  authSecret,
  generateSignInCode = secrets.generateSignInCode,
  generateSessionToken = secrets.generateSessionToken,
}) {
  function hashSignInCode(email, code) {
    return {
      emailHash: secrets.calculateHmac(authSecret, email),
      codeHash: secrets.calculateHmac(authSecret, `${email}:${code}`),
    };
  }

  // The code is stored after the send, so that a failed send leaves the previous code valid.
  async function sendCode(email, language) {
    const code = generateSignInCode(email);
    await repositories.signInCodes.deleteExpiredCodes(new Date());
    await mailer.sendEmail({
      to: email,
      ...composeSignInEmail({code, language, lifetimeMinutes: CODE_LIFETIME_MINUTES}),
    });
    await repositories.signInCodes.replaceCode({
      ...hashSignInCode(email, code),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  }

  async function createSession(transaction, email) {
    const account = await transaction.accounts.findOrCreateAccount(email);
    const token = generateSessionToken(email);
    await transaction.sessions.deleteExpiredSessions(new Date());
    await transaction.sessions.saveSession({
      tokenHash: secrets.hashToken(token),
      userId: account.userId,
      expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
    });
    return {token, account: formatAccount(account)};
  }

  /** Returns a new session, or null if `code` is not valid. */
  function redeemCode(email, code) {
    const hashes = hashSignInCode(email, code);
    return repositories.runInTransaction(async transaction => {
      const storedCode = await transaction.signInCodes.countAttempt(hashes.emailHash);
      if (!storedCode || isExpired(storedCode) || storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
        return null;
      }
      const isMatch = await transaction.signInCodes.deleteMatchingCode(hashes);
      return isMatch ? createSession(transaction, email) : null;
    });
  }

  return {
    countClientRequest: clientAddress => rateLimiters.authRequests.consumePoint(clientAddress),

    async requestCode(request) {
      const email = normalizeEmail(request.email);
      const language = resolveLanguage([request.language ?? DEFAULT_LANGUAGE]);
      await rateLimiters.codesPerMinute.limitCalls(email, () =>
        rateLimiters.codesPerHour.limitCalls(email, () => sendCode(email, language)),
      );
    },

    async verifyCode(request) {
      const email = normalizeEmail(request.email);
      const session = await rateLimiters.wrongSignInCodes.limitMisses(email, () =>
        redeemCode(email, request.code),
      );
      if (!session) {
        throw new ApiError('invalid_code', 'code is wrong, expired or already used');
      }
      return session;
    },

    /** Returns the caller. Its `role` is null unless it is a member of `workspaceId`. */
    async authenticateCaller({token, workspaceId}) {
      const tokenHash = token && secrets.hashToken(token);
      const session = tokenHash && (await repositories.sessions.findSession({tokenHash, workspaceId}));
      if (!session || isExpired(session)) {
        throw new ApiError('invalid_token', 'bearer token is missing, expired or revoked', {
          headers: {'www-authenticate': 'Bearer'},
        });
      }
      const {userId, email, displayName, role} = session;
      return {userId, email, displayName, tokenHash, workspaceId, role};
    },

    revokeSession: caller => repositories.sessions.deleteSession(caller.tokenHash),
  };
}
