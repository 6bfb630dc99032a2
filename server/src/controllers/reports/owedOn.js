import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE, ISSUED_STATUSES } from '#domain/documents.js';
import { IS_UNPAID } from '../invoicing/index.js';
import { CREDIT_COLUMN, CREDIT_MOVES } from '../books/index.js';
import { STILL_STANDS } from './cash.js';

const columns = (dueDate, balance, credit) => [dueDate.as('dueDate'), balance.as('balance'), credit.as('credit')];
const [DUE_DATE, ZERO] = [sql`"dueDate"`, sql`0`];

const unpaidNow = (ctx, side) =>
  ctx.db
    .selectFrom('documents')
    .select(['partyId', 'id as documentId', ...columns(DUE_DATE, sql`"baseBalance"`, ZERO)])
    .where('type', '=', INVOICE_TYPE_OF_SIDE[side])
    .where(IS_UNPAID);

const creditNow = (ctx, side) =>
  ctx.db
    .selectFrom('clients')
    .select(['id as partyId', sql`null`.as('documentId'), ...columns(sql`null`, ZERO, sql.ref(CREDIT_COLUMN[side]))])
    .where(CREDIT_COLUMN[side], '>', 0);

// Until an invoice's date it is not owed, and whatever settles it is the party's credit.
// `|| ''` keeps SQLite on the index of dates.
const issuedLater = (ctx, side, date) =>
  ctx.db
    .selectFrom('documents')
    .select([
      'partyId',
      'id as documentId',
      ...columns(DUE_DATE, sql`0 - "baseBalance"`, sql`"baseTotal" - "baseBalance"`),
    ])
    .where('type', '=', INVOICE_TYPE_OF_SIDE[side])
    .where(sql`status || ''`, 'in', ISSUED_STATUSES)
    .where('issueDate', '>', date);

// A back-dated credit note became credit because it found its invoice paid. On a day before that payment, it still
// lowers the invoice.
function creditedEarly(date) {
  const early = sql`(select case when sum("baseCredit") > 0 then sum("baseCredit") else 0 end from "ledgerEntries" as entries
    where entries."documentId" = later."documentId" and entries.id > later."firstId" and entries.date <= ${date}
      and kind not in (${sql.join(CREDIT_MOVES)}) and ${STILL_STANDS})`;
  return sql`case when ${early} < settled then ${early} else settled end`;
}

// How much higher an invoice's balance was on that day than now. It was never below zero: what was overpaid is credit.
const reopenedOn = (date) => sql`case
  when "issueDate" is null or "issueDate" > ${date} or status = 'void' then 0
  when settled > 0 then settled - ${creditedEarly(date)}
  when "baseBalance" + settled < 0 then 0 - "baseBalance"
  else settled end`;

// Takes back the ledger entries of later days.
function settledLater(ctx, side, date) {
  const later = ctx.db
    .selectFrom('ledgerEntries as entries')
    .select(['partyId', 'documentId', sql`sum("baseSettled")`.as('settled'), sql`sum("baseCredit")`.as('gained')])
    .select(sql`min(id) filter (where paid + credited > 0)`.as('firstId'))
    .where('side', '=', side)
    .where('date', '>', date)
    .where(STILL_STANDS)
    .groupBy(['partyId', 'documentId']);
  const withInvoices = ctx.db
    .selectFromQuery(later, 'later')
    .leftJoin('documents', (join) =>
      join.onRef('documents.id', '=', 'later.documentId').on('documents.workspaceId', '=', ctx.workspace.id),
    )
    .select(['later.partyId', 'later.documentId', 'dueDate', 'settled', 'gained', reopenedOn(date).as('reopened')]);
  return ctx.db
    .selectFromQuery(withInvoices, 'undone')
    .select(['partyId', 'documentId', ...columns(DUE_DATE, sql`reopened`, sql`reopened - settled - gained`)]);
}

// Rows of { partyId, documentId, dueDate, balance, credit } that add up to what was owed, and held as credit, at the
// end of a day, in the workspace's currency. They are worked back from today's figures, so that the years before that
// day are never read.
export const owedOn = (ctx, side, date) =>
  [unpaidNow, creditNow, issuedLater, settledLater]
    .map((part) => part(ctx, side, date))
    .reduce((all, part) => all.unionAll(part));
