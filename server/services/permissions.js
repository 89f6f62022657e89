import {ApiError} from '../errors.js';

export function assertWorkspaceFound(isFound) {
  if (!isFound) {
    throw new ApiError('workspace_not_found', 'workspaceId is unknown, or the caller is not a member');
  }
}

/** A non-member gets the same error as for an unknown workspace, which hides that the workspace exists. */
export function assertMember(member) {
  assertWorkspaceFound(Boolean(member?.role));
}

export function assertCompiler(member) {
  assertMember(member);
  if (member.role !== 'compiler') {
    throw new ApiError('not_compiler', `the caller's role must be compiler, but is ${member.role}`);
  }
}

export function assertNotLastCompiler(members, userId) {
  const compilers = members.filter(({role}) => role === 'compiler');
  if (compilers.length === 1 && compilers[0].userId === userId) {
    throw new ApiError('last_compiler', `userId ${userId} is the only compiler of a workspace`);
  }
}

/**
 * Runs `action(transaction, {workspace, members})` with the caller's workspace locked, so that changes to its
 * standards and members are serialized. `assertRole` is repeated under the lock, because the caller may have
 * been demoted or removed while the request body was being received.
 */
export function changeWorkspace({repositories, caller, assertRole = assertCompiler}, action) {
  return repositories.runInTransaction(async transaction => {
    const workspace = await transaction.workspaces.lockWorkspace(caller.workspaceId);
    const members = await transaction.members.listMembers(caller.workspaceId);
    assertRole(members.find(({userId}) => userId === caller.userId));
    return action(transaction, {workspace, members});
  });
}
