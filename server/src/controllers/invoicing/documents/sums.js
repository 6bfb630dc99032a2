import { sql } from 'kysely';
import { total } from '#server/db/queries.js';
import { notYetDue } from '../../crm/index.js';

// A document's total and balance in the workspace's currency, which is what may be added up and compared.
export const BOOK_TOTAL = sql.ref('documents.baseTotal');
export const BOOK_BALANCE = sql.ref('documents.baseBalance');

// A literal, as SQLite uses the index of unpaid invoices only when it sees the condition itself.
export const IS_UNPAID = sql`unpaid`;

// Of an invoice that is past its due date: the part of its balance that is late.
export const lateBalance = (ctx) => sql`(${BOOK_BALANCE} - ${notYetDue(ctx.today)})`;

export const COUNT = sql`count(*)`.as('count');

// One row for each type, as a proposal and a bill have no common sum. What is void is counted, and adds nothing.
export const sumsByType = (ctx, documents) =>
  documents
    .select([
      'type',
      COUNT,
      total(sql`case when status <> 'void' then ${BOOK_TOTAL} end`).as('total'),
      total(sql`case when unpaid then ${BOOK_BALANCE} end`).as('balance'),
      total(sql`case when unpaid and "dueDate" < ${ctx.today} then ${lateBalance(ctx)} end`).as('overdue'),
    ])
    .groupBy('type')
    .orderBy('type')
    .execute();
