import {CATALOG_TEXTS} from '@facetwise/domain/catalog/catalogTexts.js';
import {createCommonFacets} from '@facetwise/domain/catalog/createSeedRecords.js';
import {pickLatestEvaluations} from '@facetwise/domain/ranking.js';
import {createFacet, createPerson, createPosition, getLiveRecords} from '@facetwise/domain/records.js';

/**
 * Returns `state` with an in-memory placeholder for each unreadable record that another record refers to, so
 * that the readable records stay usable and no other code meets a dangling reference.
 */
export function addPlaceholderRecords(state, language) {
  const facets = {...createCommonFacets(), ...state.facets};
  const positions = {...state.positions};
  const people = {...state.people};
  const evaluations = Object.values(state.evaluations);

  let placeholderCount = 0;
  function createName() {
    placeholderCount += 1;
    return `${CATALOG_TEXTS[language].unreadableRecordName} ${placeholderCount}`;
  }

  // The People list shows only live positions.
  function getListedPositionId(positionId) {
    return positions[positionId]?.deleted ? (getLiveRecords(positions)[0]?.id ?? positionId) : positionId;
  }

  for (const {personId, personKind, positionId} of pickLatestEvaluations(evaluations)) {
    people[personId] ??= createPerson({
      id: personId,
      name: createName(),
      kind: personKind,
      positionId: getListedPositionId(positionId),
    });
  }
  for (const {positionId} of [...getLiveRecords(people), ...evaluations]) {
    positions[positionId] ??= createPosition({
      id: positionId,
      title: createName(),
      updatedAt: new Date().toISOString(),
    });
  }
  const profileEntries = Object.values(positions).flatMap(position => position.profile);
  const ratings = evaluations.flatMap(evaluation => evaluation.ratings);
  for (const {facetId} of [...profileEntries, ...ratings]) {
    facets[facetId] ??= createFacet({id: facetId, name: createName()});
  }
  return {...state, facets, positions, people};
}
