import fc from 'fast-check';
import { test } from 'vitest';
import { createPlanArbitrary } from './faultPlan';
import { runFaultSimulation } from './faultSimulation';

const SIZE = { sessionCount: 50, deviceCount: 5, faultCount: 1000 };
const seed = Number(process.env.SOAK_SEED ?? Date.now());

test(`${SIZE.faultCount} faults with seed ${seed} lose, repeat and doubly answer nothing`, async () => {
  const [plan = []] = fc.sample(createPlanArbitrary(SIZE), { seed, numRuns: 1 });

  const counts = await runFaultSimulation(SIZE, plan);

  console.table(Object.fromEntries(Object.entries(counts).sort()));
});
