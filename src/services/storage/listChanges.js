import {COLLECTION_NAMES, getRecordKey, SINGLETON_NAMES} from './storageFormat';

function listCollectionChanges(collectionName, previousRecords = {}, nextRecords = {}) {
  if (previousRecords === nextRecords) {
    return [];
  }
  const changedIds = Object.keys(nextRecords).filter(id => nextRecords[id] !== previousRecords[id]);
  const removedIds = Object.keys(previousRecords).filter(id => nextRecords[id] === undefined);
  return [...changedIds, ...removedIds].map(id => {
    const value = nextRecords[id] ?? null;
    // A record that arrives already deleted, as in a restore, is new: others may be about to refer to it.
    const isDeletion = value === null || (value.deleted && id in previousRecords);
    return {key: getRecordKey(collectionName, id), value, isDeletion};
  });
}

/**
 * Returns the `{key, value}` writes that turn `previousState` into `nextState`; a removal has the value null.
 *
 * Every prefix of the list leaves storage consistent: a record is written after the records that it refers to,
 * and deleted before them. Singletons are last, so that `lastPullAt` is never ahead of the pulled records.
 */
export function listChanges(previousState, nextState) {
  const recordChanges = COLLECTION_NAMES.flatMap(name =>
    listCollectionChanges(name, previousState[name], nextState[name]),
  );
  const singletonChanges = SINGLETON_NAMES.filter(name => nextState[name] !== previousState[name]).map(
    name => ({key: name, value: nextState[name]}),
  );
  return [
    ...recordChanges.filter(change => !change.isDeletion),
    ...recordChanges.filter(change => change.isDeletion).reverse(),
    ...singletonChanges,
  ];
}

/** Returns the argument of `storage.setMany` for `changes`. */
export function serializeChanges(changes) {
  return Object.fromEntries(changes.map(({key, value}) => [key, JSON.stringify(value)]));
}
