// Migrates the PostgreSQL database that test servers start from a copy of.
import { createDatabase, migrateAlone } from './databases.js';

await migrateAlone({ databaseUrl: await createDatabase(process.env.TEST_DATABASE_TEMPLATE) });
