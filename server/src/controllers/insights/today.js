import { sql } from 'kysely';
import { everyMonth, REPORT_PERIODS } from '#domain/periods.js';
import { countOf, total } from '#server/db/queries.js';
import { waitingLines } from '../banking/index.js';
import { BOOK_TOTAL, COUNT, overdueSales, searchDocuments } from '../invoicing/index.js';
import { IS_INVOICED } from '../proposals/index.js';
import { figureByMonth } from '../reports/index.js';
import { clientsMostOverdue } from './lateClients.js';

const MONTHS_OF_TREND = 6;
const NAMED_OF_A_KIND = 3;

const largest = (query) => query.orderBy('amount', 'desc').orderBy('id').limit(NAMED_OF_A_KIND).execute();

async function withNames(ctx, table, rows) {
  for (const row of rows) row.name = (await ctx.db.get(table, row.id)).name;
  return rows;
}

async function documentsAmong(query, toName = query) {
  const named = toName.select([
    'id',
    'version',
    'type',
    'number',
    'partyId',
    'partyName as name',
    'issueDate as since',
  ]);
  return { count: await countOf(query), rows: await largest(named.select(BOOK_TOTAL.as('amount'))) };
}

const HAS_DRAFT_INVOICE = sql`exists (select 1 from documents billed where billed."proposalId" = documents.id
  and billed."workspaceId" = documents."workspaceId" and not billed."isDeposit" and billed.status = 'draft')`;

const worksOn = (ctx, area) => ctx.can(area, 'view') && ctx.can(area, 'edit');

// Each kind answers how many records wait, and the first few. It is for those who can do the work.
const KINDS = {
  chase: {
    isFor: (ctx) => worksOn(ctx, 'invoices'),
    async find(ctx, { overdueCount }) {
      const rows = overdueCount ? await clientsMostOverdue(ctx, NAMED_OF_A_KIND) : [];
      return { count: overdueCount, rows: await withNames(ctx, 'clients', rows) };
    },
  },
  bank: {
    isFor: (ctx) => worksOn(ctx, 'banking'),
    async find(ctx) {
      const byAccount = waitingLines(ctx)
        .select(['bankAccountId as id', COUNT, total(sql`abs(amount)`).as('amount')])
        .groupBy('bankAccountId');
      const rows = await withNames(ctx, 'bankAccounts', await largest(byAccount));
      return { count: await countOf(waitingLines(ctx)), rows };
    },
  },
  invoice: {
    isFor: (ctx) => ctx.can('proposals', 'view') && ctx.can('invoices', 'create'),
    // A job whose invoice is drafted is listed as that draft.
    find(ctx) {
      const accepted = searchDocuments(ctx, { type: 'proposal', status: 'accepted' }).where(sql`not ${IS_INVOICED}`);
      return documentsAmong(accepted, accepted.where(sql`not ${HAS_DRAFT_INVOICE}`));
    },
  },
  draft: {
    isFor: (ctx) => worksOn(ctx, 'invoices'),
    find: (ctx) => documentsAmong(searchDocuments(ctx, { type: 'salesInvoice', status: 'draft' })),
  },
  offer: {
    isFor: (ctx) => worksOn(ctx, 'proposals'),
    find: (ctx) => documentsAmong(searchDocuments(ctx, { type: 'proposal', status: 'draft' })),
  },
  inquiry: {
    isFor: (ctx) => ctx.can('crm', 'view'),
    async find(ctx) {
      const waiting = ctx.db.selectFrom('inquiries').where('status', '=', 'new');
      const oldest = waiting.select(['id', 'subject as name', 'createdAt as at']).orderBy('createdAt');
      return { count: await countOf(waiting), rows: await oldest.limit(NAMED_OF_A_KIND).execute() };
    },
  },
};

async function moneyOf(ctx) {
  const year = REPORT_PERIODS.last12Months(ctx.today);
  const { rows } = await figureByMonth(ctx, 'revenue', year);
  const { count, amount } = await overdueSales(ctx);
  return { overdue: amount, overdueCount: count, months: everyMonth(rows, year).slice(-MONTHS_OF_TREND) };
}

// What Home adds to the dashboard's figures, and what needs doing, the largest sums first.
export async function showToday(ctx) {
  const money = ctx.can('invoices', 'view') ? await moneyOf(ctx) : null;
  const [tasks, waiting] = [[], []];
  for (const [kind, { isFor, find }] of Object.entries(KINDS)) {
    const { count, rows } = isFor(ctx) ? await find(ctx, { ...money }) : {};
    if (!count) continue;
    waiting.push({ kind, count });
    tasks.push(...rows.map((row) => ({ ...row, kind })));
  }
  return { money, waiting, tasks: tasks.sort((a, b) => (b.amount ?? 0) - (a.amount ?? 0)) };
}
