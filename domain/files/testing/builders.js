import {createSeedRecords} from '../../catalog/createSeedRecords.js';
import {indexById} from '../../collections.js';
import {createBackupFile, createExportFile} from '../createJsonFiles.js';

export const TIMESTAMP = '2027-01-04T09:00:00.000Z';
export const SETTINGS = {userName: 'Grace Kim', language: 'pt', appearance: 'dark', teamFilter: null};

/** Returns an evaluator's phone with the seeds and the given records. A seed's id is `<seedPrefix>-<seedKey>`. */
export function buildPhone({
  facets = [],
  positions = [],
  people = [],
  evaluations = [],
  seedPrefix = 'local',
  ...overrides
} = {}) {
  const seeds = createSeedRecords({createId: seedKey => `${seedPrefix}-${seedKey}`, timestamp: TIMESTAMP});
  return {
    facets: {...seeds.facets, ...indexById(facets)},
    positions: {...seeds.positions, ...indexById(positions)},
    people: indexById(people),
    evaluations: indexById(evaluations),
    language: 'en',
    canEditRecord: record => record.origin === 'local',
    ...overrides,
  };
}

/** Returns a colleague's export of the given records, with the seeds that they refer to. */
export function buildExportFile(records) {
  const {positions = [], people = [], evaluations = []} = records;
  const selection = {
    positionIds: [...positions.map(({id}) => id), ...people.map(({positionId}) => positionId)],
    evaluationIds: evaluations.map(({id}) => id),
    includesAllPeople: true,
  };
  return createExportFile(buildPhone({...records, seedPrefix: 'file'}), selection, {
    authorName: 'Grace Kim',
    createdAt: TIMESTAMP,
  });
}

export function buildBackupFile(records) {
  return createBackupFile(buildPhone({...records, seedPrefix: 'file'}), {
    settings: SETTINGS,
    createdAt: TIMESTAMP,
  });
}

export function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}
