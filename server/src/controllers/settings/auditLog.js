import { ACCOUNTING_AREAS, AREAS, roleAllows } from '#domain/permissions.js';
import { instantsOf } from '#domain/zonedDays.js';
import { containing, filtered } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { describeEntries } from './auditWording.js';

// A module that is switched off keeps its history. An upload is logged before it belongs to any module.
const visibleAreas = ({ role }) => AREAS.filter((area) => roleAllows(role, area, 'view'));
const mayRead = (ctx, { module, recordType }) =>
  ctx.role.isOwner || (recordType !== 'upload' && roleAllows(ctx.role, module, 'view'));

// A search looks only at labels that the viewer would be shown.
function searched(ctx, query, q) {
  const found = containing(query, q, ['label']);
  if (!q || ctx.role.isOwner) return found;
  return found.where('module', 'in', visibleAreas(ctx)).where('recordType', '<>', 'upload');
}

// Not by the record's label, as the order would tell of those that are withheld.
export const AUDIT_TABLE = {
  ids: ['entries.id'],
  indexed: { at: descending('at', 'entries.id') },
  sorted: { userName: alphabetical('displayName') },
};

// Everyone who may read the log sees who did what kind of thing. Which record, and how, needs view on its module.
export async function listAuditEntries(ctx, { q, userId, module, from, to, ...paging }) {
  const { since, until } = instantsOf(ctx.workspace.timeZone, { from, to });
  const entries = filtered(ctx.db.selectFrom('auditEntries as entries'), { userId })
    .leftJoin('users', 'users.id', 'entries.userId')
    .selectAll('entries')
    .select('displayName as userName')
    .$if(Boolean(module), (it) => it.where('module', 'in', module === 'accounting' ? ACCOUNTING_AREAS : [module]))
    .$if(Boolean(since), (it) => it.where('at', '>=', since))
    .$if(Boolean(until), (it) => it.where('at', '<', until));
  const found = await tablePage(ctx, searched(ctx, entries, q), paging, AUDIT_TABLE);
  for (const entry of found.items) {
    entry.withheld = !mayRead(ctx, entry);
    if (entry.withheld) Object.assign(entry, { label: '', changes: null });
  }
  return { ...found, items: await describeEntries(ctx, found.items) };
}
