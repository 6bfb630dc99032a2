import { buildWebApp, installServer, main } from './steps.js';

await main(async () => {
  installServer();
  buildWebApp();
  await import('../e2e/screenshots/run.js');
});
