import {normalizeName, sanitizeText} from '@facetwise/domain/names.js';
import {createFacet, isLive} from '@facetwise/domain/records.js';
import {createValidator} from '@facetwise/domain/schemas/createValidator.js';
import {facetSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectFacetWithName} from '../selectors/facetSelectors';
import {selectCanEditRecord} from '../selectors/permissionSelectors';
import {selectPositionsUsingFacet} from '../selectors/positionSelectors';
import {applyRecordChanges, prepareRecordChange} from './recordChanges';

const findFacetError = createValidator(facetSchema);

function normalizeText(text) {
  return sanitizeText(text ?? '').trim();
}

function normalizeFacetTexts({name, description, levelDescriptions, interviewQuestion}) {
  const normalizedLevels = (levelDescriptions ?? []).map(normalizeText);
  return {
    name: normalizeName(name),
    description: normalizeText(description),
    levelDescriptions: normalizedLevels.some(Boolean) ? normalizedLevels : null,
    interviewQuestion: normalizeText(interviewQuestion) || null,
  };
}

function isFacetAllowed(state, facet) {
  return !findFacetError(facet) && !selectFacetWithName(original(state), facet.name, facet.id);
}

function canEditFacet(state, facet) {
  return selectCanEditRecord(state, facet) && facet.custom;
}

export const facetsSlice = createSlice({
  name: 'facets',
  initialState: INITIAL_STATE,
  reducers: {
    addFacet: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const facet = createFacet({id: payload.id, ...normalizeFacetTexts(payload)});
        if (!(facet.id in state.facets) && isFacetAllowed(state, facet)) {
          state.facets[facet.id] = facet;
        }
      },
    },
    updateFacet(state, {payload}) {
      const facet = state.facets[payload.id];
      const texts = normalizeFacetTexts(payload);
      if (canEditFacet(state, facet) && isFacetAllowed(state, {...facet, ...texts})) {
        applyRecordChanges(facet, texts);
      }
    },
    /** `hidden` is a preference of this phone: it is never published, so it also applies to standards. */
    setFacetHidden(state, {payload: {id, hidden}}) {
      if (isLive(state.facets[id])) {
        state.facets[id].hidden = hidden;
      }
    },
    /** The record is kept, because a draft may still hold a rating for it. */
    deleteFacet(state, {payload: {id}}) {
      const facet = state.facets[id];
      if (canEditFacet(state, facet) && selectPositionsUsingFacet(original(state), id).length === 0) {
        applyRecordChanges(facet, {deleted: true});
      }
    },
  },
});

export const {addFacet, updateFacet, setFacetHidden, deleteFacet} = facetsSlice.actions;
