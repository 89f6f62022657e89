export function createAccountRepository({query, queryRow}) {
  return {
    // The no-op update makes RETURNING include an existing row.
    findOrCreateAccount: email =>
      queryRow(
        `INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET display_name = accounts.display_name
         RETURNING id AS "userId", email, display_name AS "displayName"`,
        [email],
      ),

    lockAccount: userId => query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [userId]),

    updateDisplayName: (userId, displayName) =>
      query('UPDATE accounts SET display_name = $2 WHERE id = $1', [userId, displayName]),

    /** Also deletes the account's sessions and memberships. Its evaluations stay. */
    deleteAccount: userId => query('DELETE FROM accounts WHERE id = $1', [userId]),
  };
}
