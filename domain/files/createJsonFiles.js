// `records` is `{facets, positions, people, evaluations}`, each indexed by id and as stored, not translated.
import {getLiveRecords} from '../records.js';
import {JSON_FORMAT_VERSION} from './jsonFormat.js';

function pickRecords(recordsById, ids) {
  return [...new Set(ids)].map(id => recordsById[id]).filter(record => record !== undefined);
}

/**
 * Returns a file with the selected positions and evaluations and only the records that they refer to. With
 * `includesAllPeople`, it also holds the unevaluated people of those positions.
 */
export function createExportFile(
  records,
  {positionIds, evaluationIds, includesAllPeople},
  {authorName, createdAt},
) {
  const selectedPositionIds = new Set(positionIds);
  const evaluations = pickRecords(records.evaluations, evaluationIds);
  const assignedPeople = includesAllPeople
    ? getLiveRecords(records.people).filter(person => selectedPositionIds.has(person.positionId))
    : [];
  const people = pickRecords(records.people, [
    ...evaluations.map(evaluation => evaluation.personId),
    ...assignedPeople.map(person => person.id),
  ]);
  const positions = pickRecords(records.positions, [
    ...positionIds,
    ...[...people, ...evaluations].map(record => record.positionId),
  ]);
  const facetEntries = [
    ...positions.flatMap(position => position.profile),
    ...evaluations.flatMap(evaluation => evaluation.ratings),
  ];
  const facets = pickRecords(
    records.facets,
    facetEntries.map(entry => entry.facetId),
  );
  return {
    formatVersion: JSON_FORMAT_VERSION,
    fileType: 'export',
    createdAt,
    authorName,
    facets,
    positions,
    people,
    evaluations,
  };
}

/** Returns a file with all `records` and the user's `settings`, and no session, workspace or queue. */
export function createBackupFile(records, {settings, createdAt}) {
  const {userName, language, appearance, teamFilter} = settings;
  return {
    formatVersion: JSON_FORMAT_VERSION,
    fileType: 'backup',
    createdAt,
    authorName: userName,
    settings: {language, appearance, teamFilter},
    facets: Object.values(records.facets),
    positions: Object.values(records.positions),
    people: Object.values(records.people),
    evaluations: Object.values(records.evaluations),
  };
}
