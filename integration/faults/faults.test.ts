import fc from 'fast-check';
import { test } from 'vitest';
import { createPlanArbitrary } from './faultPlan';
import { runFaultSimulation } from './faultSimulation';

const SIZE = { sessionCount: 2, deviceCount: 2, faultCount: 20 };
const TIMEOUT_MS = 15 * 60_000;

test(
  'no mix of sends, answers and faults loses, repeats or doubly answers anything',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(createPlanArbitrary(SIZE), async plan => {
      await runFaultSimulation(SIZE, plan);
    });

    // The seed fixes the plans but not the interleaving of processes, so shrinking would mislead.
    await fc.assert(property, { seed: 1, numRuns: 3, endOnFailure: true });
  },
);
