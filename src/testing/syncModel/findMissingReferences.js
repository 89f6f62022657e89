import {getRecordKey, parseRecordKey} from '../../services/storage/storageFormat';

const getFacetKey = ({facetId}) => getRecordKey('facets', facetId);
const listEvaluationKeys = ({id}) => (id.includes(':') ? [] : [getRecordKey('evaluations', id)]);

const REFERENCE_LISTERS = {
  positions: position => position.profile.map(getFacetKey),
  people: person => (person.deleted ? [] : [getRecordKey('positions', person.positionId)]),
  evaluations: ({personId, positionId, ratings}) => [
    getRecordKey('people', personId),
    getRecordKey('positions', positionId),
    ...ratings.map(getFacetKey),
  ],
  syncQueue: listEvaluationKeys,
  syncNotices: listEvaluationKeys,
};

/** Returns `key -> key` for each reference among `valuesByKey` to a missing record or an erased person. */
export function findMissingReferences(valuesByKey) {
  function isMissing(key) {
    const record = valuesByKey.get(key);
    return !record || (record.deleted && parseRecordKey(key).collectionName === 'people');
  }

  return [...valuesByKey].flatMap(([key, value]) => {
    const listReferences = REFERENCE_LISTERS[parseRecordKey(key).collectionName];
    const referencedKeys = value && listReferences ? listReferences(value) : [];
    return referencedKeys.filter(isMissing).map(referencedKey => `${key} -> ${referencedKey}`);
  });
}
