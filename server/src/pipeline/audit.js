import { isDeepStrictEqual } from 'node:util';
import { newId } from '../db/scope.js';

const UNTRACKED =
  /^(version|searchText|sortName|tagKeys|skuKey|parties|rank|updatedAt|resolvedAt|warnings)$|^base|secret|password|digest|token/i;

// { field: [before, after] } for each field that both rows have and that differs.
function changesBetween(before, after) {
  const changed = Object.keys(before).filter(
    (name) => name in after && !UNTRACKED.test(name) && !isDeepStrictEqual(before[name], after[name]),
  );
  return Object.fromEntries(changed.map((name) => [name, [before[name], after[name]]]));
}

const labelOf = (record) => record?.number ?? record?.name ?? record?.subject ?? record?.partyName ?? '';

// Amounts in another currency name it, so that they are read in it.
function withCurrency(ctx, changes, record) {
  const isForeign = record?.partyId && record.currency && record.currency !== ctx.workspace.currency;
  return changes && isForeign ? { currency: [record.currency, record.currency], ...changes } : changes;
}

export function writeAudit(ctx, entries) {
  const rows = entries.map(({ action, recordType, record, module, before, label, changes }) => ({
    id: newId(),
    at: ctx.now,
    userId: ctx.actor.userId,
    actor: ctx.actor.auditedAs,
    keyName: ctx.actor.apiKey?.name,
    module,
    action,
    recordType,
    recordId: record?.id ?? null,
    label: label ?? labelOf(record),
    changes: withCurrency(ctx, changes ?? (before ? changesBetween(before, record) : null), record),
  }));
  return ctx.db.insertMany('auditEntries', rows);
}
