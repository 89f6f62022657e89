export function createErasureRepository({query, queryRow, queryRows}) {
  return {
    getPersonState: (workspaceId, personId) =>
      queryRow(
        `SELECT
           EXISTS (SELECT FROM standard_people WHERE workspace_id = $1 AND id = $2) AS "isPublished",
           EXISTS (SELECT FROM evaluations WHERE workspace_id = $1 AND person_id = $2) AS "isEvaluated",
           EXISTS (SELECT FROM erased_people WHERE workspace_id = $1 AND person_id = $2) AS "isErased"`,
        [workspaceId, personId],
      ),

    async listErasedPersonIds(workspaceId) {
      const statement = 'SELECT person_id FROM erased_people WHERE workspace_id = $1';
      const rows = await queryRows(statement, [workspaceId]);
      return rows.map(row => row.person_id);
    },

    /** Deletes the person's evaluations and blocks new ones. Must run in a transaction. */
    async eraseEvaluations(workspaceId, personId) {
      const values = [workspaceId, personId];
      await query('SELECT pg_advisory_xact_lock(get_person_lock_key($1, $2))', values);
      await query('INSERT INTO erased_people VALUES ($1, $2) ON CONFLICT DO NOTHING', values);
      await query('DELETE FROM evaluations WHERE workspace_id = $1 AND person_id = $2', values);
    },
  };
}
