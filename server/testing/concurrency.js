/** Starts `action(index)` `count` times at once, and returns the results. */
export function runConcurrently(count, action) {
  return Promise.all(Array.from({length: count}, (_, index) => action(index)));
}
