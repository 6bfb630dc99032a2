import { addSeconds } from '#domain/dates.js';
import { isSameSecret, keyFor, sign } from '#server/config/secret.js';
import { newId } from '#server/db/scope.js';
import { unauthorized } from '#server/errors.js';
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
    user: describeCaller(ctx, await callerOf(ctx.unscoped, session.id)),
  };
}

export async function startSession(ctx, userId) {
  const session = { id: newId(), userId, generation: 0, expiresAt: addSeconds(ctx.now, IDLE_SECONDS) };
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
