import { defineConfig } from 'vitest/config';

/** These tests change environment variables, so they need a process of their own. */
const ENVIRONMENT_TESTS = ['core/src/time/zones.test.ts', 'server/src/features/notifications/push.test.ts'];
const BUNDLE_TESTS = 'test/release/bundles.test.ts';

export default defineConfig({
  test: {
    projects: [
      // Projects start in order of name. This is the slowest file, so it starts first.
      { extends: true, test: { name: 'bundles', include: [BUNDLE_TESTS] } },
      {
        extends: true,
        test: {
          // Importing the server takes a second, so these files share the modules of their worker.
          name: 'features',
          include: ['{core,server}/src/**/*.test.ts'],
          exclude: ENVIRONMENT_TESTS,
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ['{dev,test}/**/*.test.ts', ...ENVIRONMENT_TESTS],
          exclude: [BUNDLE_TESTS],
        },
      },
    ],
    globalSetup: 'test/api/databases.ts',
    // Each file holds a handful of PostgreSQL's connections, of which there are 100 by default.
    maxWorkers: 3,
    // Should a test fail to hand the push SDK its fake, the SDK still reaches only loopback.
    env: { EXPO_BASE_URL: 'http://127.0.0.1:1' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
