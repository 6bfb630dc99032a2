import { realpathSync } from 'node:fs';
import { buildWebApp, main, ROOT } from './steps.js';

// The package ships with the web app built. npm also runs this for a plain install in a checkout, which needs no build.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isBeingPacked = command === 'pack' || command === 'publish' || !realpathSync(startedIn).startsWith(ROOT);

if (isBeingPacked) await main(buildWebApp);
