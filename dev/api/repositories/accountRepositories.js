import {randomUUID} from 'node:crypto';
import {deleteRows, updateRow} from './memoryStore.js';

export function createAccountRepository({accounts, sessions, workspaces}) {
  return {
    async findOrCreateAccount(email) {
      const storedAccount = [...accounts.values()].find(account => account.email === email);
      const account = storedAccount ?? {userId: randomUUID(), email, displayName: ''};
      accounts.set(account.userId, account);
      return account;
    },

    // Transactions are already serialized.
    async lockAccount() {},

    async updateDisplayName(userId, displayName) {
      updateRow(accounts, userId, {displayName});
    },

    async deleteAccount(userId) {
      accounts.delete(userId);
      deleteRows(sessions, session => session.userId === userId);
      workspaces.forEach(({tables}) => tables.members.delete(userId));
    },
  };
}

export function createSignInCodeRepository({signInCodes}) {
  return {
    async replaceCode({emailHash, codeHash, expiresAt}) {
      signInCodes.set(emailHash, {codeHash, expiresAt, attemptCount: 0});
    },

    async countAttempt(emailHash) {
      const storedCode = signInCodes.get(emailHash);
      if (!storedCode) {
        return null;
      }
      storedCode.attemptCount += 1;
      return storedCode;
    },

    async deleteMatchingCode({emailHash, codeHash}) {
      return signInCodes.get(emailHash)?.codeHash === codeHash && signInCodes.delete(emailHash);
    },

    async deleteExpiredCodes(currentTime) {
      deleteRows(signInCodes, ({expiresAt}) => expiresAt <= currentTime);
    },
  };
}

export function createSessionRepository({accounts, sessions, getWorkspaceTables}) {
  return {
    async saveSession({tokenHash, userId, expiresAt}) {
      sessions.set(tokenHash, {userId, expiresAt});
    },

    async findSession({tokenHash, workspaceId}) {
      const session = sessions.get(tokenHash);
      if (!session) {
        return null;
      }
      const role = getWorkspaceTables(workspaceId).members.get(session.userId)?.role ?? null;
      return {...session, ...accounts.get(session.userId), role};
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async deleteExpiredSessions(currentTime) {
      deleteRows(sessions, ({expiresAt}) => expiresAt <= currentTime);
    },
  };
}
