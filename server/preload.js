import { createRequire } from 'node:module';
import { modulesIn } from './src/config/discover.js';

const require = createRequire(import.meta.url);

// Node reads a thousand modules a fifth sooner by `require` than by `import`, and with less memory. Later imports find
// them loaded. Call it first: `require` refuses a module that is being imported, or that has a top-level await.
export function preloadServer() {
  for (const [, file] of ['routes', 'listeners', 'jobs'].flatMap(modulesIn)) require(file);
  return require('./serve.js');
}
