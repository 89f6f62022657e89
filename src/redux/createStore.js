import {configureStore} from '@reduxjs/toolkit';
import {createApiClient} from '../services/api/createApiClient';
import {createRetryScheduler} from '../services/createRetryScheduler';
import {createStateWriter} from '../services/storage/createStateWriter';
import {createPersistenceMiddleware} from './middleware/createPersistenceMiddleware';
import {createSyncMiddleware} from './middleware/createSyncMiddleware';
import {reportApi} from './reportApi';
import {reduceRootState} from './rootReducer';
import {setWriteStatus} from './slices/storageStatusSlice';

function reduceStateWithReports(state, action) {
  const nextState = reduceRootState(state, action);
  const reports = reportApi.reducer(nextState.reports, action);
  return reports === nextState.reports ? nextState : {...nextState, reports};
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
    reducer: reduceStateWithReports,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {platform, apiClient, syncScheduler, waitForStorage, retryWrite}},
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        // In this order, an entry's write is scheduled before the queue waits for it.
        .concat(createSyncMiddleware(syncScheduler), createPersistenceMiddleware(stateWriter))
        .concat(reportApi.middleware),
  });
  return store;
}
