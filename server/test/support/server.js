import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { openInstallation } from '#server/config/open.js';
import { buildApp } from '../../app.js';
import { callerAt, newOwner } from './caller.js';
import { scratchDatabase } from './databases.js';

// The real server on a real database, stopped after the file or the test that started it. Jobs run only when asked.
export async function startServer({ env, providers, now } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'suite-test-'));
  const scratch = await scratchDatabase();
  const settings = { DATA_DIR: dataDir, RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...scratch.env, ...env };
  const installation = await openInstallation(settings);
  Object.assign(installation.providers, providers);

  let offset = now ? Date.parse(now) - Date.now() : 0;
  const app = await buildApp({ ...installation, clock: () => new Date(Date.now() + offset) });
  await once(app.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${app.httpServer.address().port}`;
  installation.config.publicUrl = env?.PUBLIC_URL ?? url;

  after(async () => {
    app.httpServer.closeAllConnections();
    await app.close();
    await scratch.drop();
    await rm(dataDir, { recursive: true, force: true });
  });

  return {
    url,
    app,
    settings,
    db: installation.database.reader,
    stranger: callerAt(url),
    newOwner: (details) => newOwner(url, details),
    runJob: app.services.jobs.run,
    // Access tokens expire as time moves, so name the callers who go on.
    async travelTo(instant, ...callers) {
      offset = Date.parse(instant) - Date.now();
      for (const { session, email, password } of callers) {
        Object.assign(session, await callerAt(url).post('/auth/login', { email, password }));
      }
    },
  };
}
