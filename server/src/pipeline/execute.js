import { checkInput } from '#domain/validation.js';
import { isOlderVersion } from '#domain/versions.js';
import { admit } from './access.js';
import { jobIn, NOBODY, VISITOR } from './actors.js';
import { isApiKey, keyCallerOf } from './apiKeys.js';
import { Context } from './context.js';
import { conflict, invalid, notFound, Refusal } from '../errors.js';
import { answerHeldKey, runHoldingKey } from './heldKeys.js';
import { claimOf, earlierAnswer, rememberAnswer } from './idempotency.js';
import { callerOf, sessionIdOf } from './identify.js';
import { freshnessHeaders } from './marks.js';

const CALLS_PER_USER = { name: 'calls', points: 6000, seconds: 60, perServer: true };
const CALLS_PER_ADDRESS = { name: 'visits', points: 600, seconds: 60, perServer: true };

const workspaceById = (db, id) =>
  db.selectFrom('workspaces').selectAll().where('id', '=', id).where('closedAt', 'is', null).executeTakeFirst();

export function validate({ input: schema }, request) {
  if (!schema) return {};
  const { value, problems } = checkInput(schema, request.input ?? {});
  if (problems) throw invalid(problems);
  return value;
}

async function identify(services, declaration, request) {
  const { reader } = services.database;
  const { audience, area, locate } = declaration.access;
  if (audience === 'public') return { actor: NOBODY };
  if (audience === 'system') {
    const workspace = await workspaceById(reader, request.workspaceId);
    if (request.workspaceId && !workspace) throw notFound();
    return { actor: jobIn(area), workspace };
  }
  if (audience !== 'visitor') {
    const caller = await (isApiKey(request.token)
      ? keyCallerOf(services, request.token)
      : callerOf(reader, request.sessionId ?? sessionIdOf(services, request.token)));
    if (request.ip) await services.limiter.consume(CALLS_PER_USER, (caller.actor.apiKey ?? caller.user).id);
    return caller;
  }
  await services.limiter.consume(CALLS_PER_ADDRESS, request.ip);
  const visit = await locate(reader, validate(declaration, request), services.config);
  const workspace = visit && (await workspaceById(reader, visit.workspaceId));
  if (!workspace) throw notFound();
  return { actor: VISITOR, visit, workspace };
}

// Only the app names its version, so other programs are never told to update.
function checkAppSettings({ minVersion, maintenance }, { appVersion }) {
  if (appVersion && isOlderVersion(appVersion, minVersion)) throw new Refusal(426, 'errors:updateRequired');
  if (maintenance) throw new Refusal(503, 'errors:maintenance');
}

// Browser tabs share a session, which any of them may move. So the app names the workspace that it shows.
function checkWorkspace({ movesSession }, { user, workspace }, { shownWorkspaceId }) {
  if (!shownWorkspaceId || !user || movesSession) return;
  if (shownWorkspaceId !== workspace?.id) throw conflict('errors:workspaceChanged');
}

async function consumeLimits({ limiter }, { limits = [] }, caller, { ip }, input) {
  for (const limit of limits) await limiter.consume(limit, limit.by({ ...caller, ip, input }));
}

// The first half: everything that can refuse a caller without reading an upload.
export async function authorize(services, declaration, request) {
  if (!declaration.duringMaintenance) checkAppSettings(await services.appSettings(), request);
  const caller = await identify(services, declaration, request);
  request.language = caller.user?.language ?? request.language;
  checkWorkspace(declaration, caller, request);
  admit(declaration.access, caller);
  if (declaration.upload) await consumeLimits(services, declaration, caller, request);
  await services.storage.demandRoom(declaration, caller, request);
  return caller;
}

function answerOf({ declaration, warnings }, result) {
  const answer = declaration.shape(result);
  return answer && warnings.length ? { ...answer, warnings } : answer;
}

const withoutSecret = ({ shownOnce }, answer) => (shownOnce ? { ...answer, [shownOnce]: null } : answer);

async function runInTransaction(call, input, claim, ctx, db) {
  const { declaration } = call;
  const earlier = claim && (await earlierAnswer(db, claim, declaration.movesSession && call.caller.user.accountId));
  if (earlier) return earlier.answer;
  const result = await declaration.run(ctx, input);
  // A write whose controller did not describe itself is still on record.
  if (!ctx.hasAudited && declaration.audit !== false) {
    ctx.audit(declaration.access.action ?? 'edit', declaration.name, { id: result?.id ?? input.id });
  }
  const answer = answerOf(call, result);
  if (claim) call.bytesRemembered = await rememberAnswer(db, claim, withoutSecret(declaration, answer));
  return answer;
}

// For reads, and for controllers that wait on the network between transactions of their own.
function runOutsideTransaction(call, input, claim, ctx) {
  const run = async () => answerOf(call, await call.declaration.run(ctx, input));
  if (!claim) return run();
  Object.assign(call, { keepAnswer: (db, result) => answerHeldKey(db, claim, answerOf(call, result)) });
  return runHoldingKey(call.services, ctx, claim, run);
}

// The one way into a controller, for HTTP, sockets, webhooks and jobs alike.
export async function execute(services, declaration, request, knownCaller) {
  const caller = knownCaller ?? (await authorize(services, declaration, request));
  const input = declaration.access.audience === 'system' ? request.input : validate(declaration, request);
  if (!declaration.upload) await consumeLimits(services, declaration, caller, request, input);

  const call = { services, declaration, caller, request, now: services.clock().toISOString(), warnings: [] };
  const claim = claimOf(call, input);
  const isLong = typeof declaration.longRead === 'function' ? declaration.longRead(input) : declaration.longRead;
  call.tables = services.watchTables(services.database.readerFor(caller.workspace?.id, isLong));
  const ctx = new Context(call, call.tables.db);
  const answer = await (declaration.transaction
    ? ctx.transact((inner, db) => runInTransaction(call, input, claim, inner, db))
    : runOutsideTransaction(call, input, claim, ctx));
  request.setHeaders?.(freshnessHeaders(call));
  return answer;
}
