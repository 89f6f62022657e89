export function createSignInCodeRepository({query, queryRow}) {
  return {
    replaceCode: ({emailHash, codeHash, expiresAt}) =>
      query(
        `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
        [emailHash, codeHash, expiresAt],
      ),

    /** Returns `{expiresAt, attemptCount}` including this attempt, or null if there is no code. */
    countAttempt: emailHash =>
      queryRow(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email_hash = $1
         RETURNING expires_at AS "expiresAt", attempt_count AS "attemptCount"`,
        [emailHash],
      ),

    /** Returns whether a code matched. */
    async deleteMatchingCode({emailHash, codeHash}) {
      const statement = 'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2';
      const {rowCount} = await query(statement, [emailHash, codeHash]);
      return rowCount === 1;
    },

    deleteExpiredCodes: currentTime =>
      query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [currentTime]),
  };
}
