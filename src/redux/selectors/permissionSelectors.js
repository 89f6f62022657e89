import {isLive} from '@facetwise/domain/records.js';
import {selectIsCompiler} from './connectionSelectors';

/** Returns whether the user may change a position, facet or person. Only compilers change standards. */
export function selectCanEditRecord(state, record) {
  return isLive(record) && (record.origin === 'local' || selectIsCompiler(state));
}
