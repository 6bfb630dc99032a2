import { shareUrlOf, startCheckout } from '../accounting/index.js';

// A portal user pays in the phone's browser, where they are not signed in, so they too come back to the shared page.
export function payOnline(ctx, document, { provider, amount }) {
  const shareUrl = shareUrlOf(ctx, document);
  const returnUrl = shareUrl ? `${shareUrl}/return` : `${ctx.config.publicUrl}/my-documents/${document.id}`;
  return startCheckout(ctx, { document, provider, amount, returnUrl });
}
