import { filtered, total } from '#server/db/queries.js';

export const CREDIT_MOVES = ['creditApplied', 'creditWithdrawn'];

export const entriesWhere = (ctx, filters) => filtered(ctx.db.selectFrom('ledgerEntries'), filters);

export const sumOver = async (entries, column) =>
  (await entries.select(total(column).as('sum')).executeTakeFirst()).sum;

// The credit that an invoice gave rise to and that has not been paid back, wherever it is now.
export const creditFromInvoice = (ctx, documentId) =>
  sumOver(entriesWhere(ctx, { documentId }).where('kind', 'not in', CREDIT_MOVES), 'credit');

// The invoices that hold some of a party's credit, the latest to get it first: [{ documentId, amount }].
export const appliedCredit = (ctx, filters) =>
  entriesWhere(ctx, filters)
    .select(['documentId', total('credited').as('amount')])
    .where('kind', 'in', CREDIT_MOVES)
    .groupBy('documentId')
    .having(total('credited'), '>', 0)
    .orderBy((eb) => eb.fn.max('id'), 'desc')
    .execute();
