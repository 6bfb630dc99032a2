#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import manifest from '../package.json' with { type: 'json' };
import { preloadServer } from './preload.js';
import { importAll } from './src/config/discover.js';

dotenv.config({ quiet: true });
program.name(manifest.name).description(manifest.description).version(manifest.version);

program
  .command('start', { isDefault: true })
  .description('serve the app and the API')
  .action(async () => void (await preloadServer().serve(process.env)));

for (const [, command] of await importAll('commands')) command.default(program);

await program.parseAsync().catch((error) => program.error(error.message || error.code));
