import {normalizeName} from '@facetwise/domain/names.js';
import {createPosition, hasUniqueFacets, isLive} from '@facetwise/domain/records.js';
import {createValidator} from '@facetwise/domain/schemas/createValidator.js';
import {positionTitleSchema, profileSchema} from '@facetwise/domain/schemas/fields.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectCanEditRecord} from '../selectors/permissionSelectors';
import {selectPeopleInPosition} from '../selectors/personSelectors';
import {selectIsTitleInUse, selectPosition} from '../selectors/positionSelectors';
import {applyRecordChanges, prepareRecordChange} from './recordChanges';

const findTitleError = createValidator(positionTitleSchema);
const findProfileError = createValidator({...profileSchema, minItems: 1});

function isTitleAllowed(state, title, positionId) {
  return !findTitleError(title) && !selectIsTitleInUse(original(state), title, positionId);
}

function isProfileAllowed(state, profile) {
  return (
    !findProfileError(profile) &&
    hasUniqueFacets(profile) &&
    profile.every(({facetId}) => isLive(state.facets[facetId]))
  );
}

function updatePosition(state, {id, timestamp}, changes) {
  const position = state.positions[id];
  if (selectCanEditRecord(state, position)) {
    applyRecordChanges(position, changes);
    position.updatedAt = timestamp;
  }
}

export const positionsSlice = createSlice({
  name: 'positions',
  initialState: INITIAL_STATE,
  reducers: {
    /** With `sourcePositionId`, the new local position is a duplicate of that one. */
    addPosition: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const {id, sourcePositionId, timestamp} = payload;
        const title = normalizeName(payload.title);
        // The profile of a deleted source may refer to deleted facets.
        const {
          profile = [],
          seedKey = null,
          deleted: isSourceDeleted,
        } = original(state).positions[sourcePositionId] ?? {};
        if (!isSourceDeleted && !(id in state.positions) && isTitleAllowed(state, title, id)) {
          state.positions[id] = createPosition({id, title, profile, seedKey, updatedAt: timestamp});
        }
      },
    },
    renamePosition: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        const title = normalizeName(payload.title);
        const currentTitle = selectPosition(original(state), payload.id)?.title;
        if (title !== currentTitle && isTitleAllowed(state, title, payload.id)) {
          updatePosition(state, payload, {title, seeded: false});
        }
      },
    },
    saveProfile: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        if (isProfileAllowed(state, payload.profile)) {
          updatePosition(state, payload, {profile: payload.profile});
        }
      },
    },
    deletePosition: {
      prepare: prepareRecordChange,
      reducer(state, {payload}) {
        if (selectPeopleInPosition(original(state), payload.id).length === 0) {
          updatePosition(state, payload, {deleted: true});
        }
      },
    },
  },
});

export const {addPosition, renamePosition, saveProfile, deletePosition} = positionsSlice.actions;
