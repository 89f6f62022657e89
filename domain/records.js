// Factories that fill in the default fields of new phone records. schemas/phoneRecords.js describes each field.

const LOCAL_RECORD = {origin: 'local', hasUnpublishedChanges: false, deleted: false};

export function createPosition(fields) {
  return {profile: [], seeded: false, seedKey: null, ...LOCAL_RECORD, ...fields};
}

export function createFacet(fields) {
  return {
    description: '',
    levelDescriptions: null,
    interviewQuestion: null,
    custom: true,
    hidden: false,
    ...LOCAL_RECORD,
    ...fields,
  };
}

export function createPerson(fields) {
  return {externalId: null, team: null, ...LOCAL_RECORD, ...fields};
}

export function createDraft(fields) {
  return {
    status: 'draft',
    profileSnapshot: [],
    score: null,
    ratings: [],
    comment: '',
    evaluatorName: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

/** Returns whether `record` exists and is not deleted. */
export function isLive(record) {
  return Boolean(record) && !record.deleted;
}

export function getLiveRecords(recordsById) {
  return Object.values(recordsById).filter(isLive);
}

export function isProfiled(position) {
  return position.profile.length > 0;
}

export function hasFacet(profile, facetId) {
  return profile.some(profileEntry => profileEntry.facetId === facetId);
}

/** Returns whether no `facetId` repeats among `entries`: a profile, a profileSnapshot or ratings. */
export function hasUniqueFacets(entries) {
  return new Set(entries.map(entry => entry.facetId)).size === entries.length;
}
