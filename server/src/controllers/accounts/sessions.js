import Bowser from 'bowser';
import { addSeconds } from '#domain/dates.js';
import { isSameSecret, keyFor, sign } from '#server/config/secret.js';
import { userIdsOf } from '#server/db/callers.js';
import { newId } from '#server/db/scope.js';
import { notFound, unauthorized } from '#server/errors.js';
import { callerOf, signAccessToken } from '#server/pipeline/identify.js';
import { describeCaller } from './me.js';

const IDLE_SECONDS = 90 * 24 * 3600;

// The token is a signed count of the session's refreshes, so there is nothing secret to store.
function refreshTokenOf(ctx, { id, generation }) {
  const claim = `${id}.${generation}`;
  return `${claim}.${sign(keyFor(ctx.config.secret, 'refresh tokens'), claim)}`;
}

function readRefreshToken(ctx, token) {
  const [id, generation] = token.split('.');
  return isSameSecret(token, refreshTokenOf(ctx, { id, generation })) ? { id, generation: Number(generation) } : null;
}

async function tokensFor(ctx, session) {
  return {
    accessToken: signAccessToken(ctx.config, session.id, ctx.now),
    refreshToken: refreshTokenOf(ctx, session),
    user: await describeCaller(ctx, await callerOf(ctx.unscoped, session.id)),
  };
}

function browserOf({ headers }) {
  if (!headers?.['user-agent']) return '';
  const { browser, os } = Bowser.parse(headers['user-agent'].slice(0, 300));
  return [browser.name, os.name].filter(Boolean).join(', ');
}

export async function startSession(ctx, userId, deviceName) {
  const device = deviceName || browserOf(ctx.request);
  const session = { id: newId(), userId, device, generation: 0, expiresAt: addSeconds(ctx.now, IDLE_SECONDS) };
  await ctx.unscoped.insertInto('sessions').values(session).execute();
  return tokensFor(ctx, session);
}

async function endSession(ctx, id) {
  await ctx.unscoped.deleteFrom('sessions').where('id', '=', id).execute();
  ctx.disconnect(`session:${id}`);
}

// The previous token works until its successor is used, as the answer that held the successor may have been lost.
// Anything older is a copy in someone else's hands, and ends the session.
async function rotate(ctx, { id, generation }) {
  const session = await ctx.unscoped.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!session || session.expiresAt < ctx.now) return null;
  if (generation < session.generation - 1) return endSession(ctx, id);
  const renewed = { generation: generation + 1, expiresAt: addSeconds(ctx.now, IDLE_SECONDS) };
  await ctx.unscoped.updateTable('sessions').set(renewed).where('id', '=', id).execute();
  return tokensFor(ctx, { id, ...renewed });
}

export async function refreshSession(ctx, { refreshToken }) {
  const presented = readRefreshToken(ctx, refreshToken);
  const tokens = presented && (await ctx.transact((tx) => rotate(tx, presented)));
  if (!tokens) throw unauthorized();
  return tokens;
}

export async function signOut(ctx, { refreshToken }) {
  const presented = readRefreshToken(ctx, refreshToken);
  if (presented) await endSession(ctx, presented.id);
}

const ownSessions = (ctx) =>
  ctx.unscoped.selectFrom('sessions').selectAll().where('userId', 'in', userIdsOf(ctx.unscoped, ctx.user.accountId));

// An app in use refreshes every quarter of an hour, which is what moves the expiry.
export async function listDevices(ctx) {
  const sessions = await ownSessions(ctx).where('expiresAt', '>', ctx.now).orderBy('expiresAt', 'desc').execute();
  const items = sessions.map(({ id, device, expiresAt }) => ({
    id,
    name: device,
    lastUsedAt: addSeconds(expiresAt, -IDLE_SECONDS),
    isCurrent: id === ctx.sessionId,
  }));
  return { items, nextCursor: null };
}

export async function signOutDevice(ctx, { id }) {
  if (!(await ownSessions(ctx).where('id', '=', id).executeTakeFirst())) throw notFound();
  await endSession(ctx, id);
}
