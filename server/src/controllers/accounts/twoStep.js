import { APP_NAME } from '#domain/brand.js';
import { digestOfCode, newReadableCode } from '#server/config/readableCodes.js';
import { seal } from '#server/config/sealing.js';
import { countOf } from '#server/db/queries.js';
import { conflict, forbidden } from '#server/errors.js';
import { qrCodeOf } from '#server/formats/qrCode.js';
import { endOtherSessions, isActiveMember, ownAccount, usersOf } from './account.js';
import { confirmPassword } from './passwords.js';
import { spendCode } from './secondStep.js';

const RECOVERY_CODES = 10;

const changeAccount = (db, id, changes) => db.updateTable('accounts').set(changes).where('id', '=', id);
const dropRecoveryCodes = (db, accountId) =>
  db.deleteFrom('recoveryCodes').where('accountId', '=', accountId).execute();

export async function showTwoStep(ctx) {
  const { id, twoStepSince } = await ownAccount(ctx);
  const left = await countOf(ctx.unscoped.selectFrom('recoveryCodes').where('accountId', '=', id));
  return { enabled: Boolean(twoStepSince), recoveryCodesLeft: left };
}

// Nothing changes at sign-in until a first code shows that the app has the secret.
export async function setUpTwoStep(ctx, { password }) {
  const { id, email } = await confirmPassword(ctx, password);
  const { TOTP } = await import('otpauth');
  const totp = new TOTP({ issuer: APP_NAME, label: email });
  const [secret, uri] = [totp.secret.base32, totp.toString()];
  await ctx.transact(async (tx) => {
    const storing = changeAccount(tx.unscoped, id, { sealedCodeSecret: seal(tx, secret, id), lastCodeStep: 0 });
    const { numUpdatedRows } = await storing.where('twoStepSince', 'is', null).executeTakeFirst();
    if (!numUpdatedRows) throw conflict('accounts:twoStepIsOn');
  });
  return { secret, uri, qr: await qrCodeOf(uri) };
}

async function issueRecoveryCodes(ctx, accountId) {
  const recoveryCodes = Array.from({ length: RECOVERY_CODES }, newReadableCode);
  await dropRecoveryCodes(ctx.unscoped, accountId);
  const rows = recoveryCodes.map((code) => ({ accountId, codeDigest: digestOfCode(code) }));
  await ctx.unscoped.insertInto('recoveryCodes').values(rows).execute();
  return { recoveryCodes };
}

export async function turnOnTwoStep(ctx, { code }) {
  const account = await ownAccount(ctx);
  if (account.twoStepSince) throw conflict('accounts:twoStepIsOn');
  await spendCode(ctx, account, code);
  return ctx.transact(async (tx) => {
    await changeAccount(tx.unscoped, account.id, { twoStepSince: tx.now }).execute();
    await endOtherSessions(tx, account.id);
    tx.audit('turnOnTwoStep', 'user', tx.user, { label: tx.user.displayName });
    return issueRecoveryCodes(tx, account.id);
  });
}

async function confirmBothSteps(ctx, { password, code }) {
  const account = await confirmPassword(ctx, password);
  if (!account.twoStepSince) throw conflict('accounts:twoStepIsOff');
  await spendCode(ctx, account, code);
}

export async function renewRecoveryCodes(ctx, input) {
  await confirmBothSteps(ctx, input);
  return ctx.transact((tx) => issueRecoveryCodes(tx, tx.user.accountId));
}

export async function clearTwoStep(db, accountId) {
  await changeAccount(db, accountId, { sealedCodeSecret: null, twoStepSince: null }).execute();
  await dropRecoveryCodes(db, accountId);
}

// Allowed even where a workspace requires it, as that is how someone moves to a new phone. They must then set it up again.
export async function turnOffTwoStep(ctx, input) {
  await confirmBothSteps(ctx, input);
  await ctx.transact(async (tx) => {
    await clearTwoStep(tx.unscoped, tx.user.accountId);
    tx.audit('turnOffTwoStep', 'user', tx.user, { label: tx.user.displayName });
    const users = await usersOf(tx.unscoped, tx.user.accountId);
    for (const { id } of users.filter((it) => isActiveMember(it) && it.requiresTwoStep)) tx.disconnect(`user:${id}`);
  });
}

export async function requireTwoStep(ctx, { required }) {
  if (!ctx.role.isOwner) throw forbidden('accounts:twoStepOwnerOnly');
  if (required && !(await ownAccount(ctx)).twoStepSince) throw conflict('accounts:twoStepOwnFirst');
  const before = await ctx.db.find('workspaces', ctx.workspace.id);
  const workspace = await ctx.db.update('workspaces', before, { requiresTwoStep: required });
  ctx.audit('edit', 'workspace', workspace, { before });
  // Those who have it connect again.
  if (required) ctx.disconnect(`staff:${workspace.id}`);
  return workspace;
}
