import { sql } from 'kysely';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { signedAmountOf } from '#domain/otherMoney.js';
import { CONNECTABLE_PROVIDERS } from '#domain/schemas/payments.js';
import { between } from '#server/db/queries.js';
import { groupedBy } from '#server/matching/lists.js';

const METHOD = sql`coalesce(refunds.method, payments.method)`;
const REFUNDS = sql`(select count(*) from refunds as back
  where back."paymentId" = entries."paymentId" and back.status in ('pending', 'succeeded'))`;

export const signedCash = ({ side, cash }) => (side === 'sales' ? cash : -cash);

const withLine = (query, table, accountId) =>
  query
    .leftJoin('bankLineParts as parts', (join) =>
      join
        .onRef('parts.workspaceId', '=', `${table}.workspaceId`)
        .onRef('parts.recordId', '=', `${table}.id`)
        .on('parts.bankAccountId', '=', accountId),
    )
    .select('parts.lineId');

// Cash that still stands: in this account, in none, or with a provider that pays it out.
function cashEntries(ctx, accountId, { from, to }, { partyIds, withoutLine }) {
  const entries = ctx.db
    .selectFrom('ledgerEntries as entries')
    .leftJoin('payments', 'payments.id', 'entries.paymentId')
    .leftJoin('refunds', 'refunds.id', 'entries.refundId')
    .leftJoin('documents', 'documents.id', 'entries.documentId')
    .select(
      ['id', 'date', 'side', 'cash', 'partyId', 'documentId', 'paymentId', 'refundId', 'bankAccountId'].map(
        (it) => `entries.${it}`,
      ),
    )
    .select(['payments.receiptId', 'payments.reference', 'payments.providerRef', METHOD.as('method')])
    .select(['documents.number', 'documents.supplierNumber', 'documents.isExpense', 'documents.categoryId'])
    .select(['entries.currency', REFUNDS.as('refunds')])
    .$if(Boolean(partyIds), (it) => it.where('entries.partyId', 'in', partyIds))
    .where('entries.cash', '<>', 0)
    .where('entries.reversesId', 'is', null)
    .where(sql`not exists (select 1 from "ledgerEntries" as undone where undone."reversesId" = entries.id)`)
    .where((eb) =>
      eb('entries.bankAccountId', '=', accountId)
        .or('entries.bankAccountId', 'is', null)
        .or(METHOD, 'in', CONNECTABLE_PROVIDERS),
    );
  return withLine(between(entries, 'entries.date', from, to), 'entries', accountId)
    .$if(Boolean(withoutLine), (it) => it.where('parts.lineId', 'is', null))
    .orderBy('entries.id')
    .execute();
}

// Who pays this out later, less a fee: an online provider, or the firm behind a card terminal.
function providerOf({ method, side, bankAccountId, refundId }, accountId) {
  const isHere = bankAccountId ? bankAccountId === accountId : !refundId;
  const isTakings = method === 'card' && side === 'sales' && isHere;
  return isTakings || CONNECTABLE_PROVIDERS.includes(method) ? method : undefined;
}

// The bank saw one sum where the ledger has an entry for each invoice.
const sumKeyOf = (it) =>
  [it.refundId ?? it.receiptId ?? it.paymentId ?? it.id, it.date, it.cash > 0, it.bankAccountId].join();

function fromEntries(ctx, entries, accountId) {
  const [{ id, date, side, partyId, method, bankAccountId, refundId, providerRef, isExpense, categoryId }] = entries;
  const distinct = (...names) => [...new Set(entries.flatMap((it) => names.map((name) => it[name])).filter(Boolean))];
  const parts = entries.map((it) => ({ recordId: it.id, amount: signedCash(it), paymentId: it.paymentId }));
  // Spelled out, as V8 is several times slower over objects that were made by spreading.
  return {
    id,
    date,
    method,
    categoryId,
    bankAccountId,
    parts,
    amount: sumOf(parts, 'amount'),
    area: AREA_OF_SIDE[side],
    type: refundId ? 'refund' : 'payment',
    partyId: isExpense ? undefined : partyId,
    bookedFor: partyId,
    documentIds: distinct('documentId'),
    numbers: distinct('number', 'supplierNumber', 'reference'),
    isLinked: entries.some(({ lineId }) => lineId),
    lineIds: distinct('lineId'),
    isForeign: entries[0].currency !== ctx.workspace.currency,
    isInAccount: bankAccountId === accountId,
    // A refund that names no account cannot be filed under one afterwards.
    isElsewhere: bankAccountId ? bankAccountId !== accountId : Boolean(refundId && !providerRef),
    mayReturn: !refundId && !providerRef && bankAccountId === accountId && !entries.some((it) => it.refunds > 0),
    provider: providerOf(entries[0], accountId),
  };
}

const fromRow = ({ id, date, lineId }, amount, details) => ({
  ...{ id, date, amount, parts: [{ recordId: id, amount }], area: 'banking', documentIds: [] },
  ...{ isLinked: Boolean(lineId), isInAccount: true, ...details },
});

// What the books hold for an account between two days, each as the one sum that its bank would show.
// `only` may narrow the cash to that of some `partyIds`, or to what is still `withoutLine`.
export async function movementsOf(ctx, accountId, days, only = {}) {
  const rowsOf = (table, ...columns) =>
    withLine(between(ctx.db.selectFrom(table), 'date', days.from, days.to), table, accountId)
      .selectAll(table)
      .where((eb) => eb.or(columns.map((column) => eb(`${table}.${column}`, '=', accountId))))
      .execute();
  const entries = groupedBy(only.partyIds?.length === 0 ? [] : await cashEntries(ctx, accountId, days, only), sumKeyOf);
  const transfers = await rowsOf('bankTransfers', 'fromAccountId', 'toAccountId');
  return [
    ...[...entries.values()].map((own) => fromEntries(ctx, own, accountId)),
    ...transfers.map((it) =>
      it.toAccountId === accountId
        ? fromRow(it, it.amount, { type: 'transferIn', accountId: it.fromAccountId })
        : fromRow(it, -it.amount, { type: 'transferOut', accountId: it.toAccountId }),
    ),
    ...(await rowsOf('otherMoney', 'bankAccountId')).map((it) => fromRow(it, signedAmountOf(it), { type: it.kind })),
  ];
}

// Those of them that have these ids, in that order. One that no longer stands is undefined.
export async function movementsWithIds(ctx, accountId, ids) {
  const days = [];
  for (const table of ['ledgerEntries', 'bankTransfers', 'otherMoney']) {
    const rows = await ctx.db.selectFrom(table).select('date').where('id', 'in', ids).execute();
    days.push(...rows.map(({ date }) => date));
  }
  days.sort();
  const movements = days.length ? await movementsOf(ctx, accountId, { from: days[0], to: days.at(-1) }) : [];
  return ids.map((id) => movements.find((it) => it.id === id));
}
