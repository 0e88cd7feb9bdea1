import { test, type TestContext } from 'vitest';
import { findPostgres } from '../../server/src/testing/postgres';
import { buildServer } from '../../server/src/testing/buildServer';
import { Installation } from '../harness/installation';

/** A test with an installation that is not yet started, and that stops when the test ends. */
export const installationTest = test.extend<{ cli: string; installation: Installation }>({
  cli: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, use) => {
      const build = await buildServer();
      await use(build.cli);
      await build.remove();
    },
    { scope: 'file' },
  ],
  async installation({ cli }, use) {
    const installation = new Installation(cli);
    await use(installation);
    await installation.stop();
  },
});

export function skipWithoutPostgres({ skip }: Pick<TestContext, 'skip'>) {
  skip(!findPostgres(), 'PostgreSQL is not installed: apt-get install postgresql');
}
