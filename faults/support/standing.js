import { workspaceTables } from '#server/db/workspaceRows.js';
import { allOf } from '../../server/test/support/workload.js';

const KEPT = {
  '/documents': 'type number status currency total balance baseBalance',
  '/payments': 'number status amount baseAmount refunded bankAccountName',
  '/clients': 'name balance credit payable',
  '/bank-accounts': 'name balance',
};

// A kill in the middle of sending leaves a mail unconfirmed, so its outcome may fairly differ.
const MAIL_OUTCOMES = { documentEvents: ['kind', '<>', 'emailed'], notifications: ['event', '<>', 'mailFailed'] };

const sortedRows = (rows, fields) =>
  rows
    .map((row) =>
      fields
        .split(' ')
        .map((field) => row[field])
        .join(),
    )
    .sort();

// What two firms that did the same work must have in common: their figures, and the number of rows in each table.
export async function standingOf(owner, db) {
  const standing = { rows: {}, lockDate: (await owner.get('/workspace')).lockDate };
  for (const [path, fields] of Object.entries(KEPT)) standing[path] = sortedRows(await allOf(owner, path), fields);
  const { revenue, expenses, exchangeGain } = await owner.get('/reports/profit');
  Object.assign(standing, { revenue, expenses, exchangeGain, taxDue: (await owner.get('/reports/tax')).due });
  for (const { name } of (await workspaceTables(db)).filter((table) => table.name !== 'workspaces')) {
    const all = db.selectFrom(name).select(db.fn.countAll().as('count'));
    const counting = name in MAIL_OUTCOMES ? all.where(...MAIL_OUTCOMES[name]) : all;
    standing.rows[name] = (await counting.where('workspaceId', '=', owner.workspace.id).executeTakeFirst()).count;
  }
  return standing;
}
