import { addSeconds } from '#domain/dates.js';
import { permissionGrid, roleAllows } from '#domain/permissions.js';
import { digest, randomToken } from '../config/secret.js';
import { readKeyHolder } from '../db/callers.js';
import { unauthorized } from '../errors.js';
import { keyActor } from './actors.js';

const PREFIX = 'bsk_';
const NOTE_USE_EVERY_SECONDS = 60;

export const newApiKey = () => PREFIX + randomToken(32);
export const isApiKey = (token) => typeof token === 'string' && token.startsWith(PREFIX);

// What both roles allow. A key is never an owner, and chat is its maker's private talk.
const commonRole = (granted, makers) => ({
  ...granted,
  isOwner: false,
  permissions: permissionGrid(
    (area, action) => area !== 'chat' && roleAllows(granted, area, action) && roleAllows(makers, area, action),
  ),
});

async function noteUse({ database, clock }, { id, lastUsedAt }, workspace) {
  const now = clock().toISOString();
  if (lastUsedAt > addSeconds(now, -NOTE_USE_EVERY_SECONDS)) return;
  await database.transaction(workspace.id, (db) =>
    db.updateTable('apiKeys').set({ lastUsedAt: now }).where('id', '=', id).execute(),
  );
}

// `user` is the key's maker, so that the records which a script makes have someone behind them.
export async function keyCallerOf(services, token) {
  const holder = await readKeyHolder(services.database.reader, digest(token));
  if (holder?.user.status !== 'active') throw unauthorized('errors:badApiKey');
  const { apiKey, user, workspace } = holder;
  await noteUse(services, apiKey, workspace);
  const role = commonRole(holder.granted, holder.role);
  return { actor: keyActor({ apiKey, user, role }), user, role, workspace };
}
