import { fold } from '#domain/text.js';
import { lookalikesOf } from '../clients/lookalikes.js';

// The client who has the sender's email address. Of several, the one with the sender's name, or the only current one.
// Weaker signs are offered to staff as matches.
export async function clientWhoSent(ctx, { senderEmail, senderName, senderCompany }) {
  const matches = await lookalikesOf(ctx, { email: senderEmail });
  const current = matches.filter(({ archived }) => !archived);
  const likeliest = current.length > 0 ? current : matches;
  if (likeliest.length === 1) return likeliest[0];
  return likeliest.find(({ name }) => fold(name) === fold(senderCompany || senderName || senderEmail)) ?? null;
}
