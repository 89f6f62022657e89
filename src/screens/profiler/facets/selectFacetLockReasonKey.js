import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';

/** Returns the translation key of the reason why `facet` is read-only, or null if the user can edit it. */
export function selectFacetLockReasonKey(state, facet) {
  if (!facet.custom) {
    return 'profiler.facets.readOnlyCommon';
  }
  return selectCanEditRecord(state, facet) ? null : 'profiler.facets.readOnlyStandard';
}
