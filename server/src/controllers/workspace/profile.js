import { LIMITS } from '#domain/limits.js';
import { MODULES, permissionGrid } from '#domain/permissions.js';
import { newId } from '#server/db/scope.js';
import { isUsableLogo } from '#server/pdf/index.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { announceCountry, withCountrySettings } from './country.js';
import { checkLockDate } from './lockDate.js';
import { tellOwnersOfBankDetails } from './tellOwners.js';
import { attachUpload, uploadIdOf } from './uploads.js';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export async function foundWorkspace(ctx, input) {
  const paperSize = LETTER_PAPER_CURRENCIES.includes(input.currency) ? 'Letter' : 'A4';
  const workspace = await ctx.unscoped
    .insertInto('workspaces')
    .values({
      id: newId(),
      createdAt: ctx.now,
      enabledModules: MODULES,
      email: ctx.user.email,
      paperSize,
      ...withCountrySettings(input),
    })
    .returningAll()
    .executeTakeFirst();
  ctx.enter(workspace);
  const permissions = permissionGrid(() => true);
  const ownerRole = await ctx.db.create('roles', { name: ctx.t('accounts:ownerRole'), isOwner: true, permissions });
  ctx.audit('create', 'workspace', workspace);
  await announceCountry(ctx, workspace);
  return { workspace, ownerRole };
}

export const workspaceById = (ctx, id) =>
  ctx.unscoped.selectFrom('workspaces').selectAll().where('id', '=', id).executeTakeFirst();

export const enterWorkspace = async (ctx, id) => ctx.enter(await workspaceById(ctx, id));

export const showWorkspace = (ctx) => ctx.workspace;

async function checkLogo(ctx, logoUrl) {
  const upload = await ctx.db.find('uploads', uploadIdOf(logoUrl), 'logoUrl');
  if (upload.userId !== ctx.user.id) throw notFound('logoUrl');
  if (await isUsableLogo(ctx, logoUrl)) return;
  const params = { megabytes: LIMITS.logoBytes / 2 ** 20, megapixels: LIMITS.logoPixels / 1e6 };
  throw invalid({ logoUrl: { key: 'mail:badLogo', params } });
}

// A new logo is read on a worker thread, so the transaction opens afterwards.
export async function updateWorkspace(ctx, changes) {
  if (changes.logoUrl && changes.logoUrl !== ctx.workspace.logoUrl) await checkLogo(ctx, changes.logoUrl);
  return ctx.conclude((tx) => saveWorkspace(tx, changes));
}

// An e-invoice rounds each tax once.
function roundingFor({ eInvoicing, taxRounding }, before) {
  if (!(eInvoicing ?? before.eInvoicing)) return {};
  if (taxRounding === 'line') throw conflict('eInvoices:needsTotalRounding', {}, 'taxRounding');
  return { taxRounding: 'total' };
}

export async function saveWorkspace(ctx, changes) {
  const before = await ctx.db.find('workspaces', ctx.workspace.id);
  checkLockDate(ctx, before, changes);
  if (before.currencyFixed && changes.currency && changes.currency !== before.currency) {
    throw conflict('accounts:currencyFixed', {}, 'currency');
  }
  if (changes.logoUrl && changes.logoUrl !== before.logoUrl) {
    await attachUpload(ctx, changes.logoUrl, { area: 'settings', field: 'logoUrl' });
  }
  const enabledModules = MODULES.filter((module) => (changes.enabledModules ?? before.enabledModules).includes(module));
  const workspace = await ctx.db.update('workspaces', before, {
    ...withCountrySettings(changes, before),
    ...roundingFor(changes, before),
    enabledModules,
  });
  ctx.audit('edit', 'workspace', workspace, { before });
  await tellOwnersOfBankDetails(ctx, before, workspace);
  await announceCountry(ctx, workspace, before);
  return workspace;
}

// From here on no invitation, link, webhook or job reaches it. The purgeWorkspaces job deletes its rows and files.
export async function closeWorkspace(ctx) {
  await ctx.db.updateTable('workspaces').set({ closedAt: ctx.now }).execute();
  await ctx.db.deleteFrom('invites').execute();
  ctx.wake('purgeWorkspaces');
}
