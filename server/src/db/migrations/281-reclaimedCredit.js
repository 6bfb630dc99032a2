import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

const COLUMNS = {
  sales: { credit: 'credit', owed: 'balance', daily: 'unpaid' },
  purchases: { credit: 'supplierCredit', owed: 'payable', daily: 'payable' },
};

const sumOf = (column) => sql`cast(coalesce(sum(${sql.ref(column)}), 0) as bigint)`;
const less = (column, amount) => ({ [column]: sql`${sql.ref(column)} - ${amount}` });
const entriesOf = (db, { id }) => db.selectFrom('ledgerEntries').where('documentId', '=', id);

// The credit notes and payments for which the invoice had no room, oldest first.
const overflowsOf = (db, invoice) =>
  entriesOf(db, invoice)
    .select(['kind', 'side', 'partyId', 'returnId', 'paymentId', sumOf('credit').as('excess')])
    .where('kind', 'in', ['return', 'payment', 'refundFailed', 'chargebackWon'])
    .groupBy(['kind', 'side', 'partyId', 'returnId', 'paymentId'])
    .having(sumOf('credit'), '>', 0)
    .orderBy((eb) => eb.fn.min('id'))
    .execute();

// What the party still holds of the invoice's credit, less what is on its way back through a provider.
async function heldOf(db, invoice, side) {
  const { rows } = await sql`
    select
      (select ${sumOf('credit')} from "ledgerEntries"
        where "documentId" = ${invoice.id} and kind not in ('creditApplied', 'creditWithdrawn')) as own,
      ${sql.ref(COLUMNS[side].credit)} - (select ${sumOf('amount')} from refunds
        where "partyId" = clients.id and side = ${side} and kind = 'creditRefund' and status = 'requested') as free
    from clients where id = ${invoice.partyId}`.execute(db);
  return Math.min(rows[0].own, rows[0].free);
}

async function reclaim(db, invoice) {
  const overflows = await overflowsOf(db, invoice);
  if (overflows.length === 0) return;
  const { id, workspaceId, partyId, issueDate } = invoice;
  const [{ side }] = overflows;
  const most = Math.min(invoice.balance, await heldOf(db, invoice, side));
  if (most <= 0) return;
  const entries = await entriesOf(db, invoice).selectAll().orderBy('id').execute();
  const date = entries
    .map((entry) => entry.date)
    .sort()
    .at(-1);
  const { createdAt, refundId } = entries.findLast(({ paid, credited }) => paid + credited < 0) ?? entries.at(-1);

  let { paidAmount, creditedAmount } = invoice;
  let moved = 0;
  for (const { excess, ...source } of overflows) {
    const amount = Math.min(excess, most - moved);
    if (amount === 0) break;
    const [paid, credited] = source.returnId ? [0, amount] : [amount, 0];
    [moved, paidAmount, creditedAmount] = [moved + amount, paidAmount + paid, creditedAmount + credited];
    const entry = { id: newId(), workspaceId, documentId: id, createdAt, date, refundId, paid, credited };
    await db
      .insertInto('ledgerEntries')
      .values({ ...source, ...entry, credit: -amount })
      .execute();
  }

  const balance = invoice.balance - moved;
  const standing = balance
    ? { status: paidAmount ? 'partiallyPaid' : 'sent' }
    : { status: 'paid', unpaid: sql`false`, paidOn: invoice.writtenOff ? null : date };
  const { credit, owed, daily } = COLUMNS[side];
  await db
    .updateTable('documents')
    .set({ paidAmount, creditedAmount, balance, ...standing })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('clients')
    .set({ ...less(credit, moved), ...less(owed, moved) })
    .where('id', '=', partyId)
    .execute();
  await db
    .updateTable('dailyTotals')
    .set(less(daily, moved))
    .where('workspaceId', '=', workspaceId)
    .where('date', '=', issueDate)
    .execute();
}

// An invoice that had reopened kept both its balance and the credit that it gave rise to. One now pays the other.
export async function up({ db }) {
  const gaveCredit = db.selectFrom('ledgerEntries').select('documentId').where('credit', '>', 0);
  const reopened = db
    .selectFrom('documents')
    .selectAll()
    .where(sql`unpaid`)
    .where('id', 'in', gaveCredit);
  for (const invoice of await reopened.orderBy('id').execute()) await reclaim(db, invoice);
}
