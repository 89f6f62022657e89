import {indexById} from '../collections.js';
import {isProfiled} from '../records.js';
import {createPersonTombstone} from '../standards/standardItems.js';
import {convertToLocalRecord} from './importedRecords.js';

function isUntouchedSeed(position) {
  return position.seeded && position.origin === 'local' && !position.deleted && !isProfiled(position);
}

/** Returns whether the phone holds only the records that a fresh install seeds. */
export function isUntouchedInstall({facets, positions, people, evaluations}) {
  return (
    Object.values(positions).every(isUntouchedSeed) &&
    Object.values(facets).every(facet => !facet.custom && !facet.hidden) &&
    Object.keys(people).length === 0 &&
    Object.keys(evaluations).length === 0
  );
}

/** Returns the changes that replace the seeds of an untouched install with the records and settings of `backup`. */
export function planRestore(backup, phone) {
  const backupPositions = indexById(backup.positions);
  return {
    removedPositionIds: Object.keys(phone.positions).filter(id => !(id in backupPositions)),
    facets: backup.facets.map(convertToLocalRecord),
    positions: backup.positions.map(convertToLocalRecord),
    people: backup.people.map(person =>
      person.deleted ? createPersonTombstone(person) : convertToLocalRecord(person),
    ),
    evaluations: backup.evaluations,
    settings: {
      ...backup.settings,
      ...(backup.authorName !== '' && {userName: backup.authorName}),
      lastBackupAt: backup.createdAt,
    },
  };
}
