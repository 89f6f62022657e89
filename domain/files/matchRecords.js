import {groupBy} from '../collections.js';

/**
 * Pairs `fileRecords` with `localRecords` one to one, trying each of `rules` in order on the records that are still
 * unpaired. A rule pairs records whose `getKey` and `getLocalKey` (by default the same function) are equal and not
 * null. Returns a Map from file record id to `{localId, rule}`.
 */
export function matchRecords(fileRecords, localRecords, rules) {
  const matches = new Map();
  const matchedLocalIds = new Set();
  for (const rule of rules) {
    const {getKey, getLocalKey = getKey} = rule;
    const unmatchedFileRecords = fileRecords.filter(({id}) => !matches.has(id));
    const unmatchedLocalRecords = localRecords.filter(({id}) => !matchedLocalIds.has(id));
    if (unmatchedFileRecords.length === 0 || unmatchedLocalRecords.length === 0) {
      break;
    }
    // Reversed, so that `pop` takes the first local record with a key.
    const candidatesByKey = groupBy(unmatchedLocalRecords.reverse(), getLocalKey);
    candidatesByKey.delete(null);
    for (const fileRecord of unmatchedFileRecords) {
      const localRecord = candidatesByKey.get(getKey(fileRecord))?.pop();
      if (localRecord) {
        matches.set(fileRecord.id, {localId: localRecord.id, rule});
        matchedLocalIds.add(localRecord.id);
      }
    }
  }
  return matches;
}
