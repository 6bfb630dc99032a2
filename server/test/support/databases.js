import { randomBytes } from 'node:crypto';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// With TEST_DATABASE_URL, each test server gets a PostgreSQL database of its own. Without it, SQLite is used.
export async function scratchDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { env: {}, drop: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return { env: { DATABASE_URL: url.href }, drop: () => administer(`drop database ${name} with (force)`) };
}

// Options for a long test of code that does not depend on the database.
export const ON_SQLITE_ONLY = { skip: Boolean(process.env.TEST_DATABASE_URL) && 'runs on SQLite' };
