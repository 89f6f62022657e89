import {getFilterValues, IS_COUNTED, NEWEST_FIRST} from './evaluationFilters.js';

// The ratings of evaluations with the same facets form a matrix whose columns are summed. That hashes one row
// per evaluation instead of one per rating.
const SELECT_SUBTOTALS = `
  SELECT position_id AS "positionId", position_title AS "positionTitle", "evaluationCount", "scoreTenthsSum",
    (
      SELECT json_agg(json_build_object(
        'facetId', facet_ids[index],
        'name', facet_names[index],
        'ratingCount', "evaluationCount",
        'ratingSum', (SELECT sum(value) FROM (SELECT unnest(rating_matrix[:][index:index]) AS value) ratings)
      ) ORDER BY index)
      FROM generate_series(1, cardinality(facet_ids)) AS index
    ) AS facets
  FROM (
    SELECT count(*) AS "evaluationCount", sum(score_tenths) AS "scoreTenthsSum",
      array_agg(rating_values) AS rating_matrix, max(sequence_number) AS last_sequence_number
    FROM evaluations WHERE ${IS_COUNTED}
    GROUP BY subtotal_key
  ) subtotals
  JOIN evaluations ON workspace_id = $1 AND sequence_number = last_sequence_number
  ORDER BY sequence_number DESC`;

const SELECT_LATEST_SCORES = `
  SELECT evaluator_id AS "evaluatorId", person_id AS "personId", person_name AS "personName",
    person_kind AS "personKind", position_id AS "positionId", position_title AS "positionTitle",
    score_tenths / 10::float8 AS score
  FROM (
    SELECT DISTINCT ON (person_id, position_id, evaluator_id)
      evaluator_id, person_id, person_name, person_kind, position_id, position_title, score_tenths, date,
      created_at, sequence_number
    FROM evaluations WHERE ${IS_COUNTED}
    ORDER BY person_id, position_id, evaluator_id, ${NEWEST_FIRST}
  ) evaluations
  ORDER BY ${NEWEST_FIRST}`;

const SELECT_EVALUATOR_TOTALS = `
  SELECT evaluator_id AS id, count(*) AS "evaluationCount", sum(score_tenths) AS "scoreTenthsSum"
  FROM evaluations WHERE ${IS_COUNTED}
  GROUP BY evaluator_id`;

const SELECT_PERIOD_LABELS = `
  SELECT period_label FROM evaluations WHERE workspace_id = $1 AND voided_at IS NULL
  GROUP BY period_label ORDER BY max(date) DESC, period_label`;

const SELECT_LIVE_PEOPLE = `
  SELECT id, name, external_id AS "externalId", team
  FROM standard_people WHERE workspace_id = $1 AND NOT deleted`;

const SELECT_UNEVALUATED_PEOPLE = `
  SELECT person.id, name, kind, title AS "positionTitle", external_id AS "externalId", team
  FROM standard_people person
  JOIN standard_positions ON standard_positions.workspace_id = $1 AND standard_positions.id = position_id
  WHERE person.workspace_id = $1 AND NOT person.deleted AND ($3::text IS NULL OR kind = $3)
    AND NOT EXISTS (SELECT FROM evaluations WHERE ${IS_COUNTED} AND person_id = person.id)`;

/** `filters` is `{periodLabel, kind}`, each optional. Voided evaluations are excluded throughout. */
export function createReportRepository({queryRows}) {
  return {
    /** Returns subtotals as domain/summary.js defines them, the most recently submitted first. */
    listSubtotals: (workspaceId, filters) =>
      queryRows(SELECT_SUBTOTALS, getFilterValues(workspaceId, filters)),

    /** Returns latest scores as domain/personResults.js defines them. */
    listLatestScores: (workspaceId, filters) =>
      queryRows(SELECT_LATEST_SCORES, getFilterValues(workspaceId, filters)),

    listEvaluatorTotals: (workspaceId, filters) =>
      queryRows(SELECT_EVALUATOR_TOTALS, getFilterValues(workspaceId, filters)),

    listUnevaluatedPeople: (workspaceId, filters) =>
      queryRows(SELECT_UNEVALUATED_PEOPLE, getFilterValues(workspaceId, filters)),

    listLivePeople: workspaceId => queryRows(SELECT_LIVE_PEOPLE, [workspaceId]),

    /** Ordered by the date of each period's latest evaluation, descending. */
    async listPeriodLabels(workspaceId) {
      const rows = await queryRows(SELECT_PERIOD_LABELS, [workspaceId]);
      return rows.map(row => row.period_label);
    },
  };
}
