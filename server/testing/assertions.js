import assert from 'node:assert/strict';

/** Asserts the `status` and error `code` of `response`, and that its message matches `messagePattern`. */
export function assertError(response, status, code, messagePattern = /./) {
  assert.deepEqual({status: response.status, code: response.body?.error?.code}, {status, code});
  assert.match(response.body.error.message, messagePattern);
}

/** Asserts that `records` equal `expectedRecords` in number, in order and in every expected field. */
export function assertRecordsMatch(records, expectedRecords) {
  const comparedRecords = records.map((record, index) =>
    Object.fromEntries(Object.keys(expectedRecords[index] ?? record).map(key => [key, record[key]])),
  );
  assert.deepEqual(comparedRecords, expectedRecords);
}

/** Returns an object from each status of `responses` to the number of its occurrences. */
export function countStatuses(responses) {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
