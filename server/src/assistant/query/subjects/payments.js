import { sql } from 'kysely';
import { formatDate } from '#domain/dates.js';
import { daily } from './figures.js';
import { listWith, plainList } from './lists.js';
import { clientRefs, day, details, lookUp, money, state, statesOf } from './parts.js';

const METHODS = ['stripe', 'paypal', 'bankDebit', 'cash', 'bank', 'cheque', 'card'];
// A card is taken at the counter, or through Stripe.
const isBy = (method, name) => (name === 'card' ? sql`${method} in ('card', 'stripe')` : sql`${method} = ${name}`);
const REFUND_KINDS = sql`kind in ('refund', 'creditRefund', 'refundFailed')`;

const methodsOf = (method) => ({
  states: Object.fromEntries(METHODS.map((name) => [name, state(isBy(method, name), { family: 'method' })])),
  groups: { method: { column: method, label: (ctx, name) => ctx.t(`terms:method.${name}`) } },
});

// Money opens the invoice that it belongs to.
const rowOf = (table, column, term) => ({
  columns: [
    ...['documentId', 'partyId', 'date', column],
    lookUp('clients', 'name', `${table}.partyId`).as('partyName'),
    lookUp('documents', 'number', `${table}.documentId`).as('number'),
  ],
  present: (ctx, row) => ({
    ...(row.documentId && { type: 'document', id: row.documentId }),
    party: { id: row.partyId, name: row.partyName },
    label: details(row.number, row.partyName),
    detail: details(formatDate(row.date, ctx.language), ctx.t(`terms:${term}.${row[column]}`)),
  }),
});

const MONEY_REFS = { ...clientRefs('partyId'), account: 'bankAccountId' };

// Money that went out is of its bill's category.
const withCosts = (subject) => ({
  ...subject,
  refs: {
    ...MONEY_REFS,
    costs: (ctx, id) =>
      sql`"documentId" in ${ctx.db.selectFrom('documents').select('id').where('categoryId', '=', id)}`,
  },
});

function paymentsOf(side, area, figure) {
  const methods = methodsOf(sql`method`);
  return {
    areas: [area],
    figure,
    from: (ctx) => ctx.db.selectFrom('payments').where('side', '=', side).where('reversedAt', 'is', null),
    usual: sql`status = 'succeeded'`,
    measures: { amount: money('baseAmount') },
    dates: { paid: day('date') },
    ...methods,
    states: { ...methods.states, ...statesOf('status', ['pending', 'failed'], { alone: true }) },
    means: { declined: 'failed' },
    refs: MONEY_REFS,
    row: rowOf('payments', 'method', 'method'),
    seeAll: (plan) => plainList('/payments', plan, { side }),
  };
}

const cashOf = (where, cash = 'cash') => ({
  isFigure: true,
  from: (ctx) => ctx.db.selectFrom('ledgerEntries').where(where).where('cash', '<>', 0),
  measures: { amount: money(cash) },
  dates: { paid: day('date') },
  ...methodsOf(lookUp('payments', 'method', 'ledgerEntries.paymentId')),
  refs: MONEY_REFS,
  row: null,
});

export const PAYMENT_SUBJECTS = {
  collected: {
    ...cashOf(sql`side = 'sales'`),
    withoutReturns: sql`cash > 0`,
    areas: ['invoices'],
    note: 'lessRefunds',
    records: 'payments',
    stored: [daily('amount', 'collected', 'paid')],
    seeAll: (plan) => plan.refs.length === 0 && plainList('/reports/collections', plan),
  },
  paidOut: withCosts({
    ...cashOf(sql`side = 'purchases'`),
    areas: ['purchases'],
    note: 'lessRefunds',
    records: 'paymentsOut',
  }),
  cashFlow: {
    ...cashOf(sql`1 = 1`, sql`(case when side = 'sales' then cash else -cash end)`),
    areas: ['invoices', 'purchases'],
    note: 'collectedLessPaidOut',
  },
  payments: paymentsOf('sales', 'invoices', 'collected'),
  paymentsOut: withCosts(paymentsOf('purchases', 'purchases', 'paidOut')),
  refunds: {
    ...cashOf(sql`side = 'sales' and ${REFUND_KINDS}`, sql`(-cash)`),
    isFigure: false,
    areas: ['invoices'],
    row: rowOf('ledgerEntries', 'kind', 'ledger'),
  },
  writeOffs: {
    isFigure: true,
    areas: ['invoices'],
    from: (ctx) => ctx.db.selectFrom('ledgerEntries').where('side', '=', 'sales').where('kind', '=', 'writeOff'),
    measures: { amount: money('baseSettled') },
    dates: { dated: day('date') },
    refs: clientRefs('partyId'),
    row: rowOf('ledgerEntries', 'kind', 'ledger'),
  },
  accounts: {
    areas: ['banking'],
    from: (ctx) => ctx.db.selectFrom('bankAccounts'),
    usual: sql`not archived`,
    measures: { amount: money('balance') },
    states: { archived: state(sql`archived`, { alone: true }) },
    refs: { account: 'id' },
    lists: 'account',
    order: { by: 'amount', direction: 'desc' },
    row: {
      columns: ['id', 'name'],
      present: (_ctx, { id, name }) => ({ type: 'bankAccount', id, label: name }),
    },
  },
  transfers: {
    areas: ['banking'],
    from: (ctx) => ctx.db.selectFrom('bankTransfers'),
    measures: { amount: money('amount') },
    dates: { dated: day('date') },
    seeAll: listWith('/bank-transfers', { all: {} }),
    row: {
      columns: [
        ...['date', 'fromAccountId'],
        lookUp('bankAccounts', 'name', 'bankTransfers.fromAccountId').as('source'),
        lookUp('bankAccounts', 'name', 'bankTransfers.toAccountId').as('target'),
      ],
      present: (ctx, row) => ({
        type: 'bankAccount',
        id: row.fromAccountId,
        label: `${row.source} → ${row.target}`,
        detail: formatDate(row.date, ctx.language),
      }),
    },
  },
};
