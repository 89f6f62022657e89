// Builders of valid phone records. Their defaults refer to one another and give a score of 76.0.
import {createDraft, createFacet, createPerson, createPosition} from '../records.js';
import {calculateScore} from '../score.js';

const TIMESTAMP = '2026-12-14T12:00:00.000Z';

export function buildPosition(overrides) {
  return createPosition({
    id: 'position-1',
    title: 'Barista',
    profile: [
      {facetId: 'teamwork', weight: 8},
      {facetId: 'creativity', weight: 2},
    ],
    updatedAt: TIMESTAMP,
    ...overrides,
  });
}

export function buildFacet(overrides) {
  return createFacet({id: 'facet-1', name: 'Safety', ...overrides});
}

export function buildPerson(overrides) {
  return createPerson({
    id: 'person-1',
    name: 'Ana Ribeiro',
    kind: 'employee',
    positionId: 'position-1',
    ...overrides,
  });
}

/** Returns the profileSnapshot, ratings and score for `values` and `weights` of teamwork and creativity. */
export function buildScoredFields(values, weights = [8, 2]) {
  const scoredFacets = [
    {facetId: 'teamwork', facetName: 'Teamwork', weight: weights[0], value: values[0]},
    {facetId: 'creativity', facetName: 'Creativity', weight: weights[1], value: values[1]},
  ];
  return {
    profileSnapshot: scoredFacets.map(({facetId, facetName, weight}) => ({facetId, facetName, weight})),
    ratings: scoredFacets.map(({facetId, value}) => ({facetId, value, note: ''})),
    score: calculateScore(scoredFacets),
  };
}

export function buildEvaluation(overrides) {
  return createDraft({
    id: 'evaluation-1',
    personId: 'person-1',
    personKind: 'employee',
    positionId: 'position-1',
    periodLabel: 'Q4 2026',
    date: '2026-12-14',
    createdAt: TIMESTAMP,
    status: 'complete',
    ...buildScoredFields([90, 20]),
    ...overrides,
  });
}

export function buildDraft(overrides) {
  return buildEvaluation({status: 'draft', profileSnapshot: [], score: null, ...overrides});
}
