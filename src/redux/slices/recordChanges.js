import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {createId} from '../../services/createId';

/** `prepare` callback that adds a new `id`, unless `fields` has one, and the current `timestamp`. */
export function prepareRecordChange(fields) {
  return {payload: {...fields, id: fields.id ?? createId(), timestamp: new Date().toISOString()}};
}

/** Applies `changes` to an Immer draft of a position, facet or person, and flags a changed standard. */
export function applyRecordChanges(record, changes) {
  const isChanged = Object.keys(changes).some(
    name => JSON.stringify(record[name]) !== JSON.stringify(changes[name]),
  );
  if (isChanged) {
    Object.assign(record, changes, {hasUnpublishedChanges: isStandard(record)});
  }
}
