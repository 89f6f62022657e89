import {isLive} from '@facetwise/domain/records.js';

/** Returns whether the user may change a position, facet or person. Only compilers change standards. */
export function selectCanEditRecord(state, record) {
  return isLive(record) && (record.origin === 'local' || state.connection.workspace?.role === 'compiler');
}
