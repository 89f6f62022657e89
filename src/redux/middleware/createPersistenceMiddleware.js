/** Returns the middleware that schedules a storage write after every action that changes the state. */
export function createPersistenceMiddleware(stateWriter) {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    if (store.getState() !== previousState) {
      stateWriter.scheduleWrite(store.getState());
    }
    return result;
  };
}
