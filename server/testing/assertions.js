import assert from 'node:assert/strict';

/** Asserts the `status` and error `code` of `response`, and that its message matches `messagePattern`. */
export function assertError(response, status, code, messagePattern = /./) {
  assert.deepEqual({status: response.status, code: response.body?.error?.code}, {status, code});
  assert.match(response.body.error.message, messagePattern);
}

function pickExpectedFields(actual, expected) {
  if (![actual, expected].every(value => value !== null && typeof value === 'object')) {
    return actual;
  }
  if (Array.isArray(actual)) {
    return actual.map((element, index) => pickExpectedFields(element, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map(key => [key, pickExpectedFields(actual[key], expected[key])]),
  );
}

/** Asserts that `records` equal `expectedRecords` in number, in order and in every expected field. */
export function assertRecordsMatch(records, expectedRecords) {
  assert.deepEqual(pickExpectedFields(records, expectedRecords), expectedRecords);
}

/** Returns an object from each status of `responses` to the number of its occurrences. */
export function countStatuses(responses) {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
