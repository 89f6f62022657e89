import {connectionSlice} from './slices/connectionSlice';
import {deviceSlice} from './slices/deviceSlice';
import {evaluationsSlice} from './slices/evaluationsSlice';
import {facetsSlice} from './slices/facetsSlice';
import {importSlice} from './slices/importSlice';
import {peopleSlice} from './slices/peopleSlice';
import {positionsSlice} from './slices/positionsSlice';
import {settingsSlice} from './slices/settingsSlice';
import {standardsSlice} from './slices/standardsSlice';
import {storageStatusSlice} from './slices/storageStatusSlice';
import {syncQueueSlice} from './slices/syncQueueSlice';

const SLICES = [
  facetsSlice,
  positionsSlice,
  peopleSlice,
  evaluationsSlice,
  settingsSlice,
  deviceSlice,
  storageStatusSlice,
  connectionSlice,
  standardsSlice,
  syncQueueSlice,
  importSlice,
];

/**
 * Every slice reduces the whole state, because the rules span collections: deleting a position depends on
 * `people`, and editing an evaluation on `syncQueue`. A reducer refuses an action by leaving `state` unchanged.
 * Reducers pass `original(state)` to memoized selectors, which avoids an Immer proxy per record.
 */
export function reduceRootState(state, action) {
  return SLICES.reduce((nextState, slice) => slice.reducer(nextState, action), state);
}
