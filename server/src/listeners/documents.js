import { isIssued } from '#domain/documents.js';

const PUBLIC_KIND = { salesInvoice: 'invoice', proposal: 'proposal' };

// Gives public names to what happens to the documents that clients get.
export default {
  async 'document.standingChanged'(ctx, after, { before }) {
    const kind = PUBLIC_KIND[after.type];
    if (kind && before.status === 'draft' && isIssued(after)) await ctx.publish(`${kind}.issued`, after);
    if (kind !== 'invoice') return;
    if (after.paidOn && !before.paidOn) await ctx.publish('invoice.paid', after);
    if (after.status === 'void' && isIssued(before)) await ctx.publish('invoice.voided', after);
  },
};
