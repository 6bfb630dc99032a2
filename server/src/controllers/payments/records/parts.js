// The standing payments that one sum of money was split into, or the payment alone.
export async function partsOf(ctx, payment) {
  if (!payment.receiptId) return [payment];
  const parts = await ctx.db.rowsWith('payments', { receiptId: payment.receiptId }, 'id');
  return parts.filter(({ status }) => status === payment.status);
}

// What the audit log calls a payment.
export async function labelOf(ctx, { documentId, partyId }) {
  return documentId
    ? (await ctx.db.find('documents', documentId)).number
    : (await ctx.db.find('clients', partyId)).name;
}
