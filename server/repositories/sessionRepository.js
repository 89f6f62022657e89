const FIND_SESSION = `
  SELECT accounts.id AS "userId", email, display_name AS "displayName", expires_at AS "expiresAt", role
  FROM sessions
  JOIN accounts ON accounts.id = sessions.user_id
  LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.workspace_id = $2
  WHERE token_hash = $1`;

export function createSessionRepository({query, queryRow}) {
  return {
    saveSession: ({tokenHash, userId, expiresAt}) =>
      query(
        `INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (token_hash) DO UPDATE SET user_id = $2, expires_at = $3`,
        [tokenHash, userId, expiresAt],
      ),

    /** Returns the session with its account and its `role` in `workspaceId`, which is null for a non-member. */
    findSession: ({tokenHash, workspaceId}) =>
      queryRow({name: 'find-session', text: FIND_SESSION}, [tokenHash, workspaceId]),

    deleteSession: tokenHash => query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

    deleteExpiredSessions: currentTime => query('DELETE FROM sessions WHERE expires_at <= $1', [currentTime]),
  };
}
