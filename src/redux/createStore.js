import {configureStore} from '@reduxjs/toolkit';
import {createApiClient} from '../services/api/createApiClient';
import {createRetryScheduler} from '../services/createRetryScheduler';
import {createStateWriter} from '../services/storage/createStateWriter';
import {createPersistenceMiddleware} from './middleware/createPersistenceMiddleware';
import {createSyncMiddleware} from './middleware/createSyncMiddleware';
import {workspaceApi} from './workspaceApi';
import {reduceRootState} from './rootReducer';
import {setWriteStatus} from './slices/storageStatusSlice';

function reduceStateWithQueries(state, action) {
  const nextState = reduceRootState(state, action);
  const queryCache = workspaceApi.reducer(nextState.queryCache, action);
  return queryCache === nextState.queryCache ? nextState : {...nextState, queryCache};
}

/** Returns a store that starts from `preloadedState` and writes its changes to `platform.storage`. */
export function createStore({platform, preloadedState, unreadableKeys = new Set()}) {
  const stateWriter = createStateWriter({
    storage: platform.storage,
    storedState: preloadedState,
    unreadableKeys,
    onStatusChange: hasWriteFailed => store.dispatch(setWriteStatus(hasWriteFailed)),
  });
  const {waitForStorage, retryWrite} = stateWriter;
  const apiClient = createApiClient(platform.settings);
  const syncScheduler = createRetryScheduler();

  const store = configureStore({
    reducer: reduceStateWithQueries,
    preloadedState,
    // React batches renders itself, so query results need not wait for an animation frame.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: false}),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {platform, apiClient, syncScheduler, waitForStorage, retryWrite}},
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        // In this order, an entry's write is scheduled before the queue waits for it.
        .concat(createSyncMiddleware(syncScheduler), createPersistenceMiddleware(stateWriter))
        .concat(workspaceApi.middleware),
  });
  return store;
}
