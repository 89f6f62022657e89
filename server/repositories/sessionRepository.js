import {batchCalls} from './batchCalls.js';

// One row per lookup, in order. LIMIT keeps the subquery an index lookup whatever the size of the batch.
const FIND_SESSIONS = `
  SELECT session.*
  FROM jsonb_array_elements($1) WITH ORDINALITY AS lookups (lookup, index)
  LEFT JOIN LATERAL (
    SELECT accounts.id AS "userId", email, display_name AS "displayName", expires_at AS "expiresAt", role
    FROM sessions
    JOIN accounts ON accounts.id = sessions.user_id
    LEFT JOIN memberships
      ON memberships.user_id = sessions.user_id AND memberships.workspace_id = (lookup->>'workspaceId')::uuid
    WHERE token_hash = lookup->>'tokenHash'
    LIMIT 1
  ) session ON true
  ORDER BY index`;

export function createSessionRepository({query, queryRows}) {
  async function findSessions(lookups) {
    const rows = await queryRows({name: 'find-sessions', text: FIND_SESSIONS}, [JSON.stringify(lookups)]);
    return rows.map(row => (row.userId === null ? null : row));
  }

  return {
    saveSession: ({tokenHash, userId, expiresAt}) =>
      query(
        `INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (token_hash) DO UPDATE SET user_id = $2, expires_at = $3`,
        [tokenHash, userId, expiresAt],
      ),

    /**
     * Takes `{tokenHash, workspaceId}`. Returns the session with its account and its `role` in the workspace, which
     * is null for a non-member.
     */
    findSession: batchCalls(findSessions),

    deleteSession: tokenHash => query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

    deleteExpiredSessions: currentTime => query('DELETE FROM sessions WHERE expires_at <= $1', [currentTime]),
  };
}
