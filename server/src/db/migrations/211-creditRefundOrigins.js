import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

// The party's payments before this entry, with what each has not given back. Those whose invoice gave credit are first.
async function paymentsBehind(db, { id, partyId, side }) {
  const { rows } = await sql`
    select id, "documentId",
      (select cast(sum(cash) as bigint) from "ledgerEntries" where "paymentId" = payments.id) as held,
      (select cast(sum(credit) as bigint) from "ledgerEntries" where "paymentId" = payments.id) as excess,
      (select cast(sum(credit) as bigint) from "ledgerEntries" where "documentId" = payments."documentId"
        and (id < ${id} or kind = 'creditRefund') and kind not in ('creditApplied', 'creditWithdrawn')) as credit
    from payments where "partyId" = ${partyId} and side = ${side} and status = 'succeeded' and id < ${id}
    order by excess desc, id desc`.execute(db);
  return rows;
}

function sharesOf(amount, payments) {
  const shares = new Map();
  const creditLeft = new Map(payments.map(({ documentId, credit }) => [documentId, credit ?? 0]));
  let wanted = amount;
  for (const mostFrom of [({ documentId }) => creditLeft.get(documentId), () => Infinity]) {
    for (const payment of payments) {
      const taken = shares.get(payment) ?? 0;
      const share = Math.min(wanted, payment.held - taken, mostFrom(payment));
      if (share <= 0) continue;
      wanted -= share;
      shares.set(payment, taken + share);
      creditLeft.set(payment.documentId, creditLeft.get(payment.documentId) - share);
    }
  }
  return [...shares, ...(wanted ? [[{ id: null, documentId: null }, wanted]] : [])];
}

// Credit that was refunded by hand named no payment. Each such entry is split among the payments whose money it was.
// No sum changes.
export async function up({ db }) {
  const entries = await db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('paymentId', 'is', null)
    .where('credit', '<', 0)
    .where('refundId', 'in', db.selectFrom('refunds').select('id').where('status', '=', 'succeeded'))
    .orderBy('id')
    .execute();
  for (const entry of entries) {
    const [first, ...others] = sharesOf(-entry.credit, await paymentsBehind(db, entry)).map(([payment, share]) => ({
      ...{ paymentId: payment.id, documentId: payment.documentId },
      ...{ cash: -share, credit: -share },
    }));
    await db.updateTable('ledgerEntries').set(first).where('id', '=', entry.id).execute();
    for (const share of others)
      await db
        .insertInto('ledgerEntries')
        .values({ ...entry, ...share, id: newId() })
        .execute();
  }
}
