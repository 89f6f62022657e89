export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first of `items` with the highest `getValue(item)`, or null if `items` is empty. */
export function findMaxBy(items, getValue) {
  return items.reduce(
    (maxItem, item) => (maxItem === null || getValue(item) > getValue(maxItem) ? item : maxItem),
    null,
  );
}

/** Returns a Map from `getKey(item)` to the `items` with that key. Hermes has no built-in equivalent. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns an object that maps each record's `id` to the record. */
export function indexById(records) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

/** Orders strings by code unit, which is chronological for ISO dates and timestamps. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
