import { pipeline } from 'node:stream/promises';
import express from 'express';
import { LANGUAGES } from '#domain/languages.js';
import { invalid } from '../errors.js';
import { authorize, execute } from '../pipeline/execute.js';
import { describeFailure } from '../pipeline/failures.js';
import { exportList, isExportable } from '../pipeline/listExport.js';
import { NOTHING, RAW } from '../pipeline/shapes.js';
import { bodyLimitOf, bodyReader, fileOf, inputOf } from './bodies.js';
import { createBodyBudget } from './bodyBudget.js';

export function sendJson(res, status, body) {
  const text = JSON.stringify(body);
  res.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  res.end(text);
}

async function sendRaw(res, { redirect, body, type, status = 200, headers = {}, fileName, inline }) {
  if (redirect) return res.redirect(303, redirect);
  if (fileName) res.attachment(fileName.replaceAll('/', '-'));
  if (fileName && inline)
    res.set('Content-Disposition', res.get('Content-Disposition').replace('attachment', 'inline'));
  res.status(status).type(type).set(headers);
  return typeof body === 'string' || body instanceof Uint8Array ? res.end(body) : pipeline(body, res);
}

// Tells a slow controller that nobody is waiting for its answer any more.
function signalOnClose(res) {
  if (res.closed) return AbortSignal.abort();
  if (!res.locals.leaving) {
    res.locals.leaving = new AbortController();
    res.once('close', () => res.locals.leaving.abort());
  }
  return res.locals.leaving.signal;
}

const requestOf = (req, res) => ({
  token: /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1],
  idempotencyKey: req.method === 'GET' ? undefined : req.headers['idempotency-key'],
  language: (req.headers['accept-language']?.length > 1 && req.acceptsLanguages(LANGUAGES)) || undefined,
  appVersion: req.headers['app-version'],
  shownWorkspaceId: req.headers['workspace-id'],
  headers: req.headers,
  ip: req.ip,
  abandoned: () => signalOnClose(res),
  setHeaders: (headers) => res.set(headers),
});

// By the route's pattern, since a real path can hold a link's token.
function logWhenAnswered(log, { name }, res) {
  const start = performance.now();
  res.on('close', () => log.debug({ call: name, status: res.statusCode, ms: Math.round(performance.now() - start) }));
}

function handlerFor(services, endpoint, withinBudget) {
  const readBody = bodyReader(endpoint);
  const limit = bodyLimitOf(endpoint);
  const isList = isExportable(endpoint);
  // A visitor is known by their input. Everyone else is checked before their body is read.
  const checksFirst = endpoint.access.audience !== 'visitor';

  async function answer(req, res, request, caller) {
    if (readBody) await readBody(req, res);
    if (endpoint.upload && !req.file) throw invalid({ file: 'required' });
    Object.assign(request, { input: inputOf(endpoint, req), file: fileOf(req), rawBody: endpoint.rawBody && req.body });
    if (isList && req.query.format === 'csv')
      return sendRaw(res, await exportList(services, endpoint, request, caller, { ...req.query }));
    const result = await execute(services, endpoint, request, caller);
    if (endpoint.output === RAW) return sendRaw(res, result);
    return endpoint.output === NOTHING ? res.status(204).end() : sendJson(res, endpoint.status ?? 200, result);
  }

  return async (req, res) => {
    const request = requestOf(req, res);
    res.setHeader('Cache-Control', 'no-store');
    if (services.log.isLevelEnabled('debug')) logWhenAnswered(services.log, endpoint, res);
    try {
      const caller = checksFirst ? await authorize(services, endpoint, request) : undefined;
      const sender = caller?.workspace?.id ?? request.ip;
      await withinBudget({ sender, headers: req.headers, limit }, () => answer(req, res, request, caller));
    } catch (error) {
      if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' || (error.name === 'AbortError' && res.closed)) return;
      const { language } = request;
      const { status, body, retryAfter } = describeFailure(error, { log: services.log, name: endpoint.name, language });
      if (res.headersSent) return void res.destroy();
      if (retryAfter) res.setHeader('Retry-After', retryAfter);
      if (endpoint.page) await sendRaw(res, { ...endpoint.page.onError({ ...body.error, status, language }), status });
      else sendJson(res, status, body);
    }
  };
}

const parameterCount = ({ path }) => path.split(':').length;

const groupOf = (method, path) =>
  `${method === 'HEAD' ? 'GET' : method} ${path.split('/', path.startsWith('/p/') ? 2 : 3)}`;

// Express tries routes one by one, so each method and first path segment gets a router of its own.
export function endpointRouter(services, endpoints) {
  const routers = new Map();
  const withinBudget = createBodyBudget(services.config);
  for (const endpoint of endpoints.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const path = endpoint.page ? endpoint.path : `/api${endpoint.path}`;
    const group = groupOf(endpoint.method, path);
    if (!routers.has(group)) routers.set(group, express.Router());
    routers.get(group)[endpoint.method.toLowerCase()](path, handlerFor(services, endpoint, withinBudget));
  }
  return (req, res, next) => {
    const router = routers.get(groupOf(req.method, req.path));
    return router ? router(req, res, next) : next();
  };
}
