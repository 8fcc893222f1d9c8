import fc from 'fast-check';

/** Every property test uses this seed, so that a run is repeatable. */
const PROPERTY_SEED = 20_270_217;

export function assertProperty<Values>(property: fc.IProperty<Values>, runCount = 300): void {
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount });
}
