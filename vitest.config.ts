import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const shared = {
  // Files share a worker's modules, since loading the server for each would take longer than most do to run.
  isolate: false,
  restoreMocks: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 25_000, interval: 20 } },
};

export default defineConfig({
  test: {
    // Tests spend much of their time waiting, and the default of one worker would leave a 2-core machine half idle.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    projects: [
      { test: { ...shared, name: 'sqlite', include: ['{contract,server,widget,e2e}/**/*.test.ts'] } },
      {
        // The server's tests again, but for `*.unit.test.ts`, which have no database in them.
        test: {
          ...shared,
          name: 'postgres',
          include: ['server/**/*.test.ts'],
          exclude: ['**/*.unit.test.ts'],
          globalSetup: 'server/src/testing/postgresSetup.ts',
        },
      },
      // Real server processes, which spend most of a test waiting for a lease or a time-out.
      { test: { ...shared, name: 'chaos', include: ['chaos/**/*.test.ts'], testTimeout: 240_000, maxConcurrency: 8 } },
    ],
  },
});
