import { createHmac } from 'node:crypto';
import { memoize } from '#domain/memoize.js';
import { keyFor } from '../config/secret.js';

// Every answer depends on these, through ctx.user, ctx.role and ctx.workspace.
const CALLER_TABLES = ['users', 'workspaces', 'roles'];

// A mark stands for one table of one workspace. Its meaning can be learnt only from an answer that depends on it, so
// telling all staff which marks a write touched tells nobody about an area that they may not view.
const markerOf = memoize((secret, workspaceId) => {
  const key = keyFor(secret, 'table marks');
  return memoize((table) =>
    createHmac('sha256', key).update(`${workspaceId} ${table}`).digest('base64url').slice(0, 8),
  );
});

// Calls of one kind reach the same tables every time.
const sortedMarks = memoize((secret, workspaceId, ...tables) => {
  const markOf = markerOf(secret, workspaceId);
  return Object.freeze([...new Set(tables)].map((table) => markOf(table)).sort());
});

export const marksOf = (config, workspace, tables) => sortedMarks(config.secret, workspace.id, ...tables);

// The header that tells the app what a read depends on, or what a write touched. Where that is not known, as for a
// repeated write that answers from memory, there is none, and the app assumes everything.
export function freshnessHeaders({ services, declaration, caller, tables, readsUnseen }) {
  const isRead = declaration.method === 'GET';
  const reached = isRead ? tables.read : tables.written;
  if (!caller.user || !caller.workspace || reached.size === 0 || readsUnseen) return {};
  const marks = marksOf(services.config, caller.workspace, isRead ? [...reached, ...CALLER_TABLES] : reached);
  return { [isRead ? 'Depends-On' : 'Touched']: marks.join(' ') };
}
