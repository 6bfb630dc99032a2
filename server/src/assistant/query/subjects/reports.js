import { sql } from 'kysely';
import { formatDate } from '#domain/dates.js';
import { formatDecimal } from '#domain/money.js';
import { owedOn } from '#server/controllers/reports/index.js';
import { clientRefs, day, details, lookUp, mentions, money, state, statesOf } from './parts.js';
import { OTHER_MONEY } from '#domain/otherMoney.js';

// What was owed at the end of a past day, as the ageing report works it out.
const owedThen = (side, area) => ({
  areas: [area],
  isFigure: true,
  from: (ctx, { periods: [{ to = ctx.today } = {}] }) => ctx.db.selectFromQuery(owedOn(ctx, side, to), 'owed'),
  readsPeriod: true,
  measures: { amount: money('balance') },
  dates: { asOf: day('dueDate') },
  timeGroups: [],
  refs: clientRefs('partyId'),
});

const taxOf = (areas, sides, sign = sql`1`) => ({
  areas,
  isFigure: true,
  from: (ctx) => ctx.db.selectFrom('dailyTaxTotals').where('side', 'in', sides),
  measures: { tax: money(sql`${sign} * tax`) },
  dates: { issued: day('date') },
  refs: { tax: (_ctx, word) => mentions('name', word) },
  groups: {
    rate: {
      column: sql`name || '|' || "taxRate"`,
      label: (ctx, key) =>
        key.replace(/\|([^|]*)$/, (_, rate) => ` ${formatDecimal(Number(rate), ctx.language)}%`).trim(),
    },
  },
});

const bankLines = {
  areas: ['banking'],
  from: (ctx) => ctx.db.selectFrom('bankLines'),
  measures: { amount: money('amount') },
  dates: { dated: day('date') },
  states: {
    unexplained: state(sql`not explained`, { family: 'explained' }),
    explained: state(sql`explained`, { family: 'explained' }),
  },
  means: { open: 'unexplained', pending: 'unexplained', '!explained': 'unexplained', '!handled': 'unexplained' },
  refs: { account: 'bankAccountId' },
  row: {
    columns: [
      ...['bankAccountId', 'date', 'text', 'counterparty'],
      lookUp('bankAccounts', 'name', 'bankLines.bankAccountId').as('account'),
    ],
    present: (ctx, row) => ({
      type: 'bankAccount',
      id: row.bankAccountId,
      label: (row.counterparty || row.text).slice(0, 120),
      detail: details(formatDate(row.date, ctx.language), row.account),
    }),
  },
};

const GOING_OUT = Object.keys(OTHER_MONEY).filter((kind) => OTHER_MONEY[kind] < 0);
const SIGNED_BY_KIND = sql`(case when kind in (${sql.join(GOING_OUT.map(sql.lit))}) then -amount else amount end)`;

// Drawings, loans and tax paid. Where kinds are mixed, what went out is negative.
const otherMoney = {
  areas: ['banking'],
  from: (ctx) => ctx.db.selectFrom('otherMoney'),
  measures: { amount: money((_ctx, { states = [] } = {}) => (states.length > 0 ? sql`amount` : SIGNED_BY_KIND)) },
  dates: { paid: day('date') },
  states: statesOf('kind', Object.keys(OTHER_MONEY)),
  refs: { account: 'bankAccountId' },
  row: {
    columns: ['bankAccountId', 'kind', 'date', 'note'],
    present: (ctx, { bankAccountId: id, kind, date, note }) => ({
      ...{ type: 'bankAccount', id, label: ctx.t(`terms:ledger.${kind}`) },
      detail: details(formatDate(date, ctx.language), note),
    }),
  },
};

export const REPORT_SUBJECTS = {
  otherMoney,
  owedThen: owedThen('sales', 'invoices'),
  owingThen: owedThen('purchases', 'purchases'),
  salesTaxes: taxOf(['invoices'], ['sales']),
  purchaseTaxes: taxOf(['purchases'], ['purchases']),
  taxesDue: taxOf(
    ['invoices', 'purchases'],
    ['sales', 'purchases'],
    sql`(case when side = 'sales' then 1 else -1 end)`,
  ),
  bankLines,
  // An estimate, which answers/cashAhead.js takes whole from its report.
  cashAhead: {
    areas: ['banking', 'invoices', 'purchases'],
    isFigure: true,
    measures: { amount: money('balance') },
    dates: { asOf: day('date', { looksAhead: true }) },
    timeGroups: [],
  },
};
