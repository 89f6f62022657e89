// The Lehmer generator with the "minimal standard" parameters.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 10;

/** Returns random generators whose sequence depends only on the positive integer `seed`. */
export function createSeededRandom(seed) {
  let state = seed;

  /** Returns a number strictly between 0 and 1. */
  function sampleUniform() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function sampleInteger(exclusiveMaximum) {
    return Math.floor(sampleUniform() * exclusiveMaximum);
  }

  /** Uses the Box-Muller transform. */
  function sampleNormal(mean, standardDeviation) {
    const radius = Math.sqrt(-2 * Math.log(sampleUniform()));
    return mean + standardDeviation * radius * Math.cos(2 * Math.PI * sampleUniform());
  }

  /** Returns `count` of `items`, drawn without replacement. */
  function sampleItems(items, count) {
    const remainingItems = [...items];
    return Array.from(
      {length: count},
      () => remainingItems.splice(sampleInteger(remainingItems.length), 1)[0],
    );
  }

  // The first outputs for a small seed are all close to 0.
  Array.from({length: WARM_UP_COUNT}, sampleUniform);
  return {sampleUniform, sampleInteger, sampleNormal, sampleItems};
}
