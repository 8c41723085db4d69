import { randomBytes } from 'node:crypto';
import { migrate } from '@tam/server/platform/database/migrate';
import { findPostgres, runSql, withDatabase } from '../../dev/server/database';

/** A database for one test: a copy of the migrated template, or of `template0` for an empty one. */
export async function createDatabase(template = process.env.TEST_TEMPLATE ?? 'template0') {
  const postgres = await findPostgres();
  const name = `tam_test_${randomBytes(6).toString('hex')}`;
  await runSql(postgres, `create database ${name} template ${template}`);
  return {
    name,
    url: withDatabase(postgres, name),
    drop: async () => void (await runSql(postgres, `drop database ${name} with (force)`)),
  };
}

/** Vitest and Playwright run this once, before all tests, and what it returns after them. */
export default async function createTemplate() {
  const template = await createDatabase('template0');
  await migrate(template.url);
  process.env.TEST_TEMPLATE = template.name;
  return template.drop;
}
