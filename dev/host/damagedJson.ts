import fc from 'fast-check';

/** Generates copies of the JSON `value` in which about one node in twenty is missing or arbitrary. */
export function createDamagedJsonArbitrary(value: unknown): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 60, arbitrary: createNodeArbitrary(value) },
    { weight: 1, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}

function createNodeArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(value)) return fc.tuple(...value.map(createDamagedJsonArbitrary));
  if (typeof value !== 'object' || value === null) return fc.constant(value);
  const entries = Object.entries(value).map(([key, member]) => [
    key,
    createDamagedJsonArbitrary(member),
  ]);
  return fc.record(Object.fromEntries(entries));
}
