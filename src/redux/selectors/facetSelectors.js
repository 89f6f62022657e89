import {translateFacets} from '@facetwise/domain/catalog/translateRecords.js';
import {compareNames, getNameKey} from '@facetwise/domain/names.js';
import {getLiveRecords} from '@facetwise/domain/records.js';
import {createSelector} from '@reduxjs/toolkit';
import {selectLanguage} from './settingsSelectors';

/** All facets, deleted ones included, with the texts of common facets in the app's language. */
export const selectFacetsById = createSelector([state => state.facets, selectLanguage], translateFacets);

/** Live facets, hidden ones included, sorted by name. */
export const selectFacets = createSelector([selectFacetsById], facetsById =>
  getLiveRecords(facetsById).sort((first, second) => compareNames(first.name, second.name)),
);

/** Returns the live facet other than `facetId` that has `name`, or undefined. */
export function selectFacetWithName(state, name, facetId) {
  const nameKey = getNameKey(name);
  return selectFacets(state).find(facet => facet.id !== facetId && getNameKey(facet.name) === nameKey);
}
