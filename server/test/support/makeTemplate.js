// Migrates the PostgreSQL database that test servers start from a copy of.
import { migrate } from '#server/db/migrate.js';
import { openDatabase } from '#server/db/open.js';
import { createDatabase } from './databases.js';

const database = await openDatabase({ databaseUrl: await createDatabase(process.env.TEST_DATABASE_TEMPLATE) }, console);
await migrate(database);
await database.close();
