// SQLite on older Android versions binds at most 999 variables in one statement.
export const MAX_KEY_COUNT = 999;
// Android's CursorWindow cannot read a larger row, although the write succeeds.
export const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`a storage call takes at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}

function assertStringValue([key, value]) {
  if (typeof value !== 'string') {
    throw new Error(`value of key "${key}" must be a string, received ${typeof value}`);
  }
}

function assertReadableSize([key, value]) {
  const byteCount = Buffer.byteLength(value ?? '');
  if (byteCount > MAX_ROW_BYTE_COUNT) {
    throw new Error(`row "${key}" has ${byteCount} bytes, over the read limit of ${MAX_ROW_BYTE_COUNT}`);
  }
}

/**
 * An in-memory `platform.storage` with Android's limits.
 * `writes` holds the argument of each successful setMany, and `removals` that of each removeMany.
 */
export function createFakeStorage(initialEntries = {}) {
  const valuesByKey = new Map(Object.entries(initialEntries));
  const isFailingByOperation = {read: false, write: false};
  const writes = [];
  const removals = [];

  function assertAvailable(operation) {
    if (isFailingByOperation[operation]) {
      throw new Error(`simulated storage ${operation} failure`);
    }
  }

  return {
    async getAllKeys() {
      assertAvailable('read');
      return [...valuesByKey.keys()];
    },
    async getMany(keys) {
      assertAvailable('read');
      assertKeyCount(keys);
      const rows = keys.map(key => [key, valuesByKey.get(key) ?? null]);
      rows.forEach(assertReadableSize);
      return Object.fromEntries(rows);
    },
    async setMany(entries) {
      assertAvailable('write');
      const rows = Object.entries(entries);
      assertKeyCount(rows);
      rows.forEach(assertStringValue);
      rows.forEach(([key, value]) => valuesByKey.set(key, value));
      writes.push({...entries});
    },
    async removeMany(keys) {
      assertAvailable('write');
      assertKeyCount(keys);
      keys.forEach(key => valuesByKey.delete(key));
      removals.push([...keys]);
    },

    writes,
    removals,
    getEntries: () => Object.fromEntries(valuesByKey),
    setReadsFailing(isFailing) {
      isFailingByOperation.read = isFailing;
    },
    setWritesFailing(isFailing) {
      isFailingByOperation.write = isFailing;
    },
  };
}
