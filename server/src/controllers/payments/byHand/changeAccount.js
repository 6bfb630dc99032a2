import { findActive } from '../../workspace/index.js';
import { moveToAccount, postingDate, entriesWhere } from '../../books/index.js';
import { labelOf, partsOf } from '../records/parts.js';
import { findPayment, showPayment } from '../records/read.js';

// What went back through the provider moves with the payment. A refund by hand names its own account.
async function movePayment(ctx, before, bankAccountId) {
  const { id } = before;
  const ofProvider = (query) =>
    query.where('paymentId', '=', id).where('method', '=', before.providerRef ? before.method : '');
  await ofProvider(ctx.db.updateTable('refunds')).set({ bankAccountId }).execute();
  const entries = entriesWhere(ctx, { paymentId: id })
    .selectAll()
    .where('cash', '<>', 0)
    .where((eb) =>
      eb('refundId', 'is', null).or('refundId', 'in', ofProvider(ctx.db.selectFrom('refunds')).select('id')),
    );
  for (const entry of await entries.execute()) await moveToAccount(ctx, entry, bankAccountId);

  const changed = await ctx.db.update('payments', before, { bankAccountId });
  ctx.audit('edit', 'payment', changed, { before, label: await labelOf(ctx, before) });
}

export async function changePaymentAccount(ctx, { id, bankAccountId }) {
  const payment = await findPayment(ctx, id);
  if (bankAccountId) await findActive(ctx, 'bankAccounts', bankAccountId, 'bankAccountId');
  postingDate(ctx, 'undoing', payment.date);
  for (const part of await partsOf(ctx, payment)) await movePayment(ctx, part, bankAccountId);
  return showPayment(ctx, { id });
}
