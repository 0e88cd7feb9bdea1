import type { TestProject } from 'vitest/node';
import { migrate } from '../db/migrate';
import { withPostgres } from '../db/postgres';
import { runSql, startPostgres } from './postgres';

const TEMPLATE = 'migrated';

/** Vitest's global set-up for the `postgres` project. */
export default async function setup(project: TestProject) {
  const postgres = await startPostgres();
  // Test servers copy this database, which is quicker than migrating an empty one each time.
  await runSql(postgres.url, `create database ${TEMPLATE}`);
  await withPostgres(new URL(TEMPLATE, postgres.url).href, migrate);
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url, TEST_POSTGRES_TEMPLATE: TEMPLATE };
  return () => postgres.remove();
}
