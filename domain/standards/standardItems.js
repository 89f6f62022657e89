// An item is a position, facet or person as the API transfers it: a phone record without its phone-only fields.

export const STANDARD_COLLECTION_NAMES = ['positions', 'facets', 'people'];

function createPositionItem({id, title, profile, deleted}) {
  return {id, title, profile: profile.map(({facetId, weight}) => ({facetId, weight})), deleted};
}

function createFacetItem({
  id,
  name,
  description,
  levelDescriptions = null,
  interviewQuestion = null,
  deleted,
}) {
  return {id, name, description, levelDescriptions, interviewQuestion, deleted};
}

function createPersonItem({id, name, kind, positionId, externalId = null, team = null, deleted}) {
  return deleted ? {id, deleted} : {id, name, kind, positionId, externalId, team, deleted};
}

const ITEM_FACTORIES = {positions: createPositionItem, facets: createFacetItem, people: createPersonItem};

export function createItem(collectionName, record) {
  return ITEM_FACTORIES[collectionName](record);
}

/** Returns whether two records or items of `collectionName` are equal in every published field. */
export function isSameItem(collectionName, first, second) {
  return (
    JSON.stringify(createItem(collectionName, first)) === JSON.stringify(createItem(collectionName, second))
  );
}

/** Returns `{positions, facets, people}`, each with the value of `getValue(collectionName)`. */
export function mapCollections(getValue) {
  return Object.fromEntries(STANDARD_COLLECTION_NAMES.map(name => [name, getValue(name)]));
}

export function countItems({positions, facets, people}) {
  return positions.length + facets.length + people.length;
}

export function isStandard(record) {
  return record?.origin === 'standard';
}

export function convertToLocal(record) {
  return {...record, origin: 'local', hasUnpublishedChanges: false};
}

export function createPersonTombstone({id}) {
  return {id, deleted: true};
}

/** Returns `record` without its unpublished-changes flag. A person's tombstone has no `origin` and no flag. */
export function clearChangeFlag(record) {
  return 'origin' in record ? {...record, hasUnpublishedChanges: false} : createPersonTombstone(record);
}
