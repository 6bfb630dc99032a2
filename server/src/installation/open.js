import pino from 'pino';
import { keepBackup } from '../backup/automatic.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { createProviders } from '../providers/index.js';
import { demandOwnBelongings, recordSecret } from './belongings.js';
import { prepareDataFolder } from './dataFolder.js';
import { readConfig } from '../config/env.js';
import { createSecret } from '../config/secret.js';

// Everything that the app is built from, ready to use: settings, a migrated database, providers and the log.
//   isCommand  the secret is checked but not recorded, since only the server is sure to have the right one
//   unchecked  for the commands that mend a lost secret or lost files
//   alone      refuses a PostgreSQL database that anything else has open
export async function openInstallation(env, { isCommand, unchecked, alone } = {}) {
  const config = readConfig(env);
  const logTo = (stream) =>
    pino({ level: config.logLevel, base: undefined, timestamp: pino.stdTimeFunctions.isoTime }, stream);
  const log = logTo();
  prepareDataFolder(config.dataDir, log);
  const database = await openDatabase(config, log, { alone });
  try {
    if (!unchecked) await demandOwnBelongings({ config, database });
    config.secret ??= createSecret(config.dataDir);
    await migrate(database, {
      beforeUpgrade: () => database.dialect === 'sqlite' && keepBackup({ config, database }, 'upgrade'),
      // Unbuffered, as an upgrade on SQLite never lets the event loop turn.
      onStep: (migration) => logTo(process.stdout).info({ migration }, 'Upgrading the database'),
    });
    if (!isCommand) await recordSecret({ config, database });
  } catch (error) {
    await database.close();
    throw error;
  }
  return { config, log, database, providers: createProviders(config) };
}

// For a command that does one thing and ends.
export async function withInstallation(work, env = process.env, options = {}) {
  const installation = await openInstallation(env, { ...options, isCommand: true });
  try {
    return await work(installation);
  } finally {
    await installation.database.close();
  }
}
