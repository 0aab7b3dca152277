import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['integration/faults/*.soak.ts'],
    reporters: ['verbose'],
    testTimeout: 60 * 60_000,
  },
});
