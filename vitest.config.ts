import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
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
