const IS_MEMBER = 'workspace_id = $1 AND user_id = $2';

export function createMemberRepository({query, queryRow, queryRows}) {
  return {
    /** Returns `{role}`. An existing member keeps theirs. */
    findOrCreateMember: (workspaceId, userId, role) =>
      queryRow(
        `INSERT INTO memberships (workspace_id, user_id, role) VALUES ($1, $2, $3)
         ON CONFLICT (workspace_id, user_id) DO UPDATE SET role = memberships.role
         RETURNING role`,
        [workspaceId, userId, role],
      ),

    listMembers: workspaceId =>
      queryRows(
        `SELECT user_id AS "userId", email, display_name AS "displayName", role
         FROM memberships JOIN accounts ON accounts.id = user_id
         WHERE workspace_id = $1 ORDER BY joined_at`,
        [workspaceId],
      ),

    /** Returns `{userId, periodLabel, kind, draftCount, completeCount}` entries of all members. */
    async listProgressCounts(workspaceId) {
      const statement = 'SELECT user_id, progress_counts FROM memberships WHERE workspace_id = $1';
      const rows = await queryRows(statement, [workspaceId]);
      return rows.flatMap(row => row.progress_counts.map(entry => ({userId: row.user_id, ...entry})));
    },

    updateRole: (workspaceId, userId, role) =>
      query(`UPDATE memberships SET role = $3 WHERE ${IS_MEMBER}`, [workspaceId, userId, role]),

    updateProgressCounts(workspaceId, userId, progressCounts) {
      const statement = `UPDATE memberships SET progress_counts = $3 WHERE ${IS_MEMBER}`;
      return query(statement, [workspaceId, userId, JSON.stringify(progressCounts)]);
    },

    deleteMember: (workspaceId, userId) =>
      query(`DELETE FROM memberships WHERE ${IS_MEMBER}`, [workspaceId, userId]),
  };
}
