// Statements that use these conditions are not prepared, so the planner removes the filters that are null.

/** SQL condition on the `evaluations` table. getFilterValues supplies its parameters $1 to $3. */
export const MATCHES_FILTERS = `evaluations.workspace_id = $1
  AND ($2::text IS NULL OR period_label = $2)
  AND ($3::text IS NULL OR person_kind = $3)`;

/** Like MATCHES_FILTERS, without voided evaluations. */
export const IS_COUNTED = `${MATCHES_FILTERS} AND voided_at IS NULL`;

/** The order of compareNewestFirst, with ties going to the later submission. */
export const NEWEST_FIRST = 'date DESC, evaluations.created_at DESC, sequence_number DESC';

export function getFilterValues(workspaceId, {periodLabel, kind}) {
  return [workspaceId, periodLabel, kind];
}
