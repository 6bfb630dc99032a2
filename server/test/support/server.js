import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { openInstallation } from '#server/installation/open.js';
import { buildApp } from '../../app.js';
import { callerAt, newOwner } from './caller.js';
import { migratedDatabase } from './databases.js';
import { quickPasswords } from './passwords.js';

// The real server on a real database, stopped after the file or the test that started it. Jobs run only when asked.
export async function startServer({ env, providers, now, atEnd = after } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'suite-test-'));
  const scratch = await migratedDatabase(dataDir);
  const settings = { DATA_DIR: dataDir, RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...scratch.env, ...env };
  let offset = now ? Date.parse(now) - Date.now() : 0;
  let app, url;

  async function listen(port) {
    const installation = await openInstallation(settings);
    Object.assign(installation.providers, { passwords: quickPasswords }, providers);
    app = await buildApp({ ...installation, clock: () => new Date(Date.now() + offset) });
    await once(app.httpServer.listen(port, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${app.httpServer.address().port}`;
    const publicUrl = env?.PUBLIC_URL ?? url;
    Object.assign(installation.config, publicUrl && { publicUrl, hasPublicUrl: true });
  }
  function stop() {
    app.httpServer.closeAllConnections();
    return app.close();
  }

  await listen(0);
  atEnd(async () => {
    await stop();
    await scratch.drop();
    await rm(dataDir, { recursive: true, force: true });
  });

  return {
    url,
    get app() {
      return app;
    },
    settings,
    get db() {
      return app.services.database.reader;
    },
    stranger: callerAt(url),
    newOwner: (details) => newOwner(url, details),
    runJob: (name) => app.services.jobs.run(name),
    async restart() {
      await stop();
      await listen(Number(new URL(url).port));
      // Callers may still hold connections to the old server. By the time that one call gets through, they are dropped.
      while (
        !(await callerAt(url)
          .call('GET', '/health')
          .catch(() => null))
      );
    },
    // Access tokens expire as time moves, so name the callers who go on.
    async travelTo(instant, ...callers) {
      offset = Date.parse(instant) - Date.now();
      for (const { session, email, password } of callers) {
        Object.assign(session, await callerAt(url).post('/auth/login', { email, password }));
      }
    },
  };
}
