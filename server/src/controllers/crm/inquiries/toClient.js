import { conflict } from '#server/pipeline/errors.js';
import { findActive } from '../../workspace/index.js';
import { createClient } from '../clients/save.js';
import { showInquiry } from './read.js';
import { changeInquiry } from './save.js';

// A firm becomes the client, and the person who wrote its contact.
function clientDetailsOf({ senderName, senderCompany, senderEmail: email, senderPhone: phone, language }) {
  const name = senderCompany || senderName || email.slice(0, 200);
  if (!name) throw conflict('crm:noSender');
  const contacts = senderCompany && senderName ? [{ name: senderName, email, phone }] : [];
  return { name, email, phone, contacts, language };
}

// The client that it is matched to, or else a new one from its sender.
export async function clientForInquiry(ctx, inquiry) {
  if (inquiry.outcome === 'spam') throw conflict('crm:isSpam');
  if (inquiry.clientId) return findActive(ctx, 'clients', inquiry.clientId);
  ctx.demand('crm', 'create');
  return createClient(ctx, { ...clientDetailsOf(inquiry), ownerId: ctx.user.id });
}

export async function makeClientFromInquiry(ctx, { id }) {
  const inquiry = await ctx.db.find('inquiries', id);
  if (inquiry.clientId) throw conflict('crm:hasClient');
  const client = await clientForInquiry(ctx, inquiry);
  return showInquiry(ctx, await changeInquiry(ctx, inquiry, { clientId: client.id }));
}
