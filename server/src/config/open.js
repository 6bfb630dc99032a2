import { mkdirSync } from 'node:fs';
import pino from 'pino';
import { keepBackup } from '../backup/automatic.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { createProviders } from '../providers/index.js';
import { readConfig } from './env.js';

// Everything that the app is built from, ready to use: settings, a migrated database, providers and the log.
export async function openInstallation(env) {
  const config = readConfig(env);
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const log = pino({ level: config.logLevel, base: undefined, timestamp: pino.stdTimeFunctions.isoTime });
  const database = await openDatabase(config, log);
  try {
    await migrate(database, {
      beforeUpgrade: () => database.dialect === 'sqlite' && keepBackup({ config, database }, 'upgrade'),
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return { config, log, database, providers: createProviders(config) };
}

// For a command that does one thing and ends.
export async function withInstallation(work, env = process.env) {
  const installation = await openInstallation(env);
  try {
    return await work(installation);
  } finally {
    await installation.database.close();
  }
}
