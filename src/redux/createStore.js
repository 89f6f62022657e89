import {configureStore} from '@reduxjs/toolkit';
import {createStateWriter} from '../services/storage/createStateWriter';
import {createPersistenceMiddleware} from './middleware/createPersistenceMiddleware';
import {reduceRootState} from './rootReducer';
import {setWriteStatus} from './slices/storageStatusSlice';

/** Returns a store that starts from `preloadedState` and writes its changes to `platform.storage`. */
export function createStore({platform, preloadedState, unreadableValues = new Map()}) {
  const stateWriter = createStateWriter({
    storage: platform.storage,
    storedState: preloadedState,
    unreadableValues,
    onStatusChange: hasWriteFailed => store.dispatch(setWriteStatus(hasWriteFailed)),
  });
  const {waitForStorage, retryWrite} = stateWriter;

  const store = configureStore({
    reducer: reduceRootState,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {platform, waitForStorage, retryWrite}},
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(stateWriter)),
  });
  return store;
}
