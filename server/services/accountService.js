import {normalizeName} from '@facetwise/domain/names.js';
import {assertNotLastCompiler} from './permissions.js';

export function formatAccount({userId, email, displayName}) {
  return {userId, email, displayName, provider: 'email'};
}

export function createAccountService({repositories}) {
  return {
    async getAccount(caller) {
      return {
        account: formatAccount(caller),
        workspaces: await repositories.workspaces.listUserWorkspaces(caller.userId),
      };
    },

    async renameAccount(caller, name) {
      const displayName = normalizeName(name);
      await repositories.accounts.updateDisplayName(caller.userId, displayName);
      return formatAccount({...caller, displayName});
    },

    deleteAccount({userId}) {
      return repositories.runInTransaction(async transaction => {
        // The account lock blocks new memberships. Locking workspaces in id order avoids deadlocks.
        await transaction.accounts.lockAccount(userId);
        const workspaces = await transaction.workspaces.listUserWorkspaces(userId);
        for (const workspaceId of workspaces.map(({id}) => id).sort()) {
          await transaction.workspaces.lockWorkspace(workspaceId);
          assertNotLastCompiler(await transaction.members.listMembers(workspaceId), userId);
        }
        await transaction.accounts.deleteAccount(userId);
      });
    },
  };
}
