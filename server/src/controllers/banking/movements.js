import { sql } from 'kysely';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { signedAmountOf } from '#domain/otherMoney.js';
import { mergedPage } from '#server/db/queries.js';
import { descending, tablePage } from '#server/db/sorting.js';
import { FIRST_LINE } from '../expenses/index.js';
import { namedTransfers } from './transfers.js';
import { SIGNED_AMOUNT } from './otherMoney.js';

// The bank saw a receipt as one sum, so its first entry stands for all of them. The same goes for its reversal.
const overReceipt = (value) => sql`case when payments."receiptId" is not null and entries."refundId" is null then (
  select ${value} from payments as parts join "ledgerEntries" as shares on shares."paymentId" = parts.id
  where parts."receiptId" = payments."receiptId" and shares."refundId" is null
    and shares."bankAccountId" || '' = entries."bankAccountId" and (shares."reversesId" is null) = (entries."reversesId" is null)
  ) end`;

// An expense with no supplier goes by what it was for.
const NAME = sql`coalesce(case when clients."isSundry" then ${FIRST_LINE} end, clients.name)`;

const cashEntries = (ctx, accountId) =>
  ctx.db
    .selectFrom('ledgerEntries as entries')
    .innerJoin('clients', 'clients.id', 'entries.partyId')
    .leftJoin('documents', 'documents.id', 'entries.documentId')
    .leftJoin('payments', 'payments.id', 'entries.paymentId')
    .selectAll('entries')
    .select(['documents.number', NAME.as('name'), 'payments.reference'])
    .select([overReceipt(sql`sum(shares.cash)`).as('whole'), overReceipt(sql`count(*)`).as('parts')])
    .where('entries.bankAccountId', '=', accountId)
    .where(sql`entries.id = coalesce(${overReceipt(sql`min(shares.id)`)}, entries.id)`);

// Who paid, and for what, is shown only to a role that may see the invoice.
function fromEntry(ctx, { id, kind, side, date, cash, whole, parts, reversesId, documentId, number, ...entry }) {
  const { name, paymentId, reference } = entry;
  return {
    ...{ id, kind, date, amount: (side === 'sales' ? 1 : -1) * (whole ?? cash), isReversal: Boolean(reversesId) },
    ...(ctx.can(AREA_OF_SIDE[side]) && { name, paymentId, reference, ...(!(parts > 1) && { documentId, number }) }),
  };
}

const fromTransfer = (accountId, { id, date, amount, fromAccountId, fromAccountName, toAccountName }) =>
  fromAccountId === accountId
    ? { id, date, kind: 'transferOut', amount: -amount, name: toAccountName }
    : { id, date, kind: 'transferIn', amount, name: fromAccountName };

const fromOtherMoney = (row) => ({ ...row, amount: signedAmountOf(row), name: row.note });

const ENTRY_AMOUNT = sql`(case when entries.side = 'sales' then 1 else -1 end) * coalesce(${overReceipt(sql`sum(shares.cash)`)}, entries.cash)`;

const tableOf = (name, amount) => ({
  ids: [`${name}.id`],
  indexed: { date: descending(`${name}.date`, `${name}.id`) },
  sorted: { amount },
});

export const MOVEMENT_TABLE = tableOf('entries', ENTRY_AMOUNT);

// Indexed lists, merged. They share a sort order, so one cursor serves them all.
export async function listMovements(ctx, { id, sort = 'date', direction = 'desc', ...paging }) {
  await ctx.db.find('bankAccounts', id);
  const input = { ...paging, sort, direction };
  async function pageOf(query, table, present) {
    const found = await tablePage(ctx, query, input, table);
    return { ...found, items: found.items.map(present) };
  }
  const transfers = (column, amount) =>
    pageOf(namedTransfers(ctx).where(column, '=', id), tableOf('bankTransfers', amount), (it) => fromTransfer(id, it));
  const other = ctx.db.selectFrom('otherMoney').selectAll().where('bankAccountId', '=', id);
  const pages = [
    await pageOf(cashEntries(ctx, id), MOVEMENT_TABLE, (it) => fromEntry(ctx, it)),
    await transfers('fromAccountId', sql`-amount`),
    await transfers('toAccountId', 'amount'),
    await pageOf(other, tableOf('otherMoney', SIGNED_AMOUNT), fromOtherMoney),
  ];
  return mergedPage(pages, input, sort);
}
