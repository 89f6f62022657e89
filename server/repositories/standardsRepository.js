import {createPersonTombstone} from '@facetwise/domain/standards/standardItems.js';

const IS_CHANGED_SINCE = "workspace_id = $1 AND changed_at > coalesce($2::timestamptz, '-infinity')";

const UPSERT_POSITIONS = `
  INSERT INTO standard_positions (workspace_id, changed_at, id, title, profile, deleted)
  SELECT $1, $2, * FROM json_to_recordset($3) AS item (id text, title text, profile jsonb, deleted boolean)
  ON CONFLICT (workspace_id, id) DO UPDATE SET
    changed_at = excluded.changed_at, title = excluded.title, profile = excluded.profile,
    deleted = excluded.deleted`;

const UPSERT_FACETS = `
  INSERT INTO standard_facets
    (workspace_id, changed_at, id, name, description, level_descriptions, interview_question, deleted)
  SELECT $1, $2, * FROM json_to_recordset($3) AS item (
    id text, name text, description text, "levelDescriptions" text[], "interviewQuestion" text,
    deleted boolean
  )
  ON CONFLICT (workspace_id, id) DO UPDATE SET
    changed_at = excluded.changed_at, name = excluded.name, description = excluded.description,
    level_descriptions = excluded.level_descriptions, interview_question = excluded.interview_question,
    deleted = excluded.deleted`;

const UPSERT_PEOPLE = `
  INSERT INTO standard_people
    (workspace_id, changed_at, id, name, kind, position_id, external_id, team, deleted)
  SELECT $1, $2, * FROM json_to_recordset($3) AS item
    (id text, name text, kind text, "positionId" text, "externalId" text, team text, deleted boolean)
  ON CONFLICT (workspace_id, id) DO UPDATE SET
    changed_at = excluded.changed_at, name = excluded.name, kind = excluded.kind,
    position_id = excluded.position_id, external_id = excluded.external_id, team = excluded.team,
    deleted = excluded.deleted`;

/** Each list method returns the items that changed after the Date `since`, or all, withdrawn ones included. */
export function createStandardsRepository({query, queryRows}) {
  return {
    listPositions: (workspaceId, since) =>
      queryRows(
        `SELECT id, title, profile, deleted
         FROM standard_positions WHERE ${IS_CHANGED_SINCE} ORDER BY id`,
        [workspaceId, since],
      ),

    listFacets: (workspaceId, since) =>
      queryRows(
        `SELECT id, name, description, level_descriptions AS "levelDescriptions",
           interview_question AS "interviewQuestion", deleted
         FROM standard_facets WHERE ${IS_CHANGED_SINCE} ORDER BY id`,
        [workspaceId, since],
      ),

    async listPeople(workspaceId, since) {
      const people = await queryRows(
        `SELECT id, name, kind, position_id AS "positionId", external_id AS "externalId", team, deleted
         FROM standard_people WHERE ${IS_CHANGED_SINCE} ORDER BY id`,
        [workspaceId, since],
      );
      return people.map(person => (person.deleted ? createPersonTombstone(person) : person));
    },

    async saveStandards(workspaceId, {positions, facets, people}, changedAt) {
      await query(UPSERT_POSITIONS, [workspaceId, changedAt, JSON.stringify(positions)]);
      await query(UPSERT_FACETS, [workspaceId, changedAt, JSON.stringify(facets)]);
      await query(UPSERT_PEOPLE, [workspaceId, changedAt, JSON.stringify(people)]);
    },
  };
}
