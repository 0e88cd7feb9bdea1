import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';

/** Vitest's global set-up for the `postgres` project. */
export default async function setup(project: TestProject) {
  const postgres = await startPostgres();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return () => postgres.remove();
}
