// Where the preview's storage stand-ins keep the data of the default phone.
const DATABASE_NAME = 'facetwise:first';
const STORE_NAME = 'entries';
const TOKEN_KEY = `${DATABASE_NAME}:token`;

/** Runs in the page. Writes `newEntries`, and resolves to all entries. */
async function mergeEntries({databaseName, storeName, newEntries}) {
  function waitForResult(request) {
    return new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }

  const database = await waitForResult(indexedDB.open(databaseName));
  const writableStore = database.transaction(storeName, 'readwrite').objectStore(storeName);
  Object.entries(newEntries).forEach(([key, value]) => writableStore.put(value, key));

  // This transaction starts after the previous one has committed.
  const store = database.transaction(storeName).objectStore(storeName);
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(waitForResult));
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

/** Stores `newEntries`, JSON texts by key, for the app's next launch. Resolves to all stored entries. */
function writeEntries(page, newEntries) {
  return page.evaluate(mergeEntries, {databaseName: DATABASE_NAME, storeName: STORE_NAME, newEntries});
}

/** Replaces each stored JSON text with the awaited result of `updateJson(json, key)`. */
async function updateEntries(page, updateJson) {
  const entries = await writeEntries(page, {});
  for (const [key, json] of Object.entries(entries)) {
    entries[key] = await updateJson(json, key);
  }
  await writeEntries(page, entries);
}

function writeToken(page, token) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [TOKEN_KEY, token]);
}

/** Lasts until the next launch. */
function failWrites(page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => Promise.reject(new Error('simulated write failure'));
  });
}

/** Applies from the next launch. */
function failReads(page) {
  return page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => Promise.reject(new Error('simulated read failure'));
  });
}

/** Applies from the next launch. */
function suspendReads(page) {
  return page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => new Promise(() => {});
  });
}

module.exports = {failReads, failWrites, suspendReads, updateEntries, writeEntries, writeToken};
