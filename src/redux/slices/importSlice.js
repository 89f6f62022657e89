import {isUntouchedInstall} from '@facetwise/domain/files/planRestore.js';
import {isLive} from '@facetwise/domain/records.js';
import {createSlice, original} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';
import {selectCanEditRecord} from '../selectors/permissionSelectors';

function storeRecords(state, collectionName, records) {
  const previousState = original(state);
  for (const record of records) {
    const storedRecord = previousState[collectionName][record.id];
    if (!isLive(storedRecord) || selectCanEditRecord(previousState, storedRecord)) {
      state[collectionName][record.id] = record;
    }
  }
}

export const importSlice = createSlice({
  name: 'import',
  initialState: INITIAL_STATE,
  // The payloads come from an import plan. The checks cover changes made since then, such as a pull.
  reducers: {
    importCatalog(state, {payload: {facets, positions, removedPositionIds = [], settings}}) {
      if (isUntouchedInstall(original(state))) {
        removedPositionIds.forEach(id => delete state.positions[id]);
        Object.assign(state.settings, settings);
      }
      storeRecords(state, 'facets', facets);
      storeRecords(state, 'positions', positions);
    },
    importPeople(state, {payload: people}) {
      const {positions} = original(state);
      storeRecords(
        state,
        'people',
        people.filter(person => person.deleted || isLive(positions[person.positionId])),
      );
    },
    importEvaluations(state, {payload: evaluations}) {
      const {evaluations: storedEvaluations, people} = original(state);
      for (const evaluation of evaluations) {
        if (!(evaluation.id in storedEvaluations) && isLive(people[evaluation.personId])) {
          // Immer does not traverse frozen objects.
          state.evaluations[evaluation.id] = Object.freeze(evaluation);
        }
      }
    },
  },
});

export const {importCatalog, importPeople, importEvaluations} = importSlice.actions;
