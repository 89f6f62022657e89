import {getLiveRecords} from '../records.js';

function findUsedPersonIds({evaluations}) {
  return new Set(Object.values(evaluations).map(({personId}) => personId));
}

function findUsedPositionIds({people, evaluations}) {
  return new Set(
    [...getLiveRecords(people), ...Object.values(evaluations)].map(({positionId}) => positionId),
  );
}

function findUsedFacetIds({positions, evaluations}) {
  const profileEntries = getLiveRecords(positions).flatMap(({profile}) => profile);
  const ratings = Object.values(evaluations).flatMap(evaluation => evaluation.ratings);
  return new Set([...profileEntries, ...ratings].map(({facetId}) => facetId));
}

const FINDERS = {people: findUsedPersonIds, positions: findUsedPositionIds, facets: findUsedFacetIds};

/** Returns the ids in `collectionName` that a live person, a live position or an evaluation refers to. */
export function findUsedIds(collectionName, records) {
  return FINDERS[collectionName](records);
}
