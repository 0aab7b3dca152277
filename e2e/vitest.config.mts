import { configDefaults, defineConfig } from 'vitest/config';

const BROWSER_TESTS = 'e2e/browser/*.test.ts';

export default defineConfig({
  test: {
    // Each file runs agent processes or a browser, so more workers only cause timeouts.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 60_000 } },
    // The preview is built only for a run that includes a browser test.
    projects: [
      {
        extends: true,
        test: {
          name: 'browser',
          include: [BROWSER_TESTS],
          globalSetup: 'e2e/browser/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'host',
          include: ['e2e/**/*.test.ts'],
          exclude: [...configDefaults.exclude, BROWSER_TESTS],
        },
      },
    ],
  },
});
