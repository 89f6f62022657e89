// Builders of valid API records. Their defaults refer to one another and give a score of 76.0.
import {buildEvaluation} from '@facetwise/domain/testing/builders.js';

export function buildStandardPosition(overrides) {
  const profile = [
    {facetId: 'teamwork', weight: 8},
    {facetId: 'creativity', weight: 2},
  ];
  return {id: 'position-1', title: 'Barista', profile, deleted: false, ...overrides};
}

export function buildStandardFacet(overrides) {
  return {
    id: 'facet-1',
    name: 'Safety',
    description: '',
    levelDescriptions: null,
    interviewQuestion: null,
    deleted: false,
    ...overrides,
  };
}

export function buildStandardPerson(overrides) {
  return {
    id: 'person-1',
    name: 'Ana Ribeiro',
    kind: 'employee',
    positionId: 'position-1',
    externalId: null,
    team: null,
    deleted: false,
    ...overrides,
  };
}

export function buildStandards(overrides) {
  return {positions: [], facets: [], people: [], ...overrides};
}

export function buildSubmission(overrides) {
  const {status, evaluatorName, updatedAt, ...evaluation} = buildEvaluation();
  return {...evaluation, personName: 'Ana Ribeiro', positionTitle: 'Barista', ...overrides};
}

/** Returns a submission whose ratings all equal the integer `score`. */
export function buildScoredSubmission(score, overrides) {
  const ratings = buildSubmission().ratings.map(rating => ({...rating, value: score}));
  return buildSubmission({score, ratings, ...overrides});
}
