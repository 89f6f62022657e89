import {createSeedRecords} from '@facetwise/domain/catalog/createSeedRecords.js';
import {indexById} from '@facetwise/domain/collections.js';
import {INITIAL_STATE} from '../redux/initialState';

/**
 * Returns the state after onboarding, with the given arrays of records added to the seeds. A seeded position has
 * its seedKey as its id.
 */
export function buildState({
  facets = [],
  positions = [],
  people = [],
  evaluations = [],
  settings,
  ...otherState
} = {}) {
  const seedRecords = createSeedRecords({
    createId: seedKey => seedKey,
    timestamp: '2026-01-01T00:00:00.000Z',
  });
  return {
    ...INITIAL_STATE,
    facets: {...seedRecords.facets, ...indexById(facets)},
    positions: {...seedRecords.positions, ...indexById(positions)},
    people: indexById(people),
    evaluations: indexById(evaluations),
    settings: {...INITIAL_STATE.settings, hasCompletedOnboarding: true, ...settings},
    ...otherState,
  };
}
