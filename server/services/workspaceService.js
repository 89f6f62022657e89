import {normalizeName} from '@facetwise/domain/names.js';
import {randomUUID} from 'node:crypto';
import {ApiError} from '../errors.js';
import {changeWorkspace} from './permissions.js';
import {generateJoinCode} from './secrets.js';

function formatWorkspace({id, code, name}, role) {
  return {id, code, name, role};
}

function normalizeJoinCode(code) {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function createWorkspaceService({repositories, rateLimiters}) {
  /** Returns the joined workspace, or null if no workspace has `code`. */
  function addEvaluator(userId, code) {
    return repositories.runInTransaction(async transaction => {
      const workspace = await transaction.workspaces.lockWorkspaceByCode(code);
      if (!workspace) {
        return null;
      }
      const {role} = await transaction.members.findOrCreateMember(workspace.id, userId, 'evaluator');
      return formatWorkspace(workspace, role);
    });
  }

  return {
    createWorkspace(caller, name) {
      const workspace = {id: randomUUID(), code: generateJoinCode(), name: normalizeName(name)};
      return repositories.runInTransaction(async transaction => {
        await transaction.workspaces.insertWorkspace(workspace);
        const {role} = await transaction.members.findOrCreateMember(workspace.id, caller.userId, 'compiler');
        return formatWorkspace(workspace, role);
      });
    },

    async joinWorkspace(caller, code) {
      // Keyed by email, so that deleting and recreating the account does not reset the count.
      const workspace = await rateLimiters.wrongJoinCodes.limitMisses(caller.email, () =>
        addEvaluator(caller.userId, normalizeJoinCode(code)),
      );
      if (!workspace) {
        throw new ApiError('workspace_not_found', 'code matches no workspace');
      }
      return workspace;
    },

    replaceJoinCode(caller) {
      return changeWorkspace({repositories, caller}, async (transaction, {workspace}) => {
        const code = generateJoinCode();
        await transaction.workspaces.updateJoinCode(workspace.id, code);
        return formatWorkspace({...workspace, code}, caller.role);
      });
    },

    deleteWorkspace(caller) {
      return changeWorkspace({repositories, caller}, transaction =>
        transaction.workspaces.deleteWorkspace(caller.workspaceId),
      );
    },
  };
}
