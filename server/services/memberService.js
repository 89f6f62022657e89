import {ApiError} from '../errors.js';
import {assertCompiler, assertMember, assertNotLastCompiler, changeWorkspace} from './permissions.js';
import {generateJoinCode} from './secrets.js';
import {assertUnique} from './uniqueness.js';

function assertMemberExists(members, userId) {
  if (!members.some(member => member.userId === userId)) {
    throw new ApiError('not_found', `userId ${userId} is not a member of the workspace`);
  }
}

export function createMemberService({repositories}) {
  return {
    listMembers: caller => repositories.members.listMembers(caller.workspaceId),

    changeRole(caller, userId, role) {
      return changeWorkspace({repositories, caller}, async (transaction, {members}) => {
        assertMemberExists(members, userId);
        if (role !== 'compiler') {
          assertNotLastCompiler(members, userId);
        }
        await transaction.members.updateRole(caller.workspaceId, userId, role);
      });
    },

    removeMember(caller, userId) {
      const isLeaving = userId === caller.userId;
      const assertRole = isLeaving ? assertMember : assertCompiler;
      return changeWorkspace({repositories, caller, assertRole}, async (transaction, {members}) => {
        assertMemberExists(members, userId);
        assertNotLastCompiler(members, userId);
        await transaction.members.deleteMember(caller.workspaceId, userId);
        if (!isLeaving) {
          // The removed member knows the current code and could rejoin with it.
          await transaction.workspaces.updateJoinCode(caller.workspaceId, generateJoinCode());
        }
      });
    },

    async replaceProgress(caller, counts) {
      assertUnique(
        'periodLabel and kind in counts',
        counts.map(({periodLabel, kind}) => `${periodLabel}, ${kind}`),
      );
      await repositories.members.updateProgressCounts(caller.workspaceId, caller.userId, counts);
    },
  };
}
