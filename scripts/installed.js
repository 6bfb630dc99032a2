import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { installServer, main, ROOT } from './steps.js';

// node scripts/installed.js FILE [options]: runs FILE once the packages are there.
await main(installServer);
await import(pathToFileURL(path.join(ROOT, ...process.argv.splice(2, 1))));
