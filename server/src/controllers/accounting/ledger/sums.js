import { filtered, total } from '#server/db/queries.js';
import { CREDIT_COLUMN } from './postEntry.js';

export const CREDIT_MOVES = ['creditApplied', 'creditWithdrawn'];

export const entriesWhere = (ctx, filters) => filtered(ctx.db.selectFrom('ledgerEntries'), filters);

export const sumOver = async (entries, column) =>
  (await entries.select(total(column).as('sum')).executeTakeFirst()).sum;

export const creditOf = async (ctx, { partyId, side }) => (await ctx.db.find('clients', partyId))[CREDIT_COLUMN[side]];

// The invoices that hold some of a party's credit, the latest to get it first: [{ documentId, amount }].
export const appliedCredit = (ctx, filters) =>
  entriesWhere(ctx, filters)
    .select(['documentId', total('credited').as('amount')])
    .where('kind', 'in', CREDIT_MOVES)
    .groupBy('documentId')
    .having(total('credited'), '>', 0)
    .orderBy((eb) => eb.fn.max('id'), 'desc')
    .execute();
