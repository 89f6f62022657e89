/** Returns the middleware that starts sending the queue whenever an action adds an entry to it. */
export function createSyncMiddleware(syncScheduler) {
  return store => next => action => {
    const previousQueue = store.getState().syncQueue;
    const result = next(action);
    const queue = store.getState().syncQueue;
    if (queue !== previousQueue && Object.values(queue).some(entry => entry !== previousQueue[entry.id])) {
      syncScheduler.requestRun();
    }
    return result;
  };
}
