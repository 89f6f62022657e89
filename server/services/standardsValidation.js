import {COMMON_FACET_IDS} from '@facetwise/domain/catalog/commonFacets.js';
import {MAX_PERSON_COUNT} from '@facetwise/domain/limits.js';
import {getNameKey} from '@facetwise/domain/names.js';
import {ApiError} from '../errors.js';
import {createMapById} from './recordMaps.js';
import {assertUnique} from './uniqueness.js';

function getResultingLiveItems(storedItems, changedItems) {
  return [...createMapById([...storedItems, ...changedItems]).values()].filter(({deleted}) => !deleted);
}

function assertCustomFacets(facets) {
  const commonFacet = facets.find(({id}) => COMMON_FACET_IDS.includes(id));
  if (commonFacet) {
    throw new ApiError(
      'invalid_input',
      `facets must be custom, but id "${commonFacet.id}" is a common facet`,
    );
  }
}

function assertProfilesResolve(positions, facets) {
  const facetIds = new Set([...COMMON_FACET_IDS, ...facets.map(({id}) => id)]);
  for (const {id, profile} of positions) {
    const profileFacetIds = profile.map(({facetId}) => facetId);
    assertUnique(`facetId in the profile of position "${id}"`, profileFacetIds);
    const missingFacetId = profileFacetIds.find(facetId => !facetIds.has(facetId));
    if (missingFacetId) {
      throw new ApiError(
        'invalid_input',
        `profile of position "${id}" has facetId "${missingFacetId}", which is missing or withdrawn`,
      );
    }
  }
}

function assertPositionsResolve(people, positions) {
  const positionsById = createMapById(positions);
  const person = people.find(({positionId}) => !positionsById.has(positionId));
  if (person) {
    throw new ApiError(
      'invalid_input',
      `person "${person.id}" has positionId "${person.positionId}", which is missing or withdrawn`,
    );
  }
}

/** Throws unless applying `changes` to `stored` (both `{positions, facets, people}`) gives a valid state. */
export function assertPublishable(stored, changes) {
  for (const [collectionName, items] of Object.entries(changes)) {
    assertUnique(
      `id in ${collectionName}`,
      items.map(({id}) => id),
    );
  }
  assertCustomFacets(changes.facets);

  const positions = getResultingLiveItems(stored.positions, changes.positions);
  const facets = getResultingLiveItems(stored.facets, changes.facets);
  const people = getResultingLiveItems(stored.people, changes.people);
  if (people.length > MAX_PERSON_COUNT) {
    throw new ApiError(
      'too_many_people',
      `a workspace holds at most ${MAX_PERSON_COUNT} people, but the publish would leave ${people.length}`,
    );
  }
  assertProfilesResolve(positions, facets);
  assertPositionsResolve(people, positions);
  assertUnique(
    'title in positions',
    positions.map(({title}) => getNameKey(title)),
    'duplicate_name',
  );
  assertUnique(
    'name in facets',
    facets.map(({name}) => getNameKey(name)),
    'duplicate_name',
  );
}
