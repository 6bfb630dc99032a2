import { AREA_OF_SIDE } from '#domain/documents.js';
import { mergedPage, page } from '#server/db/queries.js';
import { namedTransfers } from './transfers.js';

// Who paid, and for what, is shown only to a role that may see the invoice.
const fromEntry = (ctx, { id, kind, side, date, cash, reversesId, documentId, number, name }) => ({
  ...{ id, kind, date, amount: side === 'sales' ? cash : -cash, isReversal: Boolean(reversesId) },
  ...(ctx.can(AREA_OF_SIDE[side]) && { documentId, number, name }),
});

const fromTransfer = (accountId, { id, date, amount, fromAccountId, fromAccountName, toAccountName }) =>
  fromAccountId === accountId
    ? { id, date, kind: 'transferOut', amount: -amount, name: toAccountName }
    : { id, date, kind: 'transferIn', amount, name: fromAccountName };

// Three indexed lists, merged. They share a sort order, so one cursor serves all three.
export async function listMovements(ctx, { id, limit, cursor }) {
  await ctx.db.find('bankAccounts', id);
  const pageOf = (query, table) => page(query, { limit, cursor }, [`${table}.date`, `${table}.id`], 'desc');
  const entries = ctx.db
    .selectFrom('ledgerEntries')
    .innerJoin('clients', 'clients.id', 'ledgerEntries.partyId')
    .leftJoin('documents', 'documents.id', 'ledgerEntries.documentId')
    .selectAll('ledgerEntries')
    .select(['documents.number', 'clients.name'])
    .where('bankAccountId', '=', id);
  const cash = await pageOf(entries, 'ledgerEntries');
  const out = await pageOf(namedTransfers(ctx).where('fromAccountId', '=', id), 'bankTransfers');
  const into = await pageOf(namedTransfers(ctx).where('toAccountId', '=', id), 'bankTransfers');

  const { items, nextCursor } = mergedPage([cash, out, into], { limit });
  return { items: items.map((it) => (it.fromAccountId ? fromTransfer(id, it) : fromEntry(ctx, it))), nextCursor };
}
