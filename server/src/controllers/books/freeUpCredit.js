import { creditOf } from './credit.js';
import { postEntry } from './postEntry.js';
import { appliedCredit } from './sums.js';

// Takes credit back off the invoices that it was spent on, the latest first, until the party holds `wanted`.
// Answers each [invoice, amount].
export async function freeUpCredit(ctx, { partyId, side, currency }, wanted, date) {
  const reopened = [];
  let missing = wanted - (await creditOf(ctx, { partyId, side, currency }));
  for (const applied of missing > 0 ? await appliedCredit(ctx, { partyId, side, currency }) : []) {
    const amount = Math.min(missing, applied.amount);
    if (amount === 0) break;
    missing -= amount;
    const document = await ctx.db.find('documents', applied.documentId);
    await postEntry(ctx, { kind: 'creditWithdrawn', date, document, credited: -amount, credit: amount });
    reopened.push([document, amount]);
  }
  return reopened;
}
