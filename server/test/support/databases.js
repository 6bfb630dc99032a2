import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { migrate } from '#server/db/migrate.js';
import { openDatabase } from '#server/db/open.js';
import { sqliteFileIn } from '#server/db/sqlite.js';

async function administer(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(name, template) {
  await administer(`create database ${name} template ${template || 'default'}`);
  return Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
}

// With TEST_DATABASE_URL, each test server gets a PostgreSQL database of its own. Without it, SQLite is used.
export async function scratchDatabase({ template } = {}) {
  if (!process.env.TEST_DATABASE_URL) return { env: {}, drop: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  const url = await createDatabase(name, template);
  return { env: { DATABASE_URL: url }, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function migrateAlone(config) {
  const database = await openDatabase(config, console);
  await migrate(database);
  await database.close();
}

let migratedFile;

// Migrating costs more than most tests, so a process does it once, and its later servers start from a copy.
export async function migratedDatabase(dataDir) {
  if (process.env.TEST_DATABASE_URL) return scratchDatabase({ template: process.env.TEST_DATABASE_TEMPLATE });
  migratedFile ??= migrateAlone({ dataDir }).then(() => readFile(sqliteFileIn(dataDir)));
  await writeFile(sqliteFileIn(dataDir), await migratedFile, { mode: 0o600 });
  return scratchDatabase();
}

// Options for a long test of code that does not depend on the database.
export const ON_SQLITE_ONLY = { skip: Boolean(process.env.TEST_DATABASE_URL) && 'runs on SQLite' };
