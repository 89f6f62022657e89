import fc from 'fast-check';

/** Returns an arbitrary of copies of `bytes` in which a few short ranges are replaced, removed or inserted. */
export function generateMutatedBytes(bytes) {
  const mutation = fc.record({
    index: fc.noBias(fc.nat(bytes.length)),
    removedCount: fc.option(fc.nat(8), {freq: 2}),
    insertedBytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('019",;\n{}'))), {
      maxLength: 3,
    }),
  });
  return fc.array(mutation, {minLength: 1, maxLength: 3}).map(mutations => {
    const mutatedBytes = [...bytes];
    for (const {index, removedCount, insertedBytes} of mutations) {
      mutatedBytes.splice(index, removedCount ?? insertedBytes.length, ...insertedBytes);
    }
    return Uint8Array.from(mutatedBytes);
  });
}
