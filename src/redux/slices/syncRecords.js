// Keys of state.syncQueue and state.syncNotices. The entry or notice of an evaluation has that evaluation's id,
// and these ids contain a colon so that no evaluation can have them.
export const PULL_ID = 'workspace:pull';
export const CONNECTION_NOTICE_IDS = {
  accountChanged: 'workspace:accountChanged',
  demoted: 'workspace:demoted',
  disconnected: 'workspace:disconnected',
};

export function getNextSequenceNumber(syncQueue) {
  return Object.values(syncQueue).reduce((maximum, entry) => Math.max(maximum, entry.sequenceNumber), 0) + 1;
}

/** Adds the pull entry to a draft `state`. It replaces a queued one, whose response would be stale. */
export function addPullEntry(state) {
  state.syncQueue[PULL_ID] = {id: PULL_ID, sequenceNumber: getNextSequenceNumber(state.syncQueue)};
  delete state.syncNotices[PULL_ID];
}

export function addConnectionNotice(state, type, fields) {
  const id = CONNECTION_NOTICE_IDS[type];
  state.syncNotices[id] = {id, type, ...fields};
}
