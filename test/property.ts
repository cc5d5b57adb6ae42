import fc from 'fast-check';

/** Checks `property` with a fixed seed, so that a failure is reproducible. */
export function assertProperty<Values>(property: fc.IRawProperty<Values>, runCount = 200) {
  return fc.assert(property, { seed: 7, numRuns: runCount });
}
