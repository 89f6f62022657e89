const SELECT_WORKSPACE = `
  SELECT id, join_code AS code, name, current_period_label AS "currentPeriodLabel",
    published_at AS "publishedAt"
  FROM workspaces`;

// Unlike FOR UPDATE, this lock does not block the foreign key check of a submit.
const ROW_LOCK = 'FOR NO KEY UPDATE';

export function createWorkspaceRepository({query, queryRow, queryRows}) {
  return {
    findWorkspace: workspaceId => queryRow(`${SELECT_WORKSPACE} WHERE id = $1`, [workspaceId]),

    /** Returns the workspace, or null, and locks it until the transaction ends. */
    lockWorkspace: workspaceId => queryRow(`${SELECT_WORKSPACE} WHERE id = $1 ${ROW_LOCK}`, [workspaceId]),

    lockWorkspaceByCode: code => queryRow(`${SELECT_WORKSPACE} WHERE join_code = $1 ${ROW_LOCK}`, [code]),

    listUserWorkspaces: userId =>
      queryRows(
        `SELECT id, join_code AS code, name, role
         FROM memberships JOIN workspaces ON workspaces.id = workspace_id
         WHERE user_id = $1 ORDER BY created_at`,
        [userId],
      ),

    insertWorkspace: ({id, code, name}) =>
      query('INSERT INTO workspaces (id, join_code, name) VALUES ($1, $2, $3)', [id, code, name]),

    updateJoinCode: (workspaceId, code) =>
      query('UPDATE workspaces SET join_code = $2 WHERE id = $1', [workspaceId, code]),

    updatePublication(workspaceId, {publishedAt, currentPeriodLabel}) {
      const statement = 'UPDATE workspaces SET published_at = $2, current_period_label = $3 WHERE id = $1';
      return query(statement, [workspaceId, publishedAt, currentPeriodLabel]);
    },

    /** Also deletes every row that belongs to the workspace. */
    deleteWorkspace: workspaceId => query('DELETE FROM workspaces WHERE id = $1', [workspaceId]),
  };
}
