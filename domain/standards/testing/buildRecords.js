import {createCommonFacets} from '../../catalog/createSeedRecords.js';
import {indexById} from '../../collections.js';

export const STANDARD = {origin: 'standard'};
export const CHANGED_STANDARD = {origin: 'standard', hasUnpublishedChanges: true};

/** Returns a phone's collections by id, with the common facets. */
export function buildRecords({facets = [], positions = [], people = [], evaluations = []} = {}) {
  return {
    facets: {...createCommonFacets(), ...indexById(facets)},
    positions: indexById(positions),
    people: indexById(people),
    evaluations: indexById(evaluations),
    syncQueue: {},
  };
}
