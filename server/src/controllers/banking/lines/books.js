import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { BUILT_IN_CATEGORIES } from '#domain/expenses.js';
import { allInPages } from '#server/db/inPages.js';
import { inTurns, mapInTurns } from '#server/formats/slices.js';
import { DAYS, nameIndex, withShapes } from '#server/matching/index.js';
import { IS_UNPAID } from '../../invoicing/index.js';
import { movementsOf } from './recorded.js';

const REMEMBERED_LINES = 5000;
const SETTLED_DAYS = 400;
const INVOICE_TYPES = Object.values(INVOICE_TYPE_OF_SIDE);

export const waitingLines = (ctx) => ctx.db.selectFrom('bankLines').where(sql`not explained`);

// The numbers under which the firm's accounts appeared in earlier statements.
export const knownNumbers = (ctx) =>
  ctx.db
    .selectFrom('bankStatements')
    .select(['bankAccountId', 'accountNumber'])
    .distinct()
    .where('accountNumber', '<>', '')
    .execute();

// A bill is usually paid under the supplier's own number.
const asInvoice = ({ id, type, number, supplierNumber, partyId, issueDate, baseBalance }, otherCurrency) =>
  withShapes({
    id,
    partyId,
    issueDate,
    otherCurrency,
    balance: baseBalance,
    side: type === 'salesInvoice' ? 'sales' : 'purchases',
    numbers: [number, supplierNumber],
  });

const among = (query, column, ids) => (ids ? query.where(column, 'in', ids) : query);

// The last explained lines, oldest first.
export async function habitsOf(ctx, lineIds) {
  const lines = await among(ctx.db.selectFrom('bankLines'), 'id', lineIds)
    .select(['id', 'amount', 'payerKey', 'counterpartyAccount', 'partyId', 'explanation', 'bankAccountId'])
    .where(sql`explained`)
    .orderBy('explainedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(REMEMBERED_LINES)
    .execute();
  return lines.reverse().map(({ explanation: { repeatable }, ...line }) => ({
    ...line,
    repeatable: repeatable && { ...repeatable, partyId: line.partyId ?? undefined },
  }));
}

// A habit that names a tax, category, supplier or account which has since gone could not be booked.
export async function stillRepeatable(ctx, habits, accounts) {
  if (!habits.some(({ repeatable }) => repeatable)) return habits;
  const idsIn = async (query) => (await query.select('id').execute()).map(({ id }) => id);
  const archived = new Set(await idsIn(ctx.db.selectFrom('clients').where('archived', '=', true)));
  const usable = new Set([
    ...BUILT_IN_CATEGORIES,
    ...accounts.map(({ id }) => id),
    ...(await idsIn(ctx.db.selectFrom('taxRates'))),
    ...(await idsIn(ctx.db.selectFrom('expenseCategories').where('archived', '=', false))),
  ]);
  const canRepeat = ({ accountId, categoryId, taxIds, partyId }) =>
    !archived.has(partyId) && [accountId, categoryId, ...(taxIds ?? [])].every((id) => !id || usable.has(id));
  return habits.filter(({ repeatable }) => !repeatable || canRepeat(repeatable));
}

// Who may be behind a line.
export async function payersOf(ctx) {
  const query = ctx.db
    .selectFrom('clients')
    .select(['id', 'name', 'company', 'contacts', 'kind', 'currency'])
    .where('isSundry', '=', false);
  const clients = await allInPages(query, ['id']);
  const parties = clients.map(({ id, name, company, contacts }) => ({
    id,
    names: [name, company, ...contacts.map((it) => it.name)],
  }));
  // Credit from a bank line is in the workspace's currency, and pays no invoice in another.
  const base = ctx.workspace.currency;
  const prepayers = clients.filter(({ kind, currency }) => kind !== 'supplier' && (currency ?? base) === base);
  return { names: await nameIndex(parties), prepayerIds: new Set(prepayers.map(({ id }) => id)) };
}

export async function settledInvoices(ctx, partyIds, { first }) {
  const found = [];
  for await (const slice of inTurns(partyIds)) {
    const closed = ctx.db
      .selectFrom('documents')
      .select(['partyId', 'type', 'number', 'supplierNumber'])
      .where('partyId', 'in', slice)
      .where('issueDate', '>=', addDays(first, -SETTLED_DAYS))
      .where(sql`not unpaid`)
      .where(sql`status || '' in ('paid', 'void')`);
    found.push(
      ...(await closed.execute()).filter(({ type }) => INVOICE_TYPES.includes(type)).map((it) => asInvoice(it)),
    );
  }
  return found;
}

export async function otherAccounts(ctx, accountId) {
  const active = ctx.db.selectFrom('bankAccounts').select(['id', 'name']).where('archived', '=', false);
  const accounts = await active.where('id', '<>', accountId).execute();
  if (accounts.length === 0) return [];
  const numbers = await knownNumbers(ctx);
  const lines = await waitingLines(ctx)
    .select(['bankAccountId', 'date', 'amount'])
    .where('bankAccountId', '<>', accountId)
    .execute();
  return accounts.map(({ id, name }) => ({
    ...{ id, name, lines: lines.filter((it) => it.bankAccountId === id) },
    numbers: numbers.filter((it) => it.bankAccountId === id).map((it) => it.accountNumber),
  }));
}

// All of them, or those of some parties. Only invoices and bills are ever unpaid.
export async function openInvoices(ctx, partyIds) {
  if (partyIds?.length === 0) return [];
  const open = among(ctx.db.selectFrom('documents'), 'partyId', partyIds)
    .select(['id', 'type', 'number', 'supplierNumber', 'partyId', 'issueDate', 'dueDate', 'currency', 'baseBalance'])
    .where(IS_UNPAID);
  const rows = await (partyIds ? open.execute() : allInPages(open, ['dueDate', 'id']));
  return mapInTurns(rows, (it) => asInvoice(it, it.currency !== ctx.workspace.currency && it.currency));
}

// What lines from the `first` day to the `last` may show or take back.
export async function movementsAround(ctx, accountId, { first, last }, partyIds) {
  const days = { from: addDays(first, -DAYS.returned), to: addDays(last, DAYS.most) };
  return mapInTurns(await movementsOf(ctx, accountId, days, { partyIds }), withShapes);
}
