import { sql } from 'kysely';

export default [
  {
    table: 'ticketTotals',
    key: ['status'],
    columns: ['count'],
    expected: (db) =>
      db
        .selectFrom('tickets')
        .select(['status', sql`count(*)`.as('count')])
        .groupBy('status')
        .execute(),
  },
];
