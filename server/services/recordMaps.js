/** Returns a Map from `id` to record. Of two `records` with one id, the later is kept. */
export function createMapById(records) {
  return new Map(records.map(record => [record.id, record]));
}
