import { settleOpenCheckouts, startCheckout } from '../payments/index.js';
import { shareUrlOf } from '../invoicing/index.js';

// A portal user pays in the phone's browser, where they are not signed in, so they too come back to a public page.
export async function payOnline(ctx, { id }, { provider, amount }) {
  // They may have paid a moment ago and closed the tab, before any webhook or poll has told us.
  await settleOpenCheckouts(ctx, { id });
  const document = await ctx.db.find('documents', id);
  const shareUrl = shareUrlOf(ctx, document);
  return startCheckout(ctx, { document, provider, amount, returnTo: shareUrl && `${shareUrl}/return` });
}
