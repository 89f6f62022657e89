import {convertToTenths} from '@facetwise/domain/score.js';
import {hash} from 'node:crypto';
import {batchCalls} from './batchCalls.js';
import {getFilterValues, IS_COUNTED, MATCHES_FILTERS, NEWEST_FIRST} from './evaluationFilters.js';

const SUBMITTED_COLUMNS = `
  workspace_id, evaluator_id, id, person_id, person_name, person_kind, position_id, position_title, period_label,
  date, created_at, score_tenths, comment, facet_ids, facet_names, weights, rating_values, notes, subtotal_key`;

const INSERT_EVALUATIONS = `
  INSERT INTO evaluations (${SUBMITTED_COLUMNS})
  SELECT ${SUBMITTED_COLUMNS} FROM jsonb_populate_recordset(NULL::evaluations, $1)
  ON CONFLICT (workspace_id, id) DO NOTHING
  RETURNING workspace_id, id, person_id`;

const SELECT_EVALUATIONS = `
  SELECT evaluations.*, person.external_id, person.team,
    evaluator.id AS evaluator_account_id, evaluator.display_name AS evaluator_name,
    voider.id AS voider_account_id, voider.display_name AS voider_name
  FROM evaluations
  LEFT JOIN standard_people person ON person.workspace_id = $1 AND person.id = person_id
  LEFT JOIN accounts evaluator ON evaluator.id = evaluator_id
  LEFT JOIN accounts voider ON voider.id = voided_by`;

function calculateSubtotalKey({positionId, positionTitle, profileSnapshot}) {
  const facets = profileSnapshot.map(({facetId, facetName}) => [facetId, facetName]);
  // PostgreSQL's text format for bytea.
  return `\\x${hash('sha256', JSON.stringify([positionId, positionTitle, facets]))}`;
}

function createRow(workspaceId, evaluatorId, evaluation) {
  const {profileSnapshot, ratings} = evaluation;
  return {
    workspace_id: workspaceId,
    evaluator_id: evaluatorId,
    id: evaluation.id,
    person_id: evaluation.personId,
    person_name: evaluation.personName,
    person_kind: evaluation.personKind,
    position_id: evaluation.positionId,
    position_title: evaluation.positionTitle,
    period_label: evaluation.periodLabel,
    date: evaluation.date,
    created_at: evaluation.createdAt,
    score_tenths: convertToTenths(evaluation.score),
    comment: evaluation.comment,
    facet_ids: profileSnapshot.map(({facetId}) => facetId),
    facet_names: profileSnapshot.map(({facetName}) => facetName),
    weights: profileSnapshot.map(({weight}) => weight),
    rating_values: ratings.map(({value}) => value),
    notes: ratings.map(({note}) => note),
    subtotal_key: calculateSubtotalKey(evaluation),
  };
}

/** Includes person_id because a row for an erased person is skipped, and a later row with its id is not. */
function getRowKey(row) {
  return `${row.workspace_id}:${row.id}:${row.person_id}`;
}

function convertRow(row) {
  return {
    id: row.id,
    personId: row.person_id,
    personName: row.person_name,
    personKind: row.person_kind,
    positionId: row.position_id,
    positionTitle: row.position_title,
    periodLabel: row.period_label,
    date: row.date,
    createdAt: row.created_at.toISOString(),
    score: row.score_tenths / 10,
    comment: row.comment,
    profileSnapshot: row.facet_ids.map((facetId, index) => ({
      facetId,
      facetName: row.facet_names[index],
      weight: row.weights[index],
    })),
    ratings: row.facet_ids.map((facetId, index) => ({
      facetId,
      value: row.rating_values[index],
      note: row.notes[index],
    })),
    sequenceNumber: row.sequence_number,
    evaluatorId: row.evaluator_id,
    evaluator: {userId: row.evaluator_account_id, displayName: row.evaluator_name},
    externalId: row.external_id,
    team: row.team,
    voiding: row.voided_at && {
      reason: row.void_reason,
      voidedAt: row.voided_at.toISOString(),
      voidedBy: {userId: row.voider_account_id, displayName: row.voider_name},
    },
  };
}

export function createEvaluationRepository({query, queryRows}) {
  const insertRow = batchCalls(async rows => {
    const insertedRows = await queryRows({name: 'insert-evaluations', text: INSERT_EVALUATIONS}, [
      JSON.stringify(rows),
    ]);
    const insertedKeys = new Set(insertedRows.map(getRowKey));
    // Of two rows with one key the first is inserted, and `delete` returns true only for that one.
    return rows.map(row => insertedKeys.delete(getRowKey(row)));
  });

  async function selectEvaluations(clauses, values) {
    const rows = await queryRows(`${SELECT_EVALUATIONS} ${clauses}`, values);
    return rows.map(convertRow);
  }

  return {
    /**
     * Returns false, and stores nothing, if the id is already used or the person was erased. The `ratings` of
     * `evaluation` are in the order of its `profileSnapshot`.
     */
    insertEvaluation(workspaceId, evaluatorId, evaluation) {
      return insertRow(createRow(workspaceId, evaluatorId, evaluation));
    },

    async findEvaluation(workspaceId, evaluationId) {
      const condition = 'WHERE evaluations.workspace_id = $1 AND evaluations.id = $2';
      const [evaluation = null] = await selectEvaluations(condition, [workspaceId, evaluationId]);
      return evaluation;
    },

    /** In submission order, without voided evaluations. */
    listEvaluationPage: (workspaceId, filters, {afterSequenceNumber, limit}) =>
      selectEvaluations(
        `WHERE ${IS_COUNTED} AND ($4::text IS NULL OR person_id = $4) AND sequence_number > $5
         ORDER BY sequence_number LIMIT $6`,
        [...getFilterValues(workspaceId, filters), filters.personId, afterSequenceNumber, limit],
      ),

    /** The evaluations of `filters.personId`, newest first, voided ones included. */
    listEvaluationHistory: (workspaceId, filters) =>
      selectEvaluations(
        `WHERE ${MATCHES_FILTERS} AND person_id = $4 AND ($5::text IS NULL OR evaluations.position_id = $5)
         ORDER BY ${NEWEST_FIRST}`,
        [...getFilterValues(workspaceId, filters), filters.personId, filters.positionId],
      ),

    saveVoiding: (workspaceId, evaluationId, {reason, voidedAt, userId}) =>
      query(
        `UPDATE evaluations SET void_reason = $3, voided_at = $4, voided_by = $5
         WHERE workspace_id = $1 AND id = $2`,
        [workspaceId, evaluationId, reason, voidedAt, userId],
      ),
  };
}
