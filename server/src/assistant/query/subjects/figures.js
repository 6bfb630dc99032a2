import { sql } from 'kysely';
import { endOfMonth, startOfMonth } from '#domain/dates.js';
import { between } from '#server/db/queries.js';
import {
  BOOKED_AMOUNT,
  BOOKED_TAX,
  CATEGORY,
  dailyTotalsBetween,
  IS_BOOKED,
  IS_REVENUE,
  linesWithDocuments,
  QTY_SCALE,
  signed,
} from '#server/controllers/books/index.js';
import { categoryNamer } from '#server/controllers/expenses/index.js';
import { itemSalesBetween, readReport } from '#server/controllers/reports/index.js';
import { BY_COLLEAGUE, DOCUMENT_ROW } from './documents.js';
import { plainList } from './lists.js';
import { clientRefs, day, eitherMoney, IN_CURRENCIES, lookUp, mentions, money, quantity } from './parts.js';

// The figures of the reports. Each reads the reports' stored totals where those can answer, and else their rows.
const IS_EXPENSE = sql`type in ('purchaseInvoice', 'purchaseReturn') and ${IS_BOOKED}`;

const IS_INVOICE = sql`type || '' in ('salesInvoice', 'purchaseInvoice')`;

export const daily = (measure, value, date = 'issued') => ({
  from: (ctx) => dailyTotalsBetween(ctx),
  measures: { [measure]: money(value) },
  dates: { [date]: day('date') },
});

const dailyTax = (sides, sign = sql`1`) => ({
  from: (ctx) => ctx.db.selectFrom('dailyTaxTotals').where('side', 'in', sides),
  measures: { tax: money(sql`${sign} * tax`), total: money(sql`${sign} * (net + tax + expensed)`) },
  dates: { issued: day('date') },
});

const DOCUMENT_REFS = { ...clientRefs('partyId'), ...IN_CURRENCIES.refs, ...BY_COLLEAGUE.refs };

const booked = (sign, base, own) => eitherMoney(...[base, own].map((amount) => signed(sql`${sign} * (${amount})`)));

const netOf = (where, sign = sql`1`) => ({
  isFigure: true,
  from: (ctx) => ctx.db.selectFrom('documents').where(where),
  measures: {
    net: booked(sign, sql`"baseSubtotal" + "baseTaxExpense"`, sql`subtotal + "taxExpense"`),
    total: booked(sign, sql`"baseTotal"`, sql`total`),
    tax: booked(sign, sql`"baseTaxTotal" - "baseTaxExpense"`, sql`"taxTotal" - "taxExpense"`),
  },
  dates: { issued: day('issueDate') },
  states: { ...IN_CURRENCIES.states, ...BY_COLLEAGUE.states },
  groups: IN_CURRENCIES.groups,
  refs: DOCUMENT_REFS,
  withoutReturns: IS_INVOICE,
  row: DOCUMENT_ROW,
});

const revenueOfClients = {
  from: (ctx) => ctx.db.selectFrom('clients').where('revenue', '<>', 0),
  measures: { net: money('revenue') },
  refs: { client: 'id' },
};

// Hiding the date from SQLite makes it read the reports' index of revenue, instead of every client's invoices.
const revenueOfClientsBetween = {
  from: (ctx, { periods: [{ from, to }] }) =>
    between(ctx.db.selectFrom('documents').where(IS_REVENUE), sql`"issueDate" || ''`, from, to),
  measures: { net: money(signed(sql`"baseSubtotal"`)) },
  refs: { client: 'partyId' },
  readsPeriod: true,
  fits: ({ periods, groupBy, refs }) => periods.length === 1 && groupBy === 'client' && refs.length === 0,
};

const ITEM_KINDS = Object.fromEntries(
  ['product', 'service'].map((kind) => {
    const where = (ctx) => sql`"itemId" in ${ctx.db.selectFrom('items').select('id').where('kind', '=', kind)}`;
    return [kind, { where, family: 'kind' }];
  }),
);

const BY_KIND = {
  kind: { column: lookUp('items', 'kind', 'itemId'), label: (ctx, kind) => ctx.t(`assistant:kind.${kind}`) },
};

const itemSales = {
  states: ITEM_KINDS,
  groups: BY_KIND,
  from: (ctx, { periods: [period] }) => ctx.db.selectFromQuery(itemSalesBetween(ctx, period?.from, period?.to), 'sold'),
  measures: { net: money('amount'), qty: quantity(sql`qty / ${sql.lit(QTY_SCALE)}.0`) },
  readsPeriod: true,
  refs: { item: sql`nullif("itemId", '')` },
};

const isWholeMonths = ({ from, to }) => (!from || from === startOfMonth(from)) && (!to || to === endOfMonth(to));

const itemSalesByMonth = {
  ...itemSales,
  from: (ctx) => {
    const stored = ctx.db.selectFrom('monthlyItemSales').select(['itemId', 'qty', 'amount']);
    return ctx.db.selectFromQuery(stored.select(sql`month || '-01'`.as('date')), 'sold');
  },
  dates: { issued: day('date') },
  readsPeriod: false,
  fits: ({ periods, groupBy }) => periods.every(isWholeMonths) && groupBy !== 'day' && groupBy !== 'week',
};

export const linesOf = (where) => ({
  isFigure: true,
  from: (ctx) => linesWithDocuments(ctx).where(where),
  measures: {
    net: money(signed(BOOKED_AMOUNT)),
    qty: quantity(signed(sql`qty`)),
    total: money(signed(sql`(${BOOKED_AMOUNT} + ${BOOKED_TAX})`)),
    tax: money(signed(BOOKED_TAX)),
  },
  dates: { issued: day('issueDate') },
  states: ITEM_KINDS,
  groups: BY_KIND,
  refs: {
    ...clientRefs('partyId'),
    ...BY_COLLEAGUE.refs,
    item: 'itemId',
    wording: (_ctx, text) => mentions('description', text),
  },
  // A line with no item is known by its wording.
  groupKeys: { item: sql`coalesce("itemId", nullif(substr(description, 1, 80), ''))` },
  withoutReturns: IS_INVOICE,
  row: DOCUMENT_ROW,
});

const SALES_LESS_PURCHASES = sql`(case when type in ('salesInvoice', 'salesReturn') then 1 else -1 end)`;

export const FIGURE_SUBJECTS = {
  revenue: {
    ...netOf(IS_REVENUE),
    areas: ['invoices'],
    note: 'lessCreditNotes',
    records: 'invoices',
    lines: 'sold',
    stored: [daily('net', 'revenue'), revenueOfClients, revenueOfClientsBetween, dailyTax(['sales'])],
    seeAll: (plan) => plainList('/reports/documents', plan, { booked: 'sales' }),
  },
  expenses: {
    ...netOf(IS_EXPENSE),
    areas: ['purchases'],
    note: 'lessReturns',
    records: 'bills',
    lines: 'bought',
    refs: { ...DOCUMENT_REFS, costs: (_ctx, id) => sql`${CATEGORY} = ${id}` },
    groups: { ...IN_CURRENCIES.groups, category: { column: CATEGORY, namer: categoryNamer } },
    stored: [daily('net', 'expenses'), dailyTax(['purchases'])],
    seeAll: (plan) => plainList('/reports/documents', plan, { booked: 'purchases' }),
  },
  profit: {
    ...netOf(IS_BOOKED, SALES_LESS_PURCHASES),
    areas: ['invoices', 'purchases'],
    note: 'salesLessPurchases',
    // Purchases are not booked against clients.
    ...{ refs: {}, states: {}, groups: {} },
    row: null,
    timeGroups: ['month', 'quarter', 'year'],
    // The report also counts write-offs and exchange gains.
    reported: {
      async net(ctx, { from, to } = {}) {
        const { rows } = await readReport(ctx, 'profit', { from, to });
        return rows.map(({ month, profit }) => ({ key: `${month}-01`, sum: profit, count: 1 }));
      },
    },
    stored: [dailyTax(['sales', 'purchases'], sql`(case when side = 'sales' then 1 else -1 end)`)],
  },
  sold: { ...linesOf(IS_REVENUE), areas: ['invoices'], note: 'lessCreditNotes', stored: [itemSales, itemSalesByMonth] },
  bought: { ...linesOf(IS_EXPENSE), areas: ['purchases'], note: 'lessReturns' },
};
