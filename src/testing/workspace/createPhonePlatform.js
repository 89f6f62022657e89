import {createCommonFacets} from '@facetwise/domain/catalog/createSeedRecords.js';
import {indexById} from '@facetwise/domain/collections.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {initializeStorage} from '../../services/storage/initializeStorage';
import {createFakePlatform} from '../createFakePlatform';
import {createTestNetwork} from './createTestNetwork';

/** Returns the records of a phone with one person and `count` complete evaluations, numbered from 1. */
export function buildEvaluatedRecords(count = 1) {
  const evaluations = Array.from({length: count}, (_, index) =>
    buildEvaluation({id: `evaluation-${index + 1}`}),
  );
  return {positions: [buildPosition()], people: [buildPerson()], evaluations};
}

/**
 * Returns the `platform` of a phone that stores the given records, and its `network` to `api`. With a `role`, the
 * phone is signed in with that test login and connected to the workspace.
 */
export async function createPhonePlatform(
  api,
  {role, facets = [], positions = [], people = [], evaluations = [], ...platformOptions} = {},
) {
  const network = createTestNetwork(api);
  const platform = createFakePlatform({
    apiUrl: network.apiUrl,
    token: TEST_LOGINS[role]?.token,
    ...platformOptions,
  });
  await initializeStorage(platform.storage, {
    facets: {...createCommonFacets(), ...indexById(facets)},
    positions: indexById(positions),
    people: indexById(people),
    evaluations: indexById(evaluations),
    settings: {hasCompletedOnboarding: true},
    connection: role && api.buildConnection(role),
  });
  return {platform, network};
}
