import { digest } from '#server/config/secret.js';
import { containing } from '#server/db/queries.js';
import { alphabetical, descending, orBlank, tablePage } from '#server/db/sorting.js';
import { newApiKey } from '#server/pipeline/apiKeys.js';
import { demandHoldsAllOf } from './roles.js';

export const API_KEY_TABLE = {
  ids: ['apiKeys.id'],
  indexed: { createdAt: descending('apiKeys.id') },
  sorted: {
    name: alphabetical('apiKeys.name'),
    roleName: alphabetical('roles.name'),
    makerName: alphabetical('users.displayName'),
    lastUsedAt: orBlank('apiKeys.lastUsedAt'),
  },
};

export function listApiKeys(ctx, input) {
  const keys = ctx.db
    .selectFrom('apiKeys')
    .innerJoin('roles', 'roles.id', 'apiKeys.roleId')
    .innerJoin('users', 'users.id', 'apiKeys.makerId')
    .selectAll('apiKeys')
    .select(['roles.name as roleName', 'users.displayName as makerName']);
  return tablePage(ctx, containing(keys, input.q, ['apiKeys.name']), input, API_KEY_TABLE);
}

export async function createApiKey(ctx, { name, roleId }) {
  const role = await ctx.db.find('roles', roleId, 'roleId');
  demandHoldsAllOf(ctx, role);
  const key = newApiKey();
  const apiKey = await ctx.db.create('apiKeys', { name, roleId, makerId: ctx.user.id, keyDigest: digest(key) });
  ctx.audit('create', 'apiKey', apiKey, { changes: { roleId: [null, roleId] } });
  return { ...apiKey, key, roleName: role.name, makerName: ctx.user.displayName };
}

export async function revokeApiKey(ctx, { id }) {
  const apiKey = await ctx.db.find('apiKeys', id);
  if (apiKey.makerId !== ctx.user.id) demandHoldsAllOf(ctx, await ctx.db.find('roles', apiKey.roleId));
  await ctx.db.remove('apiKeys', id);
  ctx.audit('delete', 'apiKey', apiKey);
}

export const revokeApiKeysOf = (ctx, user) => ctx.db.deleteFrom('apiKeys').where('makerId', '=', user.id).execute();
