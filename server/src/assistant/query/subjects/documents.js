import { sql } from 'kysely';
import { addDays, formatDate } from '#domain/dates.js';
import { daysOverdue, isExpired, toldStatusOf } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import { daysFrom } from '#server/db/queries.js';
import { IS_INVOICED } from '#server/controllers/proposals/index.js';
import { IS_UNPAID, viewableTypes } from '#server/controllers/invoicing/index.js';
import { documentList } from './lists.js';
import {
  clientRefs,
  day,
  dayOfInstant,
  days,
  details,
  duration,
  eitherMoney,
  IN_CURRENCIES,
  instant,
  mentions,
  money,
  percent,
  state,
  statesOf,
} from './parts.js';
import { balanceAskedAbout, dueSince } from './instalments.js';

export const IS_ISSUED = sql`status not in ('draft', 'void')`;
const UNISSUED = statesOf('status', ['draft', 'void'], { alone: true });
const EXPIRING_WITHIN_DAYS = 7;
const SETTLEMENT = ['paidAmount', 'creditedAmount', 'writtenOff'];
const STATUS_OR_WRITTEN_OFF = sql`case when status = 'paid' and "writtenOff" > 0 then 'writtenOff' else status end`;

// Not a plain equality where a client or a rare status narrows more, or SQLite would read by the index of types.
function ofType(type, { refs, states }) {
  const isNarrow =
    refs.some((ref) => ref.kind === 'client' && !ref.excluded) || states.some((name) => name in UNISSUED);
  return isNarrow ? sql`type || '' = ${type}` : sql`type = ${type}`;
}

export function standingOf(ctx, document) {
  const late = daysOverdue(document, ctx.today);
  if (late) return ctx.t('terms:daysOverdue', { count: late });
  if (isExpired(document, ctx.today)) return ctx.t('terms:status.expired');
  return ctx.t(`terms:status.${toldStatusOf(document)}`);
}

// A row's figure is in the workspace's currency, so that rows add up.
function inOwnCurrency(ctx, { currency, total, balance }) {
  const worded = (name, amount) => ctx.t(`assistant:figure.${name}`, { figure: ctx.money(amount, currency) });
  return (
    currency !== ctx.workspace.currency &&
    details(worded('total', total), balance > 0 && balance < total && worded('balance', balance))
  );
}

// Who made a document.
export const BY_COLLEAGUE = {
  refs: { user: 'createdById' },
  states: { mine: state((ctx) => sql`"createdById" = ${ctx.user.id}`) },
};

export const DOCUMENT_ROW = {
  columns: [
    'documents.id',
    'type',
    'number',
    'status',
    'partyId',
    'partyName',
    'issueDate',
    'dueDate',
    'balance',
    'total',
    'currency',
    'hasInstalments',
    ...SETTLEMENT,
  ],
  present: (ctx, row, dateName) => ({
    type: 'document',
    id: row.id,
    party: { id: row.partyId, name: row.partyName },
    label: `${nameOf(row, ctx.t)} · ${row.partyName}`,
    detail: details(
      standingOf(ctx, row),
      dateName === 'due' || dateName === 'expires'
        ? ctx.t(`assistant:on.${dateName}`, { date: formatDate(row.dueDate, ctx.language) })
        : formatDate(row.issueDate, ctx.language),
      row.hasInstalments && ctx.t('assistant:inInstalments'),
      inOwnCurrency(ctx, row),
    ),
  }),
};

const hasLine = (ctx, condition) =>
  sql`documents.id in ${ctx.db.selectFrom('documentLines').select('documentId').where(condition)}`;

const documentsOf = (type, area, { states, measures, dates, listed = [], ...rest } = {}) => ({
  areas: [area],
  documentType: type,
  from: (ctx, plan) => ctx.db.selectFrom('documents').where(ofType(type, plan)),
  usual: IS_ISSUED,
  usualNote: 'issuedOnly',
  measures: {
    total: eitherMoney('baseTotal', 'total'),
    net: eitherMoney('baseSubtotal', 'subtotal'),
    tax: eitherMoney('baseTaxTotal', 'taxTotal'),
    ...measures,
  },
  dates: { issued: day('issueDate'), ...dates },
  states: { ...UNISSUED, ...IN_CURRENCIES.states, ...BY_COLLEAGUE.states, ...states },
  refs: {
    ...clientRefs('partyId'),
    ...IN_CURRENCIES.refs,
    ...BY_COLLEAGUE.refs,
    item: (ctx, id) => hasLine(ctx, sql`"itemId" = ${id}`),
    wording: (ctx, text) => hasLine(ctx, mentions('description', text)),
  },
  groups: {
    ...IN_CURRENCIES.groups,
    status: { column: STATUS_OR_WRITTEN_OFF, label: (ctx, status) => ctx.t(`terms:status.${status}`) },
  },
  row: DOCUMENT_ROW,
  seeAll: (plan, ctx) => documentList(type, plan, ['draft', 'void', ...listed], ctx.today),
  ...rest,
});

const owed = (where, options) =>
  state(where, { alone: true, measure: 'balance', order: { by: 'due', direction: 'asc' }, ...options });

// The paid share of what has come off an invoice.
const PAID_IN_BASE = sql`(case when "creditedAmount" = 0 or total = balance then "baseTotal" - "baseBalance"
  else cast(round(1.0 * ("baseTotal" - "baseBalance") / (total - balance) * "paidAmount") as bigint) end)`;

const VIEWED = state(sql`"viewedAt" is not null`);

const PAID_LATE = sql`"paidOn" is not null and "paidAmount" > 0 and "paidOn" > "dueDate"`;

// Each half has an index of its own, which one condition for both would not use.
function clientsEverLate(ctx, type) {
  const clients = (where) =>
    ctx.db
      .selectFrom('documents')
      .select('partyId as key')
      .where(sql`type = ${sql.lit(type)} and ${where}`);
  return clients(sql`${PAID_LATE} and "partyId" > ''`).unionAll(clients(sql`unpaid and "dueDate" < ${ctx.today}`));
}

const invoicesOf = (type, area) =>
  documentsOf(type, area, {
    measures: {
      balance: money(balanceAskedAbout, { hasOwnCurrency: true }),
      paid: money(PAID_IN_BASE),
      daysToPay: days(daysFrom('issueDate', 'paidOn'), { averaged: true, state: 'paid', cues: 'verb.pay' }),
      daysOverdue: days((ctx) => daysFrom('dueDate', sql.lit(ctx.today))(ctx), { averaged: true, state: 'overdue' }),
    },
    dates: { due: day('dueDate', { looksAhead: true, since: dueSince }), paid: day('paidOn') },
    states: {
      unpaid: owed(IS_UNPAID, { family: 'status' }),
      overdue: owed((ctx) => sql`${IS_UNPAID} and "dueDate" < ${ctx.today}`, { family: 'status', within: 'unpaid' }),
      notDue: owed((ctx) => sql`${IS_UNPAID} and "dueDate" >= ${ctx.today}`, { family: 'status', within: 'unpaid' }),
      partiallyPaid: owed(sql`${IS_UNPAID} and status = 'partiallyPaid'`, { within: 'unpaid' }),
      ...statesOf('status', ['sent'], { alone: true }),
      paid: state(sql`status = 'paid' and "writtenOff" = 0`, { family: 'status', alone: true }),
      paidLate: state(sql`status = 'paid' and "paidOn" > "dueDate"`, { alone: true }),
      paidOnTime: state(sql`status = 'paid' and "paidOn" <= "dueDate"`, { alone: true }),
      everLate: state((ctx) => sql`(${PAID_LATE}) or (unpaid and "dueDate" < ${ctx.today})`, {
        clients: (ctx) => clientsEverLate(ctx, type),
      }),
      deposit: state(sql`"isDeposit"`),
      split: owed(sql`${IS_UNPAID} and "hasInstalments"`, { within: 'unpaid' }),
      viewed: VIEWED,
    },
    means: {
      ...{ open: 'unpaid', pending: 'unpaid', due: 'unpaid', active: 'unpaid', '!paid': 'unpaid' },
      ...{ expired: 'overdue', closed: 'paid', done: '', '!overdue': 'notDue', '!due': 'notDue', '!sent': 'draft' },
      '!paidOnTime': 'paidLate',
    },
    listed: ['unpaid', 'overdue', 'paid', 'partiallyPaid', 'sent'],
  });

const awaiting = (ctx) => sql`status = 'sent' and "dueDate" >= ${ctx.today}`;
const BY_EXPIRY = { family: 'status', alone: true, order: { by: 'expires', direction: 'asc' } };

const FIRST_INVOICED_ON = sql`(select min("issueDate") from documents as invoice
  where invoice."proposalId" = documents.id and invoice.type = 'salesInvoice' and invoice.status not in ('draft', 'void'))`;

const proposals = documentsOf('proposal', 'proposals', {
  measures: {
    winRate: percent(sql`case when status = 'accepted' then 100 else 0 end`, { averaged: true, state: 'decided' }),
    daysToInvoice: duration('days', dayOfInstant('answeredAt'), FIRST_INVOICED_ON, {
      state: 'billed',
      areas: ['invoices'],
      cues: 'noun.invoices verb.invoice is.toInvoice is.invoiced',
    }),
    daysToAnswer: duration('days', 'issueDate', dayOfInstant('answeredAt'), {
      state: 'answered',
      cues: 'is.accepted is.declined is.won is.handled verb.reply',
    }),
  },
  dates: { expires: day('dueDate', { looksAhead: true }), answered: instant('answeredAt') },
  states: {
    ...statesOf('status', ['sent', 'accepted', 'declined'], { alone: true }),
    awaiting: state(awaiting, BY_EXPIRY),
    expiring: state((ctx) => sql`${awaiting(ctx)} and "dueDate" <= ${addDays(ctx.today, EXPIRING_WITHIN_DAYS)}`, {
      ...BY_EXPIRY,
      within: 'awaiting',
    }),
    expired: state((ctx) => sql`status = 'sent' and "dueDate" < ${ctx.today}`, { family: 'status', alone: true }),
    answered: state(sql`status in ('accepted', 'declined')`, { alone: true }),
    // As in `winRateOf`, expiry decides too.
    decided: state((ctx) => sql`not (${awaiting(ctx)})`),
    invoiced: state(IS_INVOICED, { areas: ['invoices'] }),
    billed: state(sql`"answeredAt" is not null and ${FIRST_INVOICED_ON} is not null`, { areas: ['invoices'] }),
    toInvoice: state(sql`status = 'accepted' and not ${IS_INVOICED}`, { areas: ['invoices'], within: 'accepted' }),
    viewed: VIEWED,
  },
  means: {
    ...{
      open: 'awaiting',
      unpaid: 'awaiting',
      pending: 'awaiting',
      active: 'awaiting',
      '!handled': 'awaiting',
      '!expired': 'awaiting',
    },
    ...{
      won: 'accepted',
      closed: 'accepted',
      lost: 'declined',
      overdue: 'expired',
      due: 'expiring',
      handled: 'answered',
    },
    ...{ '!sent': 'draft', '!invoiced': 'toInvoice', lowStock: 'expiring' },
  },
  listed: ['accepted', 'declined', 'sent'],
});

const invoices = invoicesOf('salesInvoice', 'invoices');
const bills = invoicesOf('purchaseInvoice', 'purchases');

// The reports' index of revenue holds the amounts and day of payment of every issued invoice, and is quicker to read
// than the table. The first condition is spelled as in that index, and the range of clients makes SQLite choose it.
export const indexedInvoices = {
  ...invoices,
  from: (ctx) =>
    ctx.db
      .selectFrom('documents')
      .where(sql`type in ('salesInvoice', 'salesReturn') and type || '' = 'salesInvoice' and "partyId" > ''`),
  states: { paid: state(sql`"paidOn" is not null`) },
  hasEveryRow: true,
  tieBreak: 'issueDate',
  fits: ({ states, notStates, refs, periods, measure, groupBy }) =>
    [...notStates, ...refs].length === 0 &&
    [...states, ...periods.map(({ date }) => date)].every((name) => name === 'paid') &&
    ['total', 'net', 'daysToPay'].includes(measure) &&
    !(groupBy in invoices.groups),
};

export const DOCUMENT_SUBJECTS = {
  invoices: { ...invoices, stored: [indexedInvoices] },
  bills: { ...bills, refs: { ...bills.refs, costs: (_ctx, id) => sql`"categoryId" = ${id}` } },
  proposals,
  creditNotes: documentsOf('salesReturn', 'invoices', { means: { '!sent': 'draft' } }),
  purchaseReturns: documentsOf('purchaseReturn', 'purchases', { means: { '!sent': 'draft' } }),
  documents: documentsOf(undefined, undefined, {
    areas: [['invoices', 'proposals', 'purchases']],
    from: (ctx) => ctx.db.selectFrom('documents').where('type', 'in', viewableTypes(ctx)),
    // Invoices, bills and proposals make no meaningful sum.
    unsummed: true,
  }),
};
