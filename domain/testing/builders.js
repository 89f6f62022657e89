// Builders of valid phone records. Their defaults refer to one another and give a score of 76.0.

const TIMESTAMP = '2026-12-14T12:00:00.000Z';
const LOCAL_RECORD = {origin: 'local', hasUnpublishedChanges: false, deleted: false};

export function buildPosition(overrides) {
  return {
    id: 'position-1',
    title: 'Barista',
    profile: [
      {facetId: 'teamwork', weight: 8},
      {facetId: 'creativity', weight: 2},
    ],
    seeded: false,
    seedKey: null,
    updatedAt: TIMESTAMP,
    ...LOCAL_RECORD,
    ...overrides,
  };
}

export function buildFacet(overrides) {
  return {
    id: 'facet-1',
    name: 'Safety',
    description: '',
    levelDescriptions: null,
    interviewQuestion: null,
    custom: true,
    hidden: false,
    ...LOCAL_RECORD,
    ...overrides,
  };
}

export function buildPerson(overrides) {
  return {
    id: 'person-1',
    name: 'Ana Ribeiro',
    kind: 'employee',
    positionId: 'position-1',
    externalId: null,
    team: null,
    ...LOCAL_RECORD,
    ...overrides,
  };
}

export function buildEvaluation(overrides) {
  return {
    id: 'evaluation-1',
    personId: 'person-1',
    personKind: 'employee',
    positionId: 'position-1',
    status: 'complete',
    profileSnapshot: [
      {facetId: 'teamwork', facetName: 'Teamwork', weight: 8},
      {facetId: 'creativity', facetName: 'Creativity', weight: 2},
    ],
    score: 76,
    ratings: [
      {facetId: 'teamwork', value: 90, note: ''},
      {facetId: 'creativity', value: 20, note: ''},
    ],
    comment: '',
    periodLabel: 'Q4 2026',
    date: '2026-12-14',
    createdAt: TIMESTAMP,
    evaluatorName: null,
    ...overrides,
  };
}

export function buildDraft(overrides) {
  return buildEvaluation({status: 'draft', profileSnapshot: [], score: null, ...overrides});
}
