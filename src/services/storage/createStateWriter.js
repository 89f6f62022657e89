import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {listChanges, serializeChanges} from './listChanges';
import {quarantineValue} from './quarantineValue';
import {MAX_KEYS_PER_CALL} from './storageFormat';

export const WRITE_RETRY_DELAY_MS = 3000;

async function tryWrite(writeToStorage) {
  try {
    await writeToStorage();
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the serial queue through which all changes reach `storage`. `storedState` is what storage holds now.
 * `onStatusChange(hasWriteFailed)` is called when a write fails and when its retry succeeds.
 */
export function createStateWriter({storage, storedState, unreadableKeys, onStatusChange}) {
  let writtenState = storedState;
  let latestState = storedState;
  let queueTail = Promise.resolve();
  let endRetryDelay = () => {};

  function waitForRetry() {
    return new Promise(resolve => {
      const timeoutId = setTimeout(resolve, WRITE_RETRY_DELAY_MS);
      endRetryDelay = () => {
        clearTimeout(timeoutId);
        resolve();
      };
    });
  }

  async function retryUntilStored(writeToStorage) {
    if (await tryWrite(writeToStorage)) {
      return;
    }
    onStatusChange(true);
    do {
      await waitForRetry();
    } while (!(await tryWrite(writeToStorage)));
    onStatusChange(false);
  }

  async function quarantineUnreadableValues(changes) {
    for (const {key} of changes.filter(change => unreadableKeys.has(change.key))) {
      await retryUntilStored(() => quarantineValue(storage, key));
      unreadableKeys.delete(key);
    }
  }

  // States that were scheduled while an earlier write was in progress are written together.
  async function writeLatestState() {
    const changes = listChanges(writtenState, latestState);
    writtenState = latestState;
    await quarantineUnreadableValues(changes);
    for (const chunk of splitIntoChunks(changes, MAX_KEYS_PER_CALL)) {
      await retryUntilStored(() => storage.setMany(serializeChanges(chunk)));
    }
  }

  return {
    scheduleWrite(state) {
      latestState = state;
      queueTail = queueTail.then(writeLatestState);
    },
    /** Resolves when every state scheduled so far is in storage. */
    waitForStorage: () => queueTail,
    /** Retries a failed write without waiting for WRITE_RETRY_DELAY_MS. */
    retryWrite: () => endRetryDelay(),
  };
}
