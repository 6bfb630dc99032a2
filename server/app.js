import cors from 'cors';
import express from 'express';
import { memoize } from '#domain/memoize.js';
import manifest from '../package.json' with { type: 'json' };
import { importAll } from './src/config/discover.js';
import { tableWatcher } from './src/db/tableWatch.js';
import { endpointRouter, sendJson } from './src/middlewares/endpoints.js';
import { serverFor } from './src/middlewares/httpServer.js';
import { securityHeaders } from './src/middlewares/securityHeaders.js';
import { webApp } from './src/middlewares/webApp.js';
import { appSettingsReader } from './src/pipeline/appSettings.js';
import { notFound, Refusal } from './src/errors.js';
import { loadListeners } from './src/pipeline/events.js';
import { describeFailure } from './src/pipeline/failures.js';
import { createLimiter } from './src/pipeline/limiter.js';
import { openApiDocument } from './src/pipeline/openapi.js';
import { createScheduler } from './src/pipeline/scheduler.js';
import { createStorage } from './src/pipeline/storage.js';
import { createHub } from './src/sockets/hub.js';

const defaultExportsOf = async (folder) => (await importAll(folder)).flatMap(([, file]) => file.default ?? []);

function httpApp(services, endpoints) {
  const { config, log } = services;
  const openApi = memoize(() => openApiDocument(endpoints, manifest.version));
  const refuse = (res, error) => {
    const { status, body } = describeFailure(error, { log, name: 'HTTP' });
    sendJson(res, status, body);
  };
  return (
    express()
      .disable('x-powered-by')
      .disable('etag')
      .set('trust proxy', config.trustedProxies)
      .use(securityHeaders(config))
      // Calls carry a token and never a cookie, so any origin may make them.
      .use(cors({ exposedHeaders: ['Content-Disposition', 'Retry-After', 'Depends-On', 'Touched'], maxAge: 86_400 }))
      .use(endpointRouter(services, endpoints))
      .get('/api/openapi.json', (req, res) => sendJson(res, 200, openApi()))
      .use(webApp(config.webRoot))
      .use((req, res) => refuse(res, notFound()))
      .use((error, req, res, _next) =>
        refuse(res, error.status < 500 ? new Refusal(400, 'errors:invalidInput') : error),
      )
  );
}

export async function buildApp({ config, database, providers, log, clock = () => new Date() }) {
  const declarations = await defaultExportsOf('routes');
  const services = { config, database, providers, log, clock };
  services.appSettings = appSettingsReader(database);
  services.listeners = await loadListeners();
  services.watchTables = await tableWatcher(database, { except: ['idempotencyKeys'] });
  services.limiter = createLimiter(config, database);
  services.storage = createStorage(services);
  services.jobs = createScheduler(services, await defaultExportsOf('jobs'));

  const httpServer = serverFor(
    httpApp(
      services,
      declarations.filter(({ method }) => method),
    ),
  );
  services.sockets = await createHub(
    services,
    httpServer,
    declarations.filter(({ event }) => event),
  );

  return {
    httpServer,
    services,
    declarations,
    async close() {
      await Promise.all([services.sockets.close(), services.jobs.stop()]);
      await Promise.all(Object.values(providers).map((provider) => provider?.close?.()));
      await database.close();
    },
  };
}
